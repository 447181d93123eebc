import { upsertCustomer } from '@/database/customerRepository';
import { type Customer, customerSchema } from '@/domain/customer';
import { type Dependencies, getCurrentInstant } from './dependencies';

export async function saveCustomer(dependencies: Dependencies, { id, pin, ...input }: Customer): Promise<void> {
  const customer = { id, pin, ...customerSchema.validateSync(input) };
  await upsertCustomer(dependencies.database, customer, getCurrentInstant(dependencies));
}
