import type { EventKind } from '@/domain/eventKind';
import type { SqlExecutor } from './database';
import { deleteRow, hasRows, upsertRow } from './sql';

/** An expression whose value is the JSON of an `EventKind`. */
export const EVENT_KIND_JSON = `json_object('id', event_kinds.id, 'name', name, 'builtInKey', built_in_key,
  'isRenamed', json(iif(is_renamed, 'true', 'false')))`;

/** The built-in kinds come first, then the agent's own by name. */
export async function selectEventKinds(executor: SqlExecutor): Promise<EventKind[]> {
  const rows = await executor.execute<{ kind: string }>(
    `SELECT ${EVENT_KIND_JSON} AS kind FROM event_kinds
     ORDER BY built_in_key IS NULL, iif(built_in_key IS NULL, lower(name), id)`
  );
  return rows.map((row) => JSON.parse(row.kind));
}

export function upsertEventKind(executor: SqlExecutor, { id, name, isRenamed }: Omit<EventKind, 'builtInKey'>) {
  return upsertRow(executor, 'event_kinds', { id, name, is_renamed: isRenamed ? 1 : 0 });
}

export function hasKindEvents(executor: SqlExecutor, kindId: string): Promise<boolean> {
  return hasRows(executor, 'events', 'kind_id', kindId);
}

export function deleteEventKindRow(executor: SqlExecutor, kindId: string): Promise<void> {
  return deleteRow(executor, 'event_kinds', kindId);
}
