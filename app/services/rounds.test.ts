import { selectRoundPage } from '@/database/roundRepository';
import { deleteRow } from '@/database/sql';
import { moveStop } from '@/domain/stopSchedule';
import { insertCustomer } from '../../test/builders/customers';
import { buildPin, insertRound } from '../../test/builders/rounds';
import { TODAY } from '../../test/constants';
import { createTestDependencies } from '../../test/createTestDependencies';
import { addStops, createRound, deleteRound, duplicateRound, getRound, rescheduleRound, saveSchedule } from './rounds';

const ROUND_FIELDS = { name: 'North', date: TODAY, startTime: '08:00', intervalMinutes: 30 };

const TWO_STOPS = [
  { name: 'A', time: '09:00', status: 'visited' },
  { name: 'B', time: '10:15', status: 'skipped' },
];

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function getStops(roundId) {
  return (await getRound(dependencies, roundId)).stops;
}

async function formatStops(roundId) {
  return (await getStops(roundId)).map((stop) => `${stop.plannedTime} ${stop.customer.businessName}`);
}

function insertCustomers(pinsByName) {
  const entries = Object.entries(pinsByName);
  return Promise.all(entries.map(([businessName, pin]) => insertCustomer(dependencies, { businessName, pin })));
}

function insertManyCustomers(customerCount) {
  return Promise.all(Array.from({ length: customerCount }, () => insertCustomer(dependencies)));
}

test('a new round takes a short path from its first located customer, with unlocated customers last', async () => {
  const customerIds = await insertCustomers({ X: null, A: buildPin(0), B: buildPin(9), C: buildPin(4) });
  const roundId = await createRound(dependencies, { ...ROUND_FIELDS, customerIds });
  expect(await formatStops(roundId)).toEqual(['08:00 A', '08:30 C', '09:00 B', '09:30 X']);
});

test('a round of 100 stops ends before midnight', async () => {
  const roundId = await createRound(dependencies, { ...ROUND_FIELDS, customerIds: await insertManyCustomers(100) });
  expect((await getStops(roundId))[99].plannedTime).toBe('22:51');
});

test('refuses a new round of 101 stops', async () => {
  const request = { ...ROUND_FIELDS, customerIds: await insertManyCustomers(101) };
  await expect(createRound(dependencies, request)).rejects.toMatchObject({
    code: 'tooManyStops',
    params: { limit: 100 },
  });
});

test('adds no stop when the total would exceed 100', async () => {
  const roundId = await insertRound(dependencies, { stops: TWO_STOPS });
  const request = { roundId, customerIds: await insertManyCustomers(99) };
  await expect(addStops(dependencies, request)).rejects.toMatchObject({ code: 'tooManyStops' });
  expect(await getStops(roundId)).toHaveLength(2);
});

test('added stops follow the last stop at the interval of the round', async () => {
  const roundId = await createRound(dependencies, { ...ROUND_FIELDS, customerIds: await insertCustomers({ A: null }) });
  await addStops(dependencies, { roundId, customerIds: await insertCustomers({ C: null, B: null }) });
  expect(await formatStops(roundId)).toEqual(['08:00 A', '08:30 C', '09:00 B']);
});

test('a stop added after 23:59 has that time and comes last', async () => {
  const roundId = await insertRound(dependencies, { stops: [{ name: 'B', time: '23:59' }] });
  await addStops(dependencies, { roundId, customerIds: await insertCustomers({ A: null }) });
  expect(await formatStops(roundId)).toEqual(['23:59 B', '23:59 A']);
});

test('adding a customer twice keeps one stop', async () => {
  const customerIds = await insertCustomers({ A: null });
  const roundId = await createRound(dependencies, { ...ROUND_FIELDS, customerIds });
  await addStops(dependencies, { roundId, customerIds });
  expect(await formatStops(roundId)).toEqual(['08:00 A']);
});

test('equal times keep the stored sequence', async () => {
  const roundId = await insertRound(dependencies, { stops: [{ name: 'A' }, { name: 'B' }, { name: 'C' }] });
  await saveSchedule(dependencies, { stops: moveStop(await getStops(roundId), 2, 0) });
  expect(await formatStops(roundId)).toEqual(['09:00 C', '09:00 A', '09:00 B']);
});

test('rescheduling keeps the sequence', async () => {
  const roundId = await insertRound(dependencies, { stops: TWO_STOPS });
  await rescheduleRound(dependencies, { roundId, startTime: '14:00', intervalMinutes: 20 });
  expect(await formatStops(roundId)).toEqual(['14:00 A', '14:20 B']);
});

test('a duplicate has the same customers and times, all planned', async () => {
  const roundId = await insertRound(dependencies, { stops: TWO_STOPS });
  const copyId = await duplicateRound(dependencies, { roundId, name: 'Copy', date: '2027-02-01' });
  expect(await getRound(dependencies, copyId)).toMatchObject({
    date: '2027-02-01',
    stops: [
      { plannedTime: '09:00', status: 'planned', customer: { businessName: 'A' } },
      { plannedTime: '10:15', status: 'planned', customer: { businessName: 'B' } },
    ],
  });
});

test('deleting a round deletes its stops', async () => {
  await deleteRound(dependencies, await insertRound(dependencies, { stops: TWO_STOPS }));
  expect(await dependencies.database.execute('SELECT id FROM round_stops')).toEqual([]);
});

test('deleting a customer deletes its stop', async () => {
  const roundId = await insertRound(dependencies, { stops: TWO_STOPS });
  await deleteRow(dependencies.database, 'customers', (await getStops(roundId))[0].customer.id);
  expect(await formatStops(roundId)).toEqual(['10:15 B']);
});

test('the schema refuses a time past midnight', async () => {
  await expect(insertRound(dependencies, { stops: [{ name: 'A', time: '24:30' }] })).rejects.toThrow(/CHECK/);
});

test('pages list today, then upcoming rounds ascending, then past rounds descending', async () => {
  for (const date of ['2026-12-01', '2027-03-01', TODAY, '2027-01-09', '2027-01-11']) {
    await insertRound(dependencies, { date });
  }
  const pages = await Promise.all(
    [0, 3].map((offset) => selectRoundPage(dependencies.database, TODAY, { limit: 3, offset }))
  );
  expect(pages.flat().map(({ date }) => date)).toEqual([TODAY, '2027-01-11', '2027-03-01', '2027-01-09', '2026-12-01']);
});
