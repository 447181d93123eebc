import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { Page } from '@/database/sql';
import { type SerializedAppError, serializeError } from '@/domain/errors';
import type { Dependencies } from '@/services/dependencies';

type Operation = (dependencies: Dependencies) => Promise<unknown>;

/** An endpoint's `query` returns an operation, which runs here with the store's dependencies. */
const runOperation: BaseQueryFn<Operation, unknown, SerializedAppError> = async (operation, { extra }) => {
  try {
    // RTK Query reserves undefined for "not loaded".
    return { data: (await operation(extra as Dependencies)) ?? null };
  } catch (error) {
    return { error: serializeError(error) };
  }
};

export const TAG_TYPES = [
  'Settings',
  'Supplier',
  'Product',
  'Customer',
  'Order',
  'DraftLines',
  'Event',
  'EventKind',
  'Round',
] as const;

export const api = createApi({ baseQuery: runOperation, tagTypes: TAG_TYPES, endpoints: () => ({}) });

/** Adapts a service to an endpoint's `query`. */
export function bindService<Request>(service: (dependencies: Dependencies, request: Request) => Promise<unknown>) {
  return (request: Request): Operation =>
    (dependencies) =>
      service(dependencies, request);
}

const FIRST_PAGE: Page = { limit: 40, offset: 0 };
const MAX_PAGE_SIZE = 640;

/**
 * The `infiniteQueryOptions` of every paged list. Pages double in size, because each one repeats the scan of its
 * offset and an invalidation reloads all of them.
 */
export const PAGING_OPTIONS = {
  initialPageParam: FIRST_PAGE,
  getNextPageParam: (lastRows: unknown[], _allRows: unknown, { limit, offset }: Page): Page | undefined =>
    lastRows.length < limit ? undefined : { limit: Math.min(2 * limit, MAX_PAGE_SIZE), offset: offset + limit },
};
