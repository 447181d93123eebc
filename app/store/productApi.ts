import { selectProduct } from '@/database/productRepository';
import type { Product } from '@/domain/product';
import { saveProduct, type SaveProductRequest } from '@/services/products';
import { api, bindService } from './api';

export const { useGetProductQuery, useSaveProductMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getProduct: build.query<Product | null, string>({
      query:
        (productId) =>
        ({ database }) =>
          selectProduct(database, productId),
      providesTags: ['Product'],
    }),
    saveProduct: build.mutation<string, SaveProductRequest>({
      query: bindService(saveProduct),
      invalidatesTags: ['Product'],
    }),
  }),
});
