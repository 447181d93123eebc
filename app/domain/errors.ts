import type { en } from '@/lang/en';

/** Each code is a key of the `errors` translations, so none can lack its message. */
export type ErrorCode = keyof typeof en.errors;

/** Interpolated into the translated message. `field` names the form field that shows the error. */
export type ErrorParams = Record<string, string | number>;

export interface SerializedAppError {
  code: ErrorCode;
  message: string;
  params: ErrorParams;
}

/** An expected failure. `message` is for developers; users see the translation of `code`. */
export class AppError extends Error implements SerializedAppError {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly params: ErrorParams = {}
  ) {
    super(message);
    this.name = 'AppError';
  }
}

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

function isAppError(error: unknown): error is SerializedAppError {
  return typeof error === 'object' && error !== null && 'code' in error && 'params' in error;
}

/** Converts any thrown value to a plain object that the store can hold. Idempotent. */
export function serializeError(error: unknown): SerializedAppError {
  if (isAppError(error)) return { code: error.code, message: error.message, params: error.params };
  const message = error instanceof Error ? error.message : String(error);
  return { code: STORAGE_FULL_PATTERN.test(message) ? 'storageFull' : 'unexpected', message, params: {} };
}

export function requireRecord<Value>(record: Value | null | undefined, description: string): Value {
  if (record === null || record === undefined) throw new AppError('notFound', `${description} does not exist`);
  return record;
}
