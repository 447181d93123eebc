import { selectLastOrders, selectOrderPage } from '@/database/orderRepository';
import type { Page } from '@/database/sql';
import type { Order, OrderFilter, OrderHeader, OrderLineInput, OrderWithLines } from '@/domain/order';
import type { ShareOutcome } from '@/platform/documents';
import {
  type LineRequest,
  removeOrderLine,
  saveProductLine,
  stepProductQuantity,
  updateDraftPrices,
} from '@/services/orders/draftLines';
import { deleteDraft, duplicateOrder, saveDraftHeader } from '@/services/orders/drafts';
import { ensureOrderPdf, printOrder } from '@/services/orders/orderPdf';
import { cancelOrder, getOrderWithLines, markOrderSent } from '@/services/orders/orders';
import { shareOrder } from '@/services/orders/shareOrder';
import { signOrder, type SignOrderRequest } from '@/services/orders/signOrder';
import { api, bindService, PAGING_OPTIONS } from './api';

// Draft edits invalidate only 'DraftLines', so that a tap on + reloads no list. The editor invalidates 'Order' when it
// loses focus.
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
    saveDraftHeader: build.mutation<null, OrderHeader>({
      query: bindService(saveDraftHeader),
      invalidatesTags: ['DraftLines'],
    }),
    saveProductLine: build.mutation<null, LineRequest & OrderLineInput>({
      query: bindService(saveProductLine),
      invalidatesTags: ['DraftLines'],
    }),
    stepProductQuantity: build.mutation<null, LineRequest & { direction: 1 | -1 }>({
      query: bindService(stepProductQuantity),
      invalidatesTags: ['DraftLines'],
    }),
    removeOrderLine: build.mutation<null, { header: OrderHeader; lineId: string }>({
      query: bindService(removeOrderLine),
      invalidatesTags: ['DraftLines'],
    }),
    updateDraftPrices: build.mutation<null, { header: OrderHeader }>({
      query: bindService(updateDraftPrices),
      invalidatesTags: ['DraftLines'],
    }),
    deleteDraft: build.mutation<null, string>({ query: bindService(deleteDraft), invalidatesTags: ['Order'] }),
    duplicateOrder: build.mutation<string, string>({ query: bindService(duplicateOrder), invalidatesTags: ['Order'] }),
    signOrder: build.mutation<null, SignOrderRequest>({ query: bindService(signOrder), invalidatesTags: ['Order'] }),
    shareOrder: build.mutation<ShareOutcome, string>({ query: bindService(shareOrder), invalidatesTags: ['Order'] }),
    printOrder: build.mutation<null, string>({ query: bindService(printOrder) }),
    markOrderSent: build.mutation<null, string>({ query: bindService(markOrderSent), invalidatesTags: ['Order'] }),
    cancelOrder: build.mutation<null, string>({ query: bindService(cancelOrder), invalidatesTags: ['Order'] }),
  }),
});

export const {
  useListOrdersInfiniteQuery,
  useListLastOrdersQuery,
  useGetOrderQuery,
  useGetOrderPdfQuery,
  useSaveDraftHeaderMutation,
  useSaveProductLineMutation,
  useStepProductQuantityMutation,
  useRemoveOrderLineMutation,
  useUpdateDraftPricesMutation,
  useDeleteDraftMutation,
  useDuplicateOrderMutation,
  useSignOrderMutation,
  useShareOrderMutation,
  usePrintOrderMutation,
  useMarkOrderSentMutation,
  useCancelOrderMutation,
} = orderApi;
