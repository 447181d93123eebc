import { upsertSettings } from '@/database/settingsRepository';
import type { Dependencies } from '@/services/dependencies';
import { insertDemoCatalogs } from './catalogs';
import { insertDemoCustomers } from './customers';
import { insertDemoEvents } from './events';
import { insertDemoOrders } from './orders';
import { insertDemoRounds } from './rounds';

/** Inserts a fictional agent's year of work. */
export async function insertDemoData(dependencies: Dependencies): Promise<void> {
  const catalogs = await insertDemoCatalogs(dependencies);
  const customers = await insertDemoCustomers(dependencies);
  await upsertSettings(dependencies.database, {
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
