import { selectSuppliers } from '@/database/supplierRepository';
import type { Supplier } from '@/domain/supplier';
import { deleteSupplier, saveSupplier, type SaveSupplierRequest } from '@/services/suppliers';
import { api, bindService } from './api';

export const { useListSuppliersQuery, useSaveSupplierMutation, useDeleteSupplierMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    listSuppliers: build.query<Supplier[], void>({
      query:
        () =>
        ({ database }) =>
          selectSuppliers(database),
      providesTags: ['Supplier', 'Product'],
    }),
    saveSupplier: build.mutation<null, SaveSupplierRequest>({
      query: bindService(saveSupplier),
      invalidatesTags: ['Supplier'],
    }),
    deleteSupplier: build.mutation<null, string>({
      query: bindService(deleteSupplier),
      invalidatesTags: ['Supplier', 'Product'],
    }),
  }),
});

/** Selects one supplier from the list. `data` is null when it does not exist. */
export function useSupplier(supplierId: string | undefined) {
  const { data, error, refetch } = useListSuppliersQuery();
  return { data: data && (data.find(({ id }) => id === supplierId) ?? null), error, refetch };
}
