import type { Database } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import type { Instant } from '@/domain/calendarDate';
import type { PlatformAdapters } from '@/platform';

/** The first parameter of every service. */
export type Dependencies = PlatformAdapters & { database: Database };

export async function createDependencies(adapters: PlatformAdapters): Promise<Dependencies> {
  return { ...adapters, database: await openDatabase(adapters.sqlDriver) };
}

export function getCurrentInstant({ clock }: Pick<Dependencies, 'clock'>): Instant {
  return clock.getCurrentTime().toISOString();
}
