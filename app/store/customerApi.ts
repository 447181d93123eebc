import { selectCustomer, selectCustomerPage, updateCustomerPin } from '@/database/customerRepository';
import type { Page } from '@/database/sql';
import type { Customer, CustomerListItem, CustomerPin } from '@/domain/customer';
import { saveCustomer } from '@/services/customers';
import { api, bindService, PAGING_OPTIONS } from './api';

export const {
  useListCustomersInfiniteQuery,
  useGetCustomerQuery,
  useSaveCustomerMutation,
  useSaveCustomerPinMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listCustomers: build.infiniteQuery<CustomerListItem[], string, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        ({ database }) =>
          selectCustomerPage(database, queryArg, pageParam),
      providesTags: ['Customer', 'Order', 'Event'],
    }),
    getCustomer: build.query<CustomerListItem | null, string>({
      query:
        (customerId) =>
        ({ database }) =>
          selectCustomer(database, customerId),
      providesTags: ['Customer', 'Order', 'Event'],
    }),
    saveCustomer: build.mutation<null, Customer>({
      query: bindService(saveCustomer),
      invalidatesTags: ['Customer'],
    }),
    saveCustomerPin: build.mutation<null, { customerId: string; pin: CustomerPin | null }>({
      query:
        ({ customerId, pin }) =>
        ({ database }) =>
          updateCustomerPin(database, customerId, pin),
      invalidatesTags: ['Customer'],
    }),
  }),
});
