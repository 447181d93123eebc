import { selectCustomerTradeTerms, selectTradeTerms } from '@/database/tradeTermsRepository';
import type { SupplierTradeTerms, TradeTerms, TradingParties } from '@/domain/tradeTerms';
import { saveTradeTerms } from '@/services/orders/tradeTerms';
import { api, bindService } from './api';

export const { useListTradeTermsQuery, useGetTradeTermsQuery, useSaveTradeTermsMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    listTradeTerms: build.query<SupplierTradeTerms[], string>({
      query:
        (customerId) =>
        ({ database }) =>
          selectCustomerTradeTerms(database, customerId),
      providesTags: ['Customer', 'Supplier'],
    }),
    getTradeTerms: build.query<TradeTerms, TradingParties>({
      query:
        (parties) =>
        ({ database }) =>
          selectTradeTerms(database, parties),
      providesTags: ['Customer'],
    }),
    saveTradeTerms: build.mutation<null, TradingParties & TradeTerms>({
      query: bindService(saveTradeTerms),
      invalidatesTags: ['Customer'],
    }),
  }),
});
