import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Attachment, EventDraft } from '@/domain/event';
import { useBackgroundEffect } from '@/hooks/useBackgroundEffect';
import type { CapturedMedia } from '@/services/attachments';
import { useCloseEventDraftMutation, useCreateAttachmentMutation, useSaveEventDraftMutation } from '@/store/eventApi';

const AUTOSAVE_DELAY_MS = 500;

export type EventDraftControls = ReturnType<typeof useEventDraft>;

type DraftForm = Pick<UseFormReturn<EventDraft>, 'getValues' | 'setValue' | 'subscribe'>;

/** Keeps the input of `form` in the database until `closeDraft`, and owns the files that the form attaches. */
export function useEventDraft({ getValues, setValue, subscribe }: DraftForm) {
  const [saveEventDraft] = useSaveEventDraftMutation();
  const [closeEventDraft] = useCloseEventDraftMutation();
  const [createAttachment] = useCreateAttachmentMutation();
  const [pendingMediaCount, setPendingMediaCount] = useState(0);
  // Files are deleted only on closing, so that no stored draft refers to a missing file.
  const heldAttachmentsRef = useRef(getValues('attachments'));
  const isClosedRef = useRef(false);

  /** A failure is not shown: the input is still in the form, whose Save reports the same cause. */
  async function saveDraft(): Promise<void> {
    if (!isClosedRef.current) await saveEventDraft(getValues());
  }

  async function closeDraft(): Promise<void> {
    isClosedRef.current = true;
    await closeEventDraft({ eventId: getValues('id'), attachments: heldAttachmentsRef.current });
  }

  async function attachFile(media: CapturedMedia): Promise<void> {
    const attachment = await createAttachment(media).unwrap();
    heldAttachmentsRef.current = [...heldAttachmentsRef.current, attachment];
    setValue('attachments', [...getValues('attachments'), attachment], { shouldDirty: true });
    await (isClosedRef.current ? closeDraft() : saveDraft());
  }

  /** Attaches every file that it can, and then rejects with the first failure. */
  async function attachMedia(mediaList: CapturedMedia[]): Promise<void> {
    const errors: unknown[] = [];
    setPendingMediaCount((count) => count + mediaList.length);
    for (const media of mediaList) {
      await attachFile(media).catch((error) => errors.push(error));
      setPendingMediaCount((count) => count - 1);
    }
    if (errors.length > 0) throw errors[0];
  }

  function removeAttachment({ id }: Attachment): void {
    const attachments = getValues('attachments').filter((attachment) => attachment.id !== id);
    setValue('attachments', attachments, { shouldDirty: true });
  }

  const autosaveTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function flushAutosave(): void {
    if (autosaveTimerRef.current === undefined) return;
    clearTimeout(autosaveTimerRef.current);
    autosaveTimerRef.current = undefined;
    saveDraft();
  }

  const scheduleAutosave = useEffectEvent(() => {
    clearTimeout(autosaveTimerRef.current);
    autosaveTimerRef.current = setTimeout(flushAutosave, AUTOSAVE_DELAY_MS);
  });
  useEffect(() => subscribe({ formState: { values: true }, callback: () => scheduleAutosave() }), [subscribe]);
  useBackgroundEffect(flushAutosave);

  return { isAttaching: pendingMediaCount > 0, saveDraft, closeDraft, attachMedia, removeAttachment };
}
