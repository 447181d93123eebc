/** @jest-environment ./test/timeZoneEnvironment.js */
import { insertCustomer } from '../../test/builders/customers';
import { insertOrder } from '../../test/builders/orders';
import { createTestDependencies } from '../../test/createTestDependencies';
import { selectAnalysisMatches } from './analysisRepository';

// Each `date` but the last is a day on which the clocks change. It runs from `start` to just before `end`.
describe.each([
  {
    timeZone: 'America/Los_Angeles',
    date: '2027-03-14',
    start: '2027-03-14T08:00Z',
    end: '2027-03-15T07:00Z',
    today: '2027-03-24',
  },
  {
    timeZone: 'America/Santiago',
    date: '2026-09-06',
    start: '2026-09-06T04:00Z',
    end: '2026-09-07T03:00Z',
    today: '2026-09-16',
  },
  {
    timeZone: 'Europe/Rome',
    date: '2026-10-25',
    start: '2026-10-24T22:00Z',
    end: '2026-10-25T23:00Z',
    today: '2026-11-04',
  },
  {
    timeZone: 'Pacific/Kiritimati',
    date: '2027-01-01',
    start: '2026-12-31T10:00Z',
    end: '2027-01-01T10:00Z',
    today: '2027-01-11',
  },
])('in $timeZone, ten days after $date', ({ timeZone, date, start, end, today }) => {
  let dependencies;

  beforeEach(async () => {
    globalThis.setTimeZone(timeZone);
    dependencies = await createTestDependencies();
    const timesByName = {
      before: Date.parse(start) - 1,
      first: Date.parse(start),
      last: Date.parse(end) - 1,
      after: Date.parse(end),
    };
    for (const [businessName, time] of Object.entries(timesByName)) {
      await dependencies.database.execute(
        'INSERT INTO events (id, customer_id, kind_id, occurred_at) SELECT ?, ?, min(id), ? FROM event_kinds',
        [businessName, await insertCustomer(dependencies, { businessName }), new Date(time).toISOString()]
      );
    }
  });

  async function selectNames(analysis) {
    return (await selectAnalysisMatches(dependencies.database, analysis)).map(({ businessName }) => businessName);
  }

  test('a one-day period holds the events of the whole local day', async () => {
    expect(await selectNames({ type: 'events', dateRange: { startDate: date, endDate: date } })).toEqual([
      'last',
      'first',
    ]);
  });

  test('an event exactly ten days old is not more than ten days old', async () => {
    expect(await selectNames({ type: 'noEvents', today, dayCount: 10 })).toEqual(['before']);
  });

  test.each([
    [10, false],
    [9, true],
  ])('an order of that date is more than %d days old: %s', async (dayCount, isExpected) => {
    await insertOrder(dependencies, {
      customerId: await insertCustomer(dependencies, { businessName: 'buyer' }),
      orderDate: date,
    });

    expect((await selectNames({ type: 'noOrders', today, dayCount })).includes('buyer')).toBe(isExpected);
  });
});
