import { deleteEventKindRow, hasKindEvents, selectEventKinds, upsertEventKind } from '@/database/eventKindRepository';
import { AppError } from '@/domain/errors';
import { type EventKind, eventKindSchema } from '@/domain/eventKind';
import { normalizeSearchText } from '@/domain/search';
import { i18n } from '@/lang';
import { translateEventKind } from '@/lang/translateEventKind';
import type { Dependencies } from './dependencies';

export type SaveEventKindRequest = Pick<EventKind, 'id' | 'name'>;

/** A built-in kind stays translated for as long as `name` is its translation. */
export function saveEventKind({ database }: Dependencies, { id, ...input }: SaveEventKindRequest): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { name } = eventKindSchema.validateSync(input);
    const kinds = await selectEventKinds(transaction);
    const duplicateKind = kinds.find(
      (kind) => kind.id !== id && normalizeSearchText(translateEventKind(i18n.t, kind)) === normalizeSearchText(name)
    );
    if (duplicateKind) {
      throw new AppError('eventKindNameTaken', `name=${name} belongs to kindId=${duplicateKind.id}`, { field: 'name' });
    }
    const builtInKey = kinds.find((kind) => kind.id === id)?.builtInKey;
    const isRenamed = builtInKey ? name !== i18n.t(`eventKinds.builtInNames.${builtInKey}`) : false;
    await upsertEventKind(transaction, { id, name, isRenamed });
  });
}

export function deleteEventKind({ database }: Dependencies, kindId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const kinds = await selectEventKinds(transaction);
    if (kinds.find(({ id }) => id === kindId)?.builtInKey) {
      throw new AppError('eventKindBuiltIn', `kindId=${kindId} is built in`);
    }
    if (await hasKindEvents(transaction, kindId)) {
      throw new AppError('eventKindInUse', `kindId=${kindId} is referenced by events`);
    }
    await deleteEventKindRow(transaction, kindId);
  });
}
