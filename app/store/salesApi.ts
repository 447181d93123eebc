import { type RankingFilter, selectTopCustomers, selectTopProducts } from '@/database/salesRepository';
import type { RankedSale, SalesFilter, SalesSummary } from '@/domain/sales';
import { exportSales, getSalesSummaries } from '@/services/sales';
import { api, bindService } from './api';

export const { useGetSalesSummariesQuery, useListTopCustomersQuery, useListTopProductsQuery, useExportSalesMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getSalesSummaries: build.query<SalesSummary[], SalesFilter>({
        query: bindService(getSalesSummaries),
        providesTags: ['Order', 'Supplier'],
      }),
      listTopCustomers: build.query<RankedSale[], RankingFilter>({
        query:
          (filter) =>
          ({ database }) =>
            selectTopCustomers(database, filter),
        providesTags: ['Order', 'Customer'],
      }),
      listTopProducts: build.query<RankedSale[], RankingFilter>({
        query:
          (filter) =>
          ({ database }) =>
            selectTopProducts(database, filter),
        providesTags: ['Order', 'Product'],
      }),
      exportSales: build.mutation<null, SalesFilter>({ query: bindService(exportSales) }),
    }),
  });
