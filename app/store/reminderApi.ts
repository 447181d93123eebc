import { type ReminderSummary, selectReminderPage, selectReminderSummary } from '@/database/reminderRepository';
import type { Page } from '@/database/sql';
import type { Instant } from '@/domain/calendarDate';
import type { Reminder } from '@/domain/reminder';
import {
  getReminderAccess,
  postponeReminder,
  reconcileReminders,
  type ReminderAccess,
  type ReminderChange,
  setReminder,
} from '@/services/reminders';
import { api, bindService, PAGING_OPTIONS } from './api';

export const {
  useListRemindersInfiniteQuery,
  useGetReminderSummaryQuery,
  useGetReminderAccessQuery,
  useSetReminderMutation,
  usePostponeReminderMutation,
  useReconcileRemindersMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listReminders: build.infiniteQuery<Reminder[], void, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ pageParam }) =>
        ({ database }) =>
          selectReminderPage(database, pageParam),
      providesTags: ['Event', 'EventKind', 'Customer'],
    }),
    getReminderSummary: build.query<ReminderSummary, void>({
      query:
        () =>
        ({ database }) =>
          selectReminderSummary(database),
      providesTags: ['Event', 'Customer'],
    }),
    getReminderAccess: build.query<ReminderAccess, void>({
      query: bindService(getReminderAccess),
      keepUnusedDataFor: 0,
    }),
    setReminder: build.mutation<null, ReminderChange>({ query: bindService(setReminder), invalidatesTags: ['Event'] }),
    postponeReminder: build.mutation<null, ReminderChange & { reminderAt: Instant }>({
      query: bindService(postponeReminder),
      invalidatesTags: ['Event'],
    }),
    reconcileReminders: build.mutation<boolean, void>({
      query: bindService(reconcileReminders),
      invalidatesTags: (hasChanged) => (hasChanged ? ['Event'] : []),
    }),
  }),
});
