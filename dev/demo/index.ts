import { upsertSettings } from '@/database/settingsRepository';
import { selectSuppliers } from '@/database/supplierRepository';
import type { PlatformAdapters } from '@/platform';
import { createDependencies } from '@/services/dependencies';
import { insertDemoCatalogs } from './catalogs';
import { insertDemoCustomers } from './customers';
import { insertDemoEvents } from './events';
import { insertDemoOrders } from './orders';
import { insertDemoRounds } from './rounds';

/** Fills an install that has no suppliers with a fictional agent's year of work. */
export async function installDemoData(adapters: PlatformAdapters): Promise<void> {
  const dependencies = await createDependencies(adapters);
  const { database } = dependencies;
  if ((await selectSuppliers(database)).length === 0) {
    const catalogs = await insertDemoCatalogs(dependencies);
    const customers = await insertDemoCustomers(dependencies);
    await upsertSettings(database, {
      agentName: 'Agenzia Emilia',
      agentDetails: 'agent@example.com\n051 000 0100',
      currency: 'EUR',
      countryCode: 'IT',
      catalogSupplierId: catalogs[0][0].supplierId,
    });
    await insertDemoOrders(dependencies, catalogs, customers);
    await insertDemoEvents(dependencies, customers);
    await insertDemoRounds(dependencies, customers);
  }
  await database.close();
}
