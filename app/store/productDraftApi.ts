import {
  deleteProductDraft,
  type ProductDraft,
  type ProductFormKey,
  type ProductFormTexts,
  saveProductDraft,
  takeProductDraft,
} from '@/services/productDraft';
import { api, bindService } from './api';

export const { useSaveProductDraftMutation, useDeleteProductDraftMutation, useTakeProductDraftMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      saveProductDraft: build.mutation<null, ProductDraft>({ query: bindService(saveProductDraft) }),
      deleteProductDraft: build.mutation<null, void>({ query: bindService(deleteProductDraft) }),
      takeProductDraft: build.mutation<ProductFormTexts | null, ProductFormKey>({
        query: bindService(takeProductDraft),
      }),
    }),
  });
