import { randomUUID } from 'node:crypto';
import { insertRows } from '@/database/sql';
import { TODAY } from '../constants';
import { insertCustomer } from './customers';

/** Returns a pin on one meridian, so that the distance between two pins is the difference of their `offsetKm`. */
export function buildPin(offsetKm, isApproximate = false) {
  return { lat: 44 + offsetKm / 111.195, lon: 11, isApproximate };
}

/** Each stop is `{ name, time, status, ...customerFields }` and gets a new customer. Returns the round's id. */
export async function insertRound(dependencies, { name = 'Bologna centre', date = TODAY, stops = [] } = {}) {
  const id = randomUUID();
  await insertRows(dependencies.database, 'rounds', [{ id, name, date, created_at: '2027-01-01T00:00:00.000Z' }]);
  for (const [index, { name: businessName, time = '09:00', status = 'planned', ...fields }] of stops.entries()) {
    const customerId = await insertCustomer(dependencies, { businessName, pin: buildPin(index), ...fields });
    await insertRows(dependencies.database, 'round_stops', [
      { id: randomUUID(), round_id: id, customer_id: customerId, planned_time: time, sort_index: index, status },
    ]);
  }
  return id;
}
