import { v4 as createUuid } from 'uuid';
import type { SqlExecutor } from '@/database/database';
import {
  insertStops,
  selectCustomerPins,
  selectRound,
  selectStops,
  updateSchedule,
  upsertRound,
} from '@/database/roundRepository';
import { deleteRow, updateRow } from '@/database/sql';
import { requireRecord } from '@/domain/errors';
import {
  assertStopCount,
  type RoundInput,
  roundSchema,
  type RoundTiming,
  type RoundWithStops,
  type StopStatus,
  type StopTime,
} from '@/domain/round';
import { sortByRoute } from '@/domain/roundRoute';
import { assignTimes, generateAppendedTimes, generateStopTimes } from '@/domain/stopSchedule';
import type { TimeOfDay } from '@/domain/timeOfDay';
import { type Dependencies, getCurrentInstant } from './dependencies';

async function selectRoundWithStops(executor: SqlExecutor, roundId: string): Promise<RoundWithStops | null> {
  const round = await selectRound(executor, roundId);
  return round && { ...round, stops: await selectStops(executor, roundId) };
}

async function requireRound(executor: SqlExecutor, roundId: string): Promise<RoundWithStops> {
  return requireRecord(await selectRoundWithStops(executor, roundId), `roundId=${roundId}`);
}

function buildStops(customerIds: string[], times: TimeOfDay[]) {
  return customerIds.map((customerId, index) => ({ id: createUuid(), customerId, plannedTime: times[index] }));
}

export function getRound({ database }: Dependencies, roundId: string): Promise<RoundWithStops | null> {
  return selectRoundWithStops(database, roundId);
}

export type CreateRoundRequest = RoundInput & RoundTiming & { customerIds: string[] };

/** Stops form a short path from the first located customer; customers without a pin come last. Returns the round id. */
export async function createRound(dependencies: Dependencies, request: CreateRoundRequest): Promise<string> {
  assertStopCount(request.customerIds.length);
  const round = { ...request, ...roundSchema.validateSync(request), id: createUuid() };
  await dependencies.database.runTransaction(async (transaction) => {
    const customers = await selectCustomerPins(transaction, request.customerIds);
    const sequence = [...sortByRoute(customers, ({ pin }) => pin), ...customers.filter(({ pin }) => !pin)];
    const customerIds = sequence.map(({ id }) => id);
    await upsertRound(transaction, round, getCurrentInstant(dependencies));
    await insertStops(transaction, round.id, buildStops(customerIds, generateStopTimes(round, customerIds.length)));
  });
  return round.id;
}

export type RoundRequest = RoundInput & { roundId: string };

export async function updateRound({ database }: Dependencies, { roundId, name, date }: RoundRequest): Promise<void> {
  await updateRow(database, 'rounds', roundId, roundSchema.validateSync({ name, date }));
}

/** The copy has the same customers and times, all planned. Returns its id. */
export function duplicateRound(dependencies: Dependencies, { roundId, name, date }: RoundRequest): Promise<string> {
  return dependencies.database.runTransaction(async (transaction) => {
    const { stops, ...source } = await requireRound(transaction, roundId);
    const copy = { ...source, ...roundSchema.validateSync({ name, date }), id: createUuid() };
    const customerIds = stops.map((stop) => stop.customer.id);
    const times = stops.map((stop) => stop.plannedTime);
    await upsertRound(transaction, copy, getCurrentInstant(dependencies));
    await insertStops(transaction, copy.id, buildStops(customerIds, times));
    return copy.id;
  });
}

export function deleteRound({ database }: Dependencies, roundId: string): Promise<void> {
  return deleteRow(database, 'rounds', roundId);
}

export interface AddStopsRequest {
  roundId: string;
  customerIds: string[];
}

/** Appends the customers that the round does not have yet. */
export function addStops({ database }: Dependencies, { roundId, customerIds }: AddStopsRequest): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const round = await requireRound(transaction, roundId);
    const existingIds = new Set(round.stops.map((stop) => stop.customer.id));
    const addedIds = [...new Set(customerIds)].filter((customerId) => !existingIds.has(customerId));
    assertStopCount(round.stops.length + addedIds.length);
    const times = generateAppendedTimes(round, round.stops, addedIds.length);
    await insertStops(transaction, roundId, buildStops(addedIds, times));
  });
}

export function removeStop({ database }: Dependencies, stopId: string): Promise<void> {
  return deleteRow(database, 'round_stops', stopId);
}

export interface StopStatusRequest {
  stopId: string;
  status: StopStatus;
}

export function setStopStatus({ database }: Dependencies, { stopId, status }: StopStatusRequest): Promise<void> {
  return updateRow(database, 'round_stops', stopId, { status });
}

export function saveSchedule({ database }: Dependencies, { stops }: { stops: StopTime[] }): Promise<void> {
  return updateSchedule(database, stops);
}

export type RescheduleRequest = RoundTiming & { roundId: string };

/** Keeps the sequence and gives every stop a new time. */
export function rescheduleRound(dependencies: Dependencies, { roundId, ...timing }: RescheduleRequest): Promise<void> {
  return dependencies.database.runTransaction(async (transaction) => {
    const { stops, ...round } = await requireRound(transaction, roundId);
    await upsertRound(transaction, { ...round, ...timing }, getCurrentInstant(dependencies));
    await updateSchedule(transaction, assignTimes(stops, generateStopTimes(timing, stops.length)));
  });
}
