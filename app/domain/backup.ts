import * as yup from 'yup';
import { addCalendarDays, type CalendarDate, type Instant, parseCalendarDate } from './calendarDate';
import { AppError } from './errors';
import type { Settings } from './settings';

// The format is specified in docs/backup-format.md.

export const MANIFEST_ENTRY = 'manifest.json';
export const DATABASE_ENTRY = 'database.sqlite';
export const BACKUP_MIME_TYPE = 'application/zip';

const FORMAT_NAME = 'orderfolio-backup';
const FORMAT_VERSION = 1;
const NOTICE_DAY_COUNT = 7;

export type RecordCounts = Record<'suppliers' | 'products' | 'customers' | 'orders' | 'events' | 'rounds', number>;

export interface MissingFile {
  path: string;
  table: string;
  column: string;
  /** Names the record that refers to the file. Null for a table that has no such name. */
  ownerName: string | null;
}

/** `files` is limited to the first of `count` files. */
export interface MissingMedia {
  count: number;
  files: MissingFile[];
}

export interface BackupSummary {
  createdAt: Instant;
  counts: RecordCounts;
  missingMedia: MissingMedia;
}

const formatSchema = yup.object({
  format: yup.string().required().oneOf([FORMAT_NAME]),
  formatVersion: yup.number().required().integer().positive(),
});

const manifestSchema = formatSchema.shape({ createdAt: yup.string().required().datetime() });

export function serializeManifest(createdAt: Instant): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, createdAt }, null, 2);
}

export function parseManifest(text: string): { createdAt: Instant } {
  let manifest: unknown;
  let formatVersion: number;
  try {
    manifest = JSON.parse(text);
    ({ formatVersion } = formatSchema.validateSync(manifest));
  } catch (error) {
    throw new AppError('backupForeign', `${MANIFEST_ENTRY} does not declare format=${FORMAT_NAME}: ${error}`);
  }
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError('backupTooNew', `formatVersion=${formatVersion}, expected at most ${FORMAT_VERSION}`);
  }
  if (!manifestSchema.isValidSync(manifest)) {
    throw new AppError('backupDamaged', `${MANIFEST_ENTRY} has no valid createdAt`);
  }
  return { createdAt: new Date(manifest.createdAt).toISOString() };
}

/** Tells whether `entryPath` is absolute or has a parent segment, with either kind of separator. */
export function isUnsafeEntryPath(entryPath: string): boolean {
  return /^([/\\]|[a-z]:)/i.test(entryPath) || entryPath.split(/[/\\]/).includes('..');
}

/** Both ends are excluded. */
export interface InstantRange {
  after: Instant;
  before: Instant;
}

/**
 * Returns when an order must have been signed to have gone a week without a backup. Returns null during the week after
 * a backup or a dismissal of the notice.
 */
export function getOverdueSigningRange(
  { lastBackupAt, backupNoticeDismissedAt }: Pick<Settings, 'lastBackupAt' | 'backupNoticeDismissedAt'>,
  today: CalendarDate
): InstantRange | null {
  const weekStart = parseCalendarDate(addCalendarDays(today, 1 - NOTICE_DAY_COUNT)).toISOString();
  const isSuppressed = [lastBackupAt, backupNoticeDismissedAt].some((instant) => instant && instant >= weekStart);
  return isSuppressed ? null : { after: lastBackupAt ?? new Date(0).toISOString(), before: weekStart };
}
