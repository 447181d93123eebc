import { EMPTY_TRADE_TERMS, type SupplierTradeTerms, type TradeTerms, type TradingParties } from '@/domain/tradeTerms';
import type { SqlExecutor } from './database';
import { insertRows, selectFirst } from './sql';

/** Both `trade_terms` and `orders` have these columns. */
export const TRADE_TERMS_COLUMNS = `
  customer_code AS customerCode, payment_terms AS paymentTerms, usual_discount AS usualDiscount,
  delivery_address AS deliveryAddress`;

export function buildTradeTermsColumns(terms: TradeTerms) {
  return {
    customer_code: terms.customerCode,
    payment_terms: terms.paymentTerms,
    usual_discount: terms.usualDiscount,
    delivery_address: terms.deliveryAddress,
  };
}

export async function selectTradeTerms(executor: SqlExecutor, parties: TradingParties): Promise<TradeTerms> {
  const terms = await selectFirst<TradeTerms>(
    executor,
    `SELECT ${TRADE_TERMS_COLUMNS} FROM trade_terms WHERE customer_id = ? AND supplier_id = ?`,
    [parties.customerId, parties.supplierId]
  );
  return terms ?? EMPTY_TRADE_TERMS;
}

/** Returns the customer's terms with every supplier, in the order of the suppliers' names. */
export function selectCustomerTradeTerms(executor: SqlExecutor, customerId: string) {
  return executor.execute<SupplierTradeTerms>(
    `SELECT id, name, logo_path AS logoPath, ${TRADE_TERMS_COLUMNS}
     FROM suppliers LEFT JOIN trade_terms ON supplier_id = id AND customer_id = ? ORDER BY search_text`,
    [customerId]
  );
}

export function upsertTradeTerms(executor: SqlExecutor, parties: TradingParties, terms: TradeTerms): Promise<void> {
  const columns = buildTradeTermsColumns(terms);
  const assignments = Object.keys(columns).map((column) => `${column} = excluded.${column}`);
  const row = { customer_id: parties.customerId, supplier_id: parties.supplierId, ...columns };
  return insertRows(executor, 'trade_terms', [row], `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`);
}
