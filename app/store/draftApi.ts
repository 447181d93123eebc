import { isDraft, original } from '@reduxjs/toolkit';
import type { Order, OrderHeader, OrderWithLines } from '@/domain/order';
import {
  addProductByCode,
  removeOrderLine,
  type SaveLineRequest,
  saveProductLine,
  stepProductQuantity,
  type StepRequest,
  type StepResult,
  updateDraftPrices,
} from '@/services/orders/draftLines';
import { saveDraftHeader, saveDraftTerms, type SaveDraftTermsRequest } from '@/services/orders/drafts';
import { api, bindService } from './api';
import { orderApi } from './orderApi';

// Draft edits invalidate only 'DraftLines', so that they reload no list; the editor invalidates 'Order' when it closes.
// Steps and typed notes are frequent, so they patch the cached order and reload nothing.

type PatchAction = ReturnType<typeof orderApi.util.updateQueryData>;

function patchOrder(order: Order, updateLines = (lines: OrderWithLines['lines']) => lines): PatchAction {
  return orderApi.util.updateQueryData('getOrder', order.id, (cachedOrder) => {
    // Reading the original avoids an Immer proxy per line. The cache holds null until the draft is stored.
    const lines = (isDraft(cachedOrder) ? original(cachedOrder) : cachedOrder)?.lines ?? [];
    return { ...order, lines: updateLines(lines) };
  });
}

function patchSteppedLine({ order, productId, line }: StepResult): PatchAction {
  return patchOrder(order, (lines) => {
    const index = lines.findIndex((cachedLine) => cachedLine.productId === productId && !cachedLine.isFreeGoods);
    const nextLines = [...lines];
    nextLines.splice(index === -1 ? lines.length : index, 1, ...(line ? [line] : []));
    return nextLines;
  });
}

/** Returns an `onQueryStarted` that patches the cache once the mutation succeeds. Its caller reports a failure. */
function patchOnSuccess<Result>(createPatch: (result: Result) => PatchAction) {
  return async (
    _request: unknown,
    {
      dispatch,
      queryFulfilled,
    }: { dispatch(action: PatchAction): unknown; queryFulfilled: Promise<{ data: Result | null }> }
  ) => {
    const result = await queryFulfilled.then(
      ({ data }) => data,
      () => null
    );
    if (result) dispatch(createPatch(result));
  };
}

export const {
  useSaveDraftHeaderMutation,
  useSaveDraftTermsMutation,
  useSaveProductLineMutation,
  useStepProductQuantityMutation,
  useAddProductByCodeMutation,
  useRemoveOrderLineMutation,
  useUpdateDraftPricesMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    saveDraftHeader: build.mutation<{ order: Order; hasNewParties: boolean }, OrderHeader>({
      query: bindService(saveDraftHeader),
      onQueryStarted: patchOnSuccess(({ order }: { order: Order }) => patchOrder(order)),
      invalidatesTags: (result) => (result?.hasNewParties ? ['DraftLines'] : []),
    }),
    saveDraftTerms: build.mutation<null, SaveDraftTermsRequest>({
      query: bindService(saveDraftTerms),
      invalidatesTags: (_result, _error, { isDefault }) => (isDefault ? ['DraftLines', 'Customer'] : ['DraftLines']),
    }),
    saveProductLine: build.mutation<null, SaveLineRequest>({
      query: bindService(saveProductLine),
      invalidatesTags: ['DraftLines'],
    }),
    stepProductQuantity: build.mutation<StepResult, StepRequest>({
      query: bindService(stepProductQuantity),
      onQueryStarted: patchOnSuccess(patchSteppedLine),
    }),
    addProductByCode: build.mutation<StepResult | null, { header: OrderHeader; code: string }>({
      query: bindService(addProductByCode),
      onQueryStarted: patchOnSuccess(patchSteppedLine),
    }),
    removeOrderLine: build.mutation<null, { header: OrderHeader; lineId: string }>({
      query: bindService(removeOrderLine),
      invalidatesTags: ['DraftLines'],
    }),
    updateDraftPrices: build.mutation<null, { header: OrderHeader }>({
      query: bindService(updateDraftPrices),
      invalidatesTags: ['DraftLines'],
    }),
  }),
});
