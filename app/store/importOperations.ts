import { useMemo } from 'react';
import type { Dependencies } from '@/services/dependencies';
import { archiveMissingProducts, importCatalog, previewCatalogImport } from '@/services/import/catalogImport';
import { importCustomers, previewCustomerImport } from '@/services/import/customerImport';
import { api, type TAG_TYPES } from './api';
import { useAppDispatch } from '.';

/** These run as thunks: an endpoint would copy its argument and result, up to 200,000 rows, into the store. */
export function useImportOperations() {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    function bindOperation<Args extends unknown[], Result>(
      service: (dependencies: Dependencies, ...args: Args) => Promise<Result>,
      invalidatedTags?: (typeof TAG_TYPES)[number][]
    ) {
      return async (...args: Args): Promise<Result> => {
        const result = await dispatch((_dispatch, _getState, dependencies) => service(dependencies, ...args));
        if (invalidatedTags) dispatch(api.util.invalidateTags(invalidatedTags));
        return result;
      };
    }

    return {
      previewCatalogImport: bindOperation(previewCatalogImport),
      importCatalog: bindOperation(importCatalog, ['Product', 'Settings']),
      archiveMissingProducts: bindOperation(archiveMissingProducts, ['Product']),
      previewCustomerImport: bindOperation(previewCustomerImport),
      importCustomers: bindOperation(importCustomers, ['Customer']),
    };
  }, [dispatch]);
}
