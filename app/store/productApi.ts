import type { ProductDetails, ProductImage, TechSheet } from '@/domain/product';
import { stageProductImage } from '@/services/productMedia/images';
import { shareTechSheet, type ShareTechSheetRequest, stageTechSheet } from '@/services/productMedia/techSheets';
import {
  deleteProduct,
  getProductDetails,
  restoreProduct,
  saveProduct,
  type SaveProductRequest,
} from '@/services/products';
import { api, bindService } from './api';

export const {
  useGetProductQuery,
  useSaveProductMutation,
  useDeleteProductMutation,
  useRestoreProductMutation,
  useStageProductImageMutation,
  useStageTechSheetMutation,
  useShareTechSheetMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getProduct: build.query<ProductDetails | null, string>({
      query: bindService(getProductDetails),
      providesTags: ['Product', 'Order', 'DraftLines'],
    }),
    saveProduct: build.mutation<string, SaveProductRequest>({
      query: bindService(saveProduct),
      invalidatesTags: ['Product'],
    }),
    deleteProduct: build.mutation<null, string>({ query: bindService(deleteProduct), invalidatesTags: ['Product'] }),
    restoreProduct: build.mutation<null, string>({ query: bindService(restoreProduct), invalidatesTags: ['Product'] }),
    stageProductImage: build.mutation<ProductImage, string>({ query: bindService(stageProductImage) }),
    stageTechSheet: build.mutation<TechSheet, string>({ query: bindService(stageTechSheet) }),
    shareTechSheet: build.mutation<null, ShareTechSheetRequest>({ query: bindService(shareTechSheet) }),
  }),
});
