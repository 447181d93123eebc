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

const PAGE_SIZE = 40;

const FIRST_PAGE: Page = { limit: PAGE_SIZE, offset: 0 };

/** The `infiniteQueryOptions` of every paged list. */
export const PAGING_OPTIONS = {
  initialPageParam: FIRST_PAGE,
  getNextPageParam: (lastRows: unknown[], _allRows: unknown, { limit, offset }: Page): Page | undefined =>
    lastRows.length < limit ? undefined : { limit, offset: offset + limit },
};
