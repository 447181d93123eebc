import { hasSupplierOrders } from '@/database/supplierRepository';
import { api } from './api';

export const { useLazyHasSupplierOrdersQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    hasSupplierOrders: build.query<boolean, string>({
      query:
        (supplierId) =>
        ({ database }) =>
          hasSupplierOrders(database, supplierId),
    }),
  }),
});
