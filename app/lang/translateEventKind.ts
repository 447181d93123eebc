import type { TFunction } from 'i18next';
import type { EventKind } from '@/domain/eventKind';

export function translateEventKind(t: TFunction, { name, builtInKey, isRenamed }: EventKind): string {
  return builtInKey && !isRenamed ? t(`eventKinds.builtInNames.${builtInKey}`) : name;
}
