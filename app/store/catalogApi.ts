import { type CatalogFilter, selectCatalogPage, selectCategories } from '@/database/catalogRepository';
import type { Page } from '@/database/sql';
import type { ProductListItem } from '@/domain/product';
import { api, PAGING_OPTIONS } from './api';

export const { useListCatalogInfiniteQuery, useListCategoriesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listCatalog: build.infiniteQuery<ProductListItem[], CatalogFilter, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        ({ database }) =>
          selectCatalogPage(database, queryArg, pageParam),
      providesTags: (_pages, _error, { buyerId }) => (buyerId ? ['Product', 'Order'] : ['Product']),
    }),
    listCategories: build.query<string[], string>({
      query:
        (supplierId) =>
        ({ database }) =>
          selectCategories(database, supplierId),
      providesTags: ['Product'],
    }),
  }),
});
