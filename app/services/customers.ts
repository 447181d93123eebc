import {
  deleteCustomerRow,
  hasCustomerOrders,
  selectCustomerMediaPaths,
  upsertCustomer,
} from '@/database/customerRepository';
import { type Customer, customerSchema } from '@/domain/customer';
import { AppError } from '@/domain/errors';
import { type Dependencies, getCurrentInstant } from './dependencies';
import { deleteMediaFiles } from './mediaFiles';
import { reconcileReminders } from './reminders';

export async function saveCustomer(dependencies: Dependencies, { id, pin, ...input }: Customer): Promise<void> {
  const customer = { id, pin, ...customerSchema.validateSync(input) };
  await upsertCustomer(dependencies.database, customer, getCurrentInstant(dependencies));
}

/** Also deletes the customer's events, with their media files and notifications, and round stops. */
export async function deleteCustomer(dependencies: Dependencies, customerId: string): Promise<void> {
  const mediaPaths = await dependencies.database.runTransaction(async (transaction) => {
    if (await hasCustomerOrders(transaction, customerId)) {
      throw new AppError('customerHasOrders', `customerId=${customerId} is referenced by orders`);
    }
    const paths = await selectCustomerMediaPaths(transaction, customerId);
    await deleteCustomerRow(transaction, customerId);
    return paths;
  });
  await deleteMediaFiles(dependencies.fileStorage, mediaPaths);
  await reconcileReminders(dependencies);
}
