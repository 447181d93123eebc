import { type RoundChoice, selectRoundChoices, selectRoundPage } from '@/database/roundRepository';
import type { Page } from '@/database/sql';
import type { CalendarDate } from '@/domain/calendarDate';
import type { RoundStop, RoundSummary, RoundWithStops } from '@/domain/round';
import {
  addStops,
  type AddStopsRequest,
  createRound,
  type CreateRoundRequest,
  deleteRound,
  duplicateRound,
  getRound,
  removeStop,
  type RescheduleRequest,
  rescheduleRound,
  type RoundRequest,
  saveSchedule,
  setStopStatus,
  type StopStatusRequest,
  updateRound,
} from '@/services/rounds';
import { api, bindService, PAGING_OPTIONS } from './api';

// Deleting a customer deletes its stops, so every query also provides 'Customer'.
const roundApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRounds: build.infiniteQuery<RoundSummary[], CalendarDate, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg: today, pageParam }) =>
        ({ database }) =>
          selectRoundPage(database, today, pageParam),
      providesTags: ['Round', 'Customer'],
    }),
    listRoundChoices: build.query<RoundChoice[], { today: CalendarDate; customerId: string }>({
      query:
        ({ today, customerId }) =>
        ({ database }) =>
          selectRoundChoices(database, today, customerId),
      providesTags: ['Round', 'Customer'],
    }),
    getRound: build.query<RoundWithStops | null, string>({
      query: bindService(getRound),
      providesTags: ['Round', 'Customer', 'Order'],
    }),
    createRound: build.mutation<string, CreateRoundRequest>({
      query: bindService(createRound),
      invalidatesTags: ['Round'],
    }),
    updateRound: build.mutation<null, RoundRequest>({ query: bindService(updateRound), invalidatesTags: ['Round'] }),
    duplicateRound: build.mutation<string, RoundRequest>({
      query: bindService(duplicateRound),
      invalidatesTags: ['Round'],
    }),
    rescheduleRound: build.mutation<null, RescheduleRequest>({
      query: bindService(rescheduleRound),
      invalidatesTags: ['Round'],
    }),
    deleteRound: build.mutation<null, string>({ query: bindService(deleteRound), invalidatesTags: ['Round'] }),
    addStops: build.mutation<null, AddStopsRequest>({ query: bindService(addStops), invalidatesTags: ['Round'] }),
    removeStop: build.mutation<null, string>({ query: bindService(removeStop), invalidatesTags: ['Round'] }),
    setStopStatus: build.mutation<null, StopStatusRequest>({
      query: bindService(setStopStatus),
      invalidatesTags: ['Round'],
    }),
    saveSchedule: build.mutation<null, { roundId: string; stops: RoundStop[] }>({
      query: bindService(saveSchedule),
      invalidatesTags: ['Round'],
      // Optimistic, because a dropped row would otherwise return to its old index until the refetch.
      onQueryStarted({ roundId, stops }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          roundApi.util.updateQueryData('getRound', roundId, (round) => round && { ...round, stops })
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export const {
  useListRoundsInfiniteQuery,
  useListRoundChoicesQuery,
  useGetRoundQuery,
  useCreateRoundMutation,
  useUpdateRoundMutation,
  useDuplicateRoundMutation,
  useRescheduleRoundMutation,
  useDeleteRoundMutation,
  useAddStopsMutation,
  useRemoveStopMutation,
  useSetStopStatusMutation,
  useSaveScheduleMutation,
} = roundApi;
