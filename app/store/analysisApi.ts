import { hasCustomers, selectAnalysisCategories, selectAnalysisMatches } from '@/database/analysisRepository';
import { type OrderedProductFilter, selectOrderedProductPage } from '@/database/catalogRepository';
import type { Page } from '@/database/sql';
import type { Analysis, AnalysisMatch, AnalysisType } from '@/domain/analysis';
import type { ProductListItem } from '@/domain/product';
import { api, PAGING_OPTIONS } from './api';

export const {
  useRunAnalysisQuery,
  useHasCustomersQuery,
  useListAnalysisCategoriesQuery,
  useListOrderedProductsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    runAnalysis: build.query<{ type: AnalysisType; matches: AnalysisMatch[] }, Analysis>({
      query:
        (analysis) =>
        async ({ database }) => ({ type: analysis.type, matches: await selectAnalysisMatches(database, analysis) }),
      structuralSharing: false,
      providesTags: ['Customer', 'Order', 'Event', 'Product'],
    }),
    hasCustomers: build.query<boolean, void>({
      query:
        () =>
        ({ database }) =>
          hasCustomers(database),
      providesTags: ['Customer'],
    }),
    listAnalysisCategories: build.query<{ id: string }[], string | undefined>({
      query:
        (supplierId) =>
        ({ database }) =>
          selectAnalysisCategories(database, supplierId),
      providesTags: ['Product'],
    }),
    listOrderedProducts: build.infiniteQuery<ProductListItem[], OrderedProductFilter, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        ({ database }) =>
          selectOrderedProductPage(database, queryArg, pageParam),
      providesTags: ['Product', 'Order'],
    }),
  }),
});
