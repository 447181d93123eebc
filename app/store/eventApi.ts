import { selectEventKinds } from '@/database/eventKindRepository';
import {
  selectEvent,
  selectTimelinePage,
  selectUnfinishedForms,
  type UnfinishedForm,
} from '@/database/eventRepository';
import type { Page } from '@/database/sql';
import type { Attachment, CustomerEvent, EventDraft, EventListItem } from '@/domain/event';
import type { EventKind } from '@/domain/eventKind';
import { type CapturedMedia, createAttachment } from '@/services/attachments';
import { deleteEventKind, saveEventKind, type SaveEventKindRequest } from '@/services/eventKinds';
import { type CloseDraftRequest, closeEventDraft, deleteEvent, saveEvent, saveEventDraft } from '@/services/events';
import { api, bindService, PAGING_OPTIONS } from './api';

export const {
  useListEventKindsQuery,
  useSaveEventKindMutation,
  useDeleteEventKindMutation,
  useListTimelineInfiniteQuery,
  useGetEventQuery,
  useLazyGetEventQuery,
  useSaveEventMutation,
  useDeleteEventMutation,
  useCreateAttachmentMutation,
  useLazyListUnfinishedFormsQuery,
  useSaveEventDraftMutation,
  useCloseEventDraftMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listEventKinds: build.query<EventKind[], void>({
      query:
        () =>
        ({ database }) =>
          selectEventKinds(database),
      providesTags: ['EventKind'],
    }),
    saveEventKind: build.mutation<null, SaveEventKindRequest>({
      query: bindService(saveEventKind),
      invalidatesTags: ['EventKind'],
    }),
    deleteEventKind: build.mutation<null, string>({
      query: bindService(deleteEventKind),
      invalidatesTags: ['EventKind'],
    }),
    listTimeline: build.infiniteQuery<EventListItem[], string, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        ({ database }) =>
          selectTimelinePage(database, queryArg, pageParam),
      providesTags: ['Event', 'EventKind'],
    }),
    getEvent: build.query<EventListItem | null, string>({
      query:
        (eventId) =>
        ({ database }) =>
          selectEvent(database, eventId),
      providesTags: ['Event', 'Customer'],
    }),
    saveEvent: build.mutation<null, CustomerEvent>({ query: bindService(saveEvent), invalidatesTags: ['Event'] }),
    deleteEvent: build.mutation<null, string>({ query: bindService(deleteEvent), invalidatesTags: ['Event'] }),
    createAttachment: build.mutation<Attachment, CapturedMedia>({ query: bindService(createAttachment) }),
    listUnfinishedForms: build.query<UnfinishedForm[], void>({
      query:
        () =>
        ({ database }) =>
          selectUnfinishedForms(database),
    }),
    saveEventDraft: build.mutation<null, EventDraft>({ query: bindService(saveEventDraft) }),
    closeEventDraft: build.mutation<null, CloseDraftRequest>({ query: bindService(closeEventDraft) }),
  }),
});
