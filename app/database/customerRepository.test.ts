import { calculateDistanceKm } from '@/domain/distance';
import { createRandomIntegerGenerator } from '../../dev/random';
import { insertCustomer } from '../../test/builders/customers';
import { insertEvent } from '../../test/builders/events';
import { insertOrder } from '../../test/builders/orders';
import { createTestDependencies } from '../../test/createTestDependencies';
import { selectCustomer, selectCustomerPage, selectNearestCustomerPage } from './customerRepository';

const FIRST_PAGE = { limit: 40, offset: 0 };

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

/** Each value is the customer's latitude on the prime meridian, or null for no pin. */
async function insertCustomersAt(latitudesByName) {
  for (const [businessName, lat] of Object.entries(latitudesByName)) {
    await insertCustomer(dependencies, { businessName, pin: lat && { lat, lon: 0, isApproximate: false } });
  }
}

async function selectNearestNames({ query = '', page = FIRST_PAGE } = {}) {
  const customers = await selectNearestCustomerPage(dependencies.database, { query, origin: { lat: 0, lon: 0 } }, page);
  return customers.map(({ businessName }) => businessName);
}

test('sorts by name without regard to letter case or accents', async () => {
  await insertCustomersAt({ Zeta: null, Élite: null, alfa: null });

  const customers = await selectCustomerPage(dependencies.database, '', FIRST_PAGE);

  expect(customers.map(({ businessName }) => businessName)).toEqual(['alfa', 'Élite', 'Zeta']);
});

test.each(['caffe', 'FORLI', 'rossi caffè'])('finds a customer by %j', async (query) => {
  const id = await insertCustomer(dependencies, {
    businessName: 'Caffè Roma',
    city: 'Forlì',
    contactName: 'Ada Rossi',
  });
  await insertCustomer(dependencies);

  expect(await selectCustomerPage(dependencies.database, query, FIRST_PAGE)).toMatchObject([{ id }]);
});

test('sorts by distance, then by name, with customers without a pin last', async () => {
  await insertCustomersAt({ Alfa: null, Beta: 3, Delta: 1, Charlie: 1, Echo: -2 });

  expect(await selectNearestNames()).toEqual(['Charlie', 'Delta', 'Echo', 'Beta', 'Alfa']);
});

test('sorts points around the globe in haversine order', async () => {
  const getRandomInteger = createRandomIntegerGenerator(1);
  const createPoint = () => ({ lat: getRandomInteger(18_000) / 100 - 90, lon: getRandomInteger(36_000) / 100 - 180 });
  const origin = createPoint();
  const pins = Array.from({ length: 40 }, () => ({ ...createPoint(), isApproximate: false }));
  for (const pin of pins) await insertCustomer(dependencies, { pin });

  const customers = await selectNearestCustomerPage(dependencies.database, { query: '', origin }, FIRST_PAGE);

  const expectedPins = pins.sort(
    (left, right) => calculateDistanceKm(origin, left) - calculateDistanceKm(origin, right)
  );
  expect(customers.map(({ pin }) => pin)).toEqual(expectedPins);
});

test('pages the distance order', async () => {
  await insertCustomersAt({ Alfa: 3, Beta: 2, Charlie: 1 });

  expect(await selectNearestNames({ page: { limit: 2, offset: 2 } })).toEqual(['Alfa']);
});

test('applies the search to the distance order', async () => {
  await insertCustomersAt({ Alfa: 1 });

  expect(await selectNearestNames({ query: 'beta' })).toEqual([]);
});

test('ignores a cancelled order for the last order date', async () => {
  const customerId = await insertCustomer(dependencies);
  await insertOrder(dependencies, { customerId, orderDate: '2026-12-01', status: 'signed' });
  await insertOrder(dependencies, { customerId, orderDate: '2027-01-05', status: 'cancelled' });

  expect(await selectCustomer(dependencies.database, customerId)).toMatchObject({ lastOrderDate: '2026-12-01' });
});

test('reports the latest event', async () => {
  const customerId = await insertCustomer(dependencies);
  const lastEventAt = '2027-01-08T09:00:00.000Z';
  await insertEvent(dependencies, { customerId, occurredAt: lastEventAt });
  await insertEvent(dependencies, { customerId, occurredAt: '2026-12-01T09:00:00.000Z' });

  expect(await selectCustomer(dependencies.database, customerId)).toMatchObject({ lastEventAt });
});
