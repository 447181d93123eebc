import { useTranslation } from 'react-i18next';
import type { EventKind } from '@/domain/eventKind';
import { translateEventKind } from '@/lang/translateEventKind';

/** Returns a function that gives the displayed name of a kind. */
export function useEventKindName(): (kind: EventKind) => string {
  const { t } = useTranslation();
  return (kind) => translateEventKind(t, kind);
}
