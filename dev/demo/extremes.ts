import type { Dependencies } from '@/services/dependencies';
import { insertDemoData } from './index';

const PRICE_FACTOR = 100_000;

const STATEMENTS = [
  `UPDATE suppliers SET name = name || ' Società Agricola Cooperativa dei Produttori Riuniti dell’Appennino'`,
  `UPDATE customers SET business_name = business_name || ' di Bartolomeo Castelfranchi Montecuccoli e Figli S.n.c.',
     contact_name = 'Maria Addolorata Castelfranchi Montecuccoli degli Erri', city = city || ' – Frazione Santa Maria in Strada',
     email = 'amministrazione.fornitori.e.ordini.' || email`,
  `UPDATE products SET name = name || ', limited harvest selection in a hand-wrapped presentation box',
     code = code || '-2027-EXPORT-0001', code_key = code_key || '-2027-export-0001',
     category = category || ' and regional specialities', unit_price_cents = unit_price_cents * ${PRICE_FACTOR}`,
  `UPDATE order_lines SET (code_snapshot, name_snapshot, unit_price_cents) =
     (SELECT code, name, unit_price_cents FROM products WHERE id = product_id),
     line_total_cents = line_total_cents * ${PRICE_FACTOR},
     line_vat_cents = round(line_total_cents * ${PRICE_FACTOR} * vat_percent / 100)`,
  `UPDATE orders SET number = number + 100000, commission_cents = commission_cents * ${PRICE_FACTOR},
     (subtotal_cents, vat_cents, total_cents) = (
       SELECT total(line_total_cents), total(line_vat_cents), total(line_total_cents + line_vat_cents)
       FROM order_lines WHERE order_id = orders.id)`,
  'UPDATE order_counters SET next_number = next_number + 100000',
  `UPDATE rounds SET name = name || ' and the hill villages between the Reno and Savena valleys'`,
  `UPDATE settings SET value_json = '"Agenzia Emilia Rappresentanze Alimentari e Vinicole Associate"' WHERE key = 'agentName'`,
];

/** Inserts the demo data with very long names and very large amounts, to check layouts. */
export async function insertExtremeData(dependencies: Dependencies): Promise<void> {
  await insertDemoData(dependencies);
  for (const statement of STATEMENTS) await dependencies.database.execute(statement);
}
