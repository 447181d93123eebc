import { selectLastPurchases } from '@/database/orderLineRepository';
import {
  selectLastOrders,
  selectOrderMetrics,
  selectOrderPage,
  selectOrderPageWithDayCounts,
} from '@/database/orderRepository';
import type { Page } from '@/database/sql';
import type { Order, OrderFilter, OrderListItem, OrderMetrics, OrderWithLines, Purchase } from '@/domain/order';
import type { TradingParties } from '@/domain/tradeTerms';
import type { ShareOutcome } from '@/platform/documents';
import { deleteDraft, duplicateOrder } from '@/services/orders/drafts';
import { ensureOrderPdf, printOrder } from '@/services/orders/orderPdf';
import { cancelOrder, getOrderWithLines, markOrderSent } from '@/services/orders/orders';
import { shareOrder, type ShareOrderRequest } from '@/services/orders/shareOrder';
import { signOrder, type SignOrderRequest } from '@/services/orders/signOrder';
import { api, bindService, PAGING_OPTIONS } from './api';

export const orderApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOrders: build.infiniteQuery<Order[], OrderFilter, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        ({ database }) =>
          selectOrderPage(database, queryArg, pageParam),
      providesTags: ['Order', 'Customer', 'Supplier'],
    }),
    listOrdersByDay: build.infiniteQuery<OrderListItem[], OrderFilter, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        ({ database }) =>
          selectOrderPageWithDayCounts(database, queryArg, pageParam),
      providesTags: ['Order', 'Customer', 'Supplier'],
    }),
    getOrderMetrics: build.query<OrderMetrics, OrderFilter>({
      query:
        (filter) =>
        ({ database }) =>
          selectOrderMetrics(database, filter),
      providesTags: ['Order'],
    }),
    getLastPurchases: build.query<Partial<Record<string, Purchase>>, TradingParties>({
      query:
        (parties) =>
        ({ database }) =>
          selectLastPurchases(database, parties),
      providesTags: ['Order'],
    }),
    listLastOrders: build.query<Order[], string>({
      query:
        (customerId) =>
        ({ database }) =>
          selectLastOrders(database, customerId),
      providesTags: ['Order', 'Supplier'],
    }),
    getOrder: build.query<OrderWithLines | null, string>({
      query: bindService(getOrderWithLines),
      providesTags: ['Order', 'DraftLines', 'Customer', 'Supplier', 'Product'],
    }),
    getOrderPdf: build.query<string, string>({ query: bindService(ensureOrderPdf), keepUnusedDataFor: 0 }),
    deleteDraft: build.mutation<null, string>({ query: bindService(deleteDraft), invalidatesTags: ['Order'] }),
    duplicateOrder: build.mutation<string, string>({ query: bindService(duplicateOrder), invalidatesTags: ['Order'] }),
    signOrder: build.mutation<null, SignOrderRequest>({ query: bindService(signOrder), invalidatesTags: ['Order'] }),
    shareOrder: build.mutation<ShareOutcome, ShareOrderRequest>({
      query: bindService(shareOrder),
      invalidatesTags: ['Order'],
    }),
    printOrder: build.mutation<null, string>({ query: bindService(printOrder) }),
    markOrderSent: build.mutation<null, string>({ query: bindService(markOrderSent), invalidatesTags: ['Order'] }),
    cancelOrder: build.mutation<null, string>({ query: bindService(cancelOrder), invalidatesTags: ['Order'] }),
  }),
});

export const {
  useListOrdersInfiniteQuery,
  useListOrdersByDayInfiniteQuery,
  useGetOrderMetricsQuery,
  useGetLastPurchasesQuery,
  useListLastOrdersQuery,
  useGetOrderQuery,
  useGetOrderPdfQuery,
  useDeleteDraftMutation,
  useDuplicateOrderMutation,
  useSignOrderMutation,
  useShareOrderMutation,
  usePrintOrderMutation,
  useMarkOrderSentMutation,
  useCancelOrderMutation,
} = orderApi;
