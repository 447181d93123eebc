import fc from 'fast-check';
import { convertActivityToDate } from '@/domain/analysis';
import { addCalendarDays } from '@/domain/calendarDate';
import { insertCustomer } from '../../test/builders/customers';
import { insertOrder } from '../../test/builders/orders';
import { insertProduct } from '../../test/builders/products';
import { insertSupplier } from '../../test/builders/suppliers';
import { TODAY } from '../../test/constants';
import { createTestDependencies } from '../../test/createTestDependencies';
import { selectAnalysisMatches } from './analysisRepository';
import { insertRows } from './sql';

const CUSTOMER_COUNT = 5;
const PRODUCTS = [
  { supplierIndex: 0, category: 'Oils' },
  { supplierIndex: 0, category: 'Wine' },
  { supplierIndex: 1, category: 'Wine' },
];

const getDate = (ageDays) => addCalendarDays(TODAY, -ageDays);

const age = fc.nat(12);
const customerIndex = fc.nat(CUSTOMER_COUNT - 1);
const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const status = fc.constantFrom('draft', 'signed', 'sent', 'cancelled');

const scenario = fc.record({
  orders: fc.array(fc.record({ customerIndex, age, status, productIndex: fc.nat(2) }), {
    size: 'medium',
    maxLength: 14,
  }),
  events: fc.array(
    fc.record({ customerIndex, age, kindIndex: fc.nat(1), time: fc.constantFrom('00:00', '12:00', '23:59') })
  ),
  dayCount: age,
  ages: fc.tuple(age, age).map((ages) => [Math.min(...ages), Math.max(...ages)]),
  supplierIndex: optional(fc.nat(1)),
  category: optional(fc.constantFrom('Oils', 'Wine')),
  productIndex: optional(fc.nat(2)),
  kindIndex: optional(fc.nat(1)),
});

async function insertScenario({ orders, events }) {
  const dependencies = await createTestDependencies();
  const customerIds = [];
  for (let index = 0; index < CUSTOMER_COUNT; index++) {
    customerIds.push(await insertCustomer(dependencies, { businessName: String(index) }));
  }
  const supplierIds = [await insertSupplier(dependencies), await insertSupplier(dependencies)];
  const productIds = await Promise.all(
    PRODUCTS.map(({ supplierIndex, category }) => insertProduct(dependencies, supplierIds[supplierIndex], { category }))
  );
  for (const order of orders) {
    await insertOrder(dependencies, {
      customerId: customerIds[order.customerIndex],
      supplierId: supplierIds[PRODUCTS[order.productIndex].supplierIndex],
      orderDate: getDate(order.age),
      status: order.status,
      lines: [{ productId: productIds[order.productIndex] }],
    });
  }
  const kindIds = (await dependencies.database.execute('SELECT id FROM event_kinds')).map(({ id }) => id);
  const eventRows = events.map((event, index) => ({
    id: String(index),
    customer_id: customerIds[event.customerIndex],
    kind_id: kindIds[event.kindIndex],
    occurred_at: new Date(`${getDate(event.age)}T${event.time}`).toISOString(),
  }));
  await insertRows(dependencies.database, 'events', eventRows);
  return { database: dependencies.database, supplierIds, productIds, kindIds };
}

/** The naive reference: each customer's latest record, kept when `isMatch` accepts its age (Infinity for none). */
function listExpectedMatches(records, isMatch) {
  return Array.from({ length: CUSTOMER_COUNT }).flatMap((_, index) => {
    const ownRecords = records.filter((record) => record.customerIndex === index && record.status !== 'cancelled');
    const latestAge = Math.min(...ownRecords.map((record) => record.age));
    const latestRecords = ownRecords.filter((record) => record.age === latestAge);
    const isFromDraft = latestRecords.length > 0 && latestRecords.every((record) => record.status === 'draft');
    return isMatch(latestAge) ? [[String(index), ownRecords.length > 0 ? getDate(latestAge) : null, isFromDraft]] : [];
  });
}

const isUnsetOrEqual = (criterion, value) => criterion === undefined || criterion === value;
const isInPeriod = ({ ages }, record) => record.age >= ages[0] && record.age <= ages[1];
const isOfSupplier = (input, order) => isUnsetOrEqual(input.supplierIndex, PRODUCTS[order.productIndex].supplierIndex);

const REFERENCES = {
  noOrders: (input) =>
    listExpectedMatches(
      input.orders.filter((order) => isOfSupplier(input, order)),
      (ageDays) => ageDays > input.dayCount
    ),
  noEvents: (input) => listExpectedMatches(input.events, (ageDays) => ageDays > input.dayCount),
  ordered: (input) =>
    listExpectedMatches(
      input.orders.filter(
        (order) =>
          isInPeriod(input, order) &&
          isOfSupplier(input, order) &&
          isUnsetOrEqual(input.category, PRODUCTS[order.productIndex].category) &&
          isUnsetOrEqual(input.productIndex, order.productIndex)
      ),
      Number.isFinite
    ),
  events: (input) =>
    listExpectedMatches(
      input.events.filter((event) => isInPeriod(input, event) && isUnsetOrEqual(input.kindIndex, event.kindIndex)),
      Number.isFinite
    ),
};

test.each(Object.keys(REFERENCES))('the %s analysis matches a naive reference', async (type) => {
  const property = fc.asyncProperty(scenario, async (input) => {
    const { database, supplierIds, productIds, kindIds } = await insertScenario(input);
    const supplierId = supplierIds[input.supplierIndex];
    const dateRange = { startDate: getDate(input.ages[1]), endDate: getDate(input.ages[0]) };
    const analyses = {
      noOrders: { today: TODAY, dayCount: input.dayCount, supplierId },
      noEvents: { today: TODAY, dayCount: input.dayCount },
      ordered: { dateRange, supplierId, category: input.category, productId: productIds[input.productIndex] },
      events: { dateRange, kindId: kindIds[input.kindIndex] },
    };

    const matches = await selectAnalysisMatches(database, { type, ...analyses[type] });

    const actualMatches = matches.map(({ businessName, lastActivity, isFromDraft }) => [
      businessName,
      lastActivity && convertActivityToDate(lastActivity),
      isFromDraft,
    ]);
    expect(actualMatches.sort()).toEqual(REFERENCES[type](input));
    await database.close();
  });
  await fc.assert(property, { seed: 5, numRuns: 40 });
});

test('lists the longest inactivity first and customers without orders last', async () => {
  const dependencies = await createTestDependencies();
  await insertCustomer(dependencies, { businessName: 'Never' });
  for (const ageDays of [70, 200]) {
    const customerId = await insertCustomer(dependencies, { businessName: `${ageDays} days` });
    await insertOrder(dependencies, { customerId, orderDate: getDate(ageDays) });
  }

  const matches = await selectAnalysisMatches(dependencies.database, { type: 'noOrders', today: TODAY, dayCount: 60 });

  expect(matches.map(({ businessName }) => businessName)).toEqual(['200 days', '70 days', 'Never']);
});

test('finds the orders of an archived product by category', async () => {
  const dependencies = await createTestDependencies();
  const supplierId = await insertSupplier(dependencies);
  const productId = await insertProduct(dependencies, supplierId, { category: 'Oils' });
  await insertOrder(dependencies, { supplierId, lines: [{ productId }] });
  await dependencies.database.execute('UPDATE products SET is_archived = 1');
  const dateRange = { startDate: TODAY, endDate: TODAY };

  expect(
    await selectAnalysisMatches(dependencies.database, { type: 'ordered', dateRange, category: 'Oils' })
  ).toHaveLength(1);
});
