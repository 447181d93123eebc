import { randomUUID } from 'node:crypto';
import { saveCustomer } from '@/services/customers';

/** Returns the customer's id. */
export async function insertCustomer(dependencies, fields = {}) {
  const id = randomUUID();
  await saveCustomer(dependencies, { id, businessName: 'Alimentari Centrale', pin: null, ...fields });
  return id;
}
