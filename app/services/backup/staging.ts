import { AppError } from '@/domain/errors';
import type { ProgressOptions, SqlDriver } from '@/platform/storage';

/** Exists only while the media directory's mutex is held, or after a kill. */
export const STAGING_DATABASE_NAME = 'orderfolio-staging.sqlite';

export async function runWithStagingDatabase<Result>(sqlDriver: SqlDriver, operation: () => Promise<Result>) {
  await sqlDriver.deleteDatabase(STAGING_DATABASE_NAME);
  try {
    return await operation();
  } finally {
    await sqlDriver.deleteDatabase(STAGING_DATABASE_NAME).catch(() => undefined);
  }
}

export function throwIfCancelled({ signal }: ProgressOptions): void {
  if (signal?.aborted) throw new AppError('backupCancelled', 'signal.aborted=true');
}

/** Returns the options of a step that spans `startFraction` to `endFraction` of the whole operation. */
export function scaleProgress({ signal, onProgress }: ProgressOptions, startFraction: number, endFraction: number) {
  return {
    signal,
    onProgress: (fraction: number) => onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}
