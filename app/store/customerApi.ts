import {
  type NearestCustomerFilter,
  selectCustomerDetail,
  selectCustomerPage,
  selectNearestCustomerPage,
  updateCustomerPin,
} from '@/database/customerRepository';
import type { Page } from '@/database/sql';
import type { Customer, CustomerDetail, CustomerListItem, CustomerPin } from '@/domain/customer';
import type { GeocoderAddress, GeocoderMatch } from '@/platform/location';
import { deleteCustomer, saveCustomer } from '@/services/customers';
import { api, bindService, PAGING_OPTIONS } from './api';

export const {
  useListCustomersInfiniteQuery,
  useListNearestCustomersInfiniteQuery,
  useGetCustomerQuery,
  useFindTownQuery,
  useDeleteCustomerMutation,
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
    listNearestCustomers: build.infiniteQuery<CustomerListItem[], NearestCustomerFilter, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        ({ database }) =>
          selectNearestCustomerPage(database, queryArg, pageParam),
      providesTags: ['Customer', 'Order', 'Event'],
    }),
    getCustomer: build.query<CustomerDetail | null, string>({
      query:
        (customerId) =>
        ({ database }) =>
          selectCustomerDetail(database, customerId),
      providesTags: ['Customer', 'Order', 'Event', 'Round'],
    }),
    findTown: build.query<GeocoderMatch | null, GeocoderAddress>({
      query:
        (address) =>
        ({ geocoder }) =>
          geocoder.lookup(address),
      keepUnusedDataFor: 0,
    }),
    deleteCustomer: build.mutation<null, string>({
      query: bindService(deleteCustomer),
      invalidatesTags: ['Customer', 'Event', 'Round'],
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
