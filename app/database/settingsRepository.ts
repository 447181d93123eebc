import type { Settings } from '@/domain/settings';
import type { SqlExecutor } from './database';
import { insertRows } from './sql';

export async function selectStoredSettings(executor: SqlExecutor): Promise<Partial<Settings>> {
  const rows = await executor.execute<{ key: string; value_json: string }>('SELECT key, value_json FROM settings');
  return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value_json)]));
}

export function upsertSettings(executor: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({ key, value_json: JSON.stringify(value) }));
  return insertRows(executor, 'settings', rows, 'ON CONFLICT (key) DO UPDATE SET value_json = excluded.value_json');
}
