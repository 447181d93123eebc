import type { TFunction } from 'i18next';
import { serializeError } from '@/domain/errors';

/** The only place where a thrown value becomes text for the user. */
export function translateError(t: TFunction, error: unknown): string {
  const { code, params } = serializeError(error);
  return t(`errors.${code}`, params);
}
