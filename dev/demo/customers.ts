import { v4 as createUuid } from 'uuid';
import { buildCustomerColumns } from '@/database/customerRepository';
import { insertRows } from '@/database/sql';
import { type Customer, customerSchema } from '@/domain/customer';
import { type Dependencies, getCurrentInstant } from '@/services/dependencies';

type DemoCustomer = [
  businessName: string,
  address: string | null,
  postalCode: string,
  city: string,
  lat?: number,
  lon?: number,
];

// The businesses are fictional. One without a street address has an approximate pin.
const DEMO_CUSTOMERS: DemoCustomer[] = [
  ['Alimentari Centrale', 'Via del Mercato 12', '40121', 'Bologna', 44.5, 11.3262],
  ['Osteria del Mulino', 'Via del Fiume 31', '40033', 'Casalecchio di Reno', 44.4762, 11.2755],
  ['Panificio Aurora', 'Via delle Spighe 4', '40128', 'Bologna', 44.5218, 11.3561],
  ['Caffè della Stazione', 'Piazzale dei Treni 2', '41121', 'Modena', 44.6545, 10.9306],
  ['Gastronomia del Mercato', 'Corso delle Erbe 55', '44121', 'Ferrara', 44.8354, 11.6198],
  ['Ristorante La Pergola', 'Via dei Glicini 7', '40068', 'San Lazzaro di Savena', 44.4705, 11.4089],
  ['Salumeria Due Torri', 'Vicolo Stretto 9', '40126', 'Bologna', 44.4949, 11.3481],
  ['Hotel Belvedere', null, '48018', 'Faenza', 44.2857, 11.8833],
  ['Bottega del Portico', 'Via dei Portici 88', '40137', 'Bologna', 44.4781, 11.3662],
  ['Drogheria del Sole', 'Via del Sole 21', '40132', 'Bologna', 44.5121, 11.2884],
  ['Trattoria del Fiume', 'Via dell’Argine 3', '40013', 'Castel Maggiore', 44.5632, 11.3612],
  ['Enoteca Tre Colli', 'Via dei Colli 15', '40026', 'Imola'],
  ['Mercato Verde', 'Via degli Orti 60', '40055', 'Castenaso', 44.5071, 11.4532],
  ['Pasticceria Bellavista', 'Piazza del Forno 1', '40017', 'San Giovanni in Persiceto'],
];

const CONTACT_NAMES = ['Marta Bianchi', 'Luca Ferri', null, 'Elena Conti', 'Paolo Neri'];

const NOTES = [
  'Closed on Monday mornings. Deliveries at the back door.',
  null,
  null,
  null,
  'Ask for the chef after 15:00.',
];

export async function insertDemoCustomers(dependencies: Dependencies): Promise<Customer[]> {
  const customers = DEMO_CUSTOMERS.map(([businessName, address, postalCode, city, lat, lon], index) => {
    const serial = String(index).padStart(2, '0');
    const contact = {
      contactName: CONTACT_NAMES[index % CONTACT_NAMES.length],
      notes: NOTES[index % NOTES.length],
      phone: `051 000 00${serial}`,
      email: `shop${serial}@example.com`,
      vatNumber: `111111111${serial}`,
    };
    return {
      id: createUuid(),
      pin: lat && lon ? { lat, lon, isApproximate: address === null } : null,
      ...customerSchema.cast({ businessName, address, postalCode, city, ...contact }),
    };
  });
  const createdAt = getCurrentInstant(dependencies);
  const rows = customers.map((customer) => ({ ...buildCustomerColumns(customer), created_at: createdAt }));
  await insertRows(dependencies.database, 'customers', rows);
  return customers;
}
