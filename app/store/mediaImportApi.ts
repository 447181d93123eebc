import type { MediaImportPlan, MediaImportResult } from '@/domain/mediaImport';
import {
  discardMediaImport,
  planMediaImport,
  type PlanMediaImportRequest,
} from '@/services/productMedia/planMediaImport';
import { runMediaImport, type RunMediaImportRequest } from '@/services/productMedia/runMediaImport';
import { api, bindService } from './api';

export const { usePlanMediaImportMutation, useRunMediaImportMutation, useDiscardMediaImportMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      planMediaImport: build.mutation<MediaImportPlan | null, PlanMediaImportRequest>({
        query: bindService(planMediaImport),
      }),
      runMediaImport: build.mutation<MediaImportResult, RunMediaImportRequest>({
        query: bindService(runMediaImport),
        invalidatesTags: ['Product'],
      }),
      discardMediaImport: build.mutation<null, string[]>({ query: bindService(discardMediaImport) }),
    }),
  });
