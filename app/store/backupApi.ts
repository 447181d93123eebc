import { hasOrderSignedIn } from '@/database/backupRepository';
import type { InstantRange } from '@/domain/backup';
import type { ProgressOptions } from '@/platform/storage';
import { exportBackup, type ExportedBackup, markBackupSaved, saveBackup } from '@/services/backup/exportBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { stageBackup, type StagedBackup } from '@/services/backup/stageBackup';
import { getStorageUsage, type StorageUsage } from '@/services/storageUsage';
import { api, bindService, TAG_TYPES } from './api';

export const {
  useHasOrderSignedInQuery,
  useGetStorageUsageQuery,
  useExportBackupMutation,
  useSaveBackupMutation,
  useMarkBackupSavedMutation,
  useStageBackupMutation,
  useRestoreBackupMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    hasOrderSignedIn: build.query<boolean, InstantRange>({
      query: bindService(({ database }, range) => hasOrderSignedIn(database, range)),
      // The range ends in the past, so signing an order cannot change the result. A restore invalidates every tag.
      providesTags: ['Settings'],
    }),
    getStorageUsage: build.query<StorageUsage, void>({ query: () => getStorageUsage, providesTags: ['Settings'] }),
    exportBackup: build.mutation<ExportedBackup, ProgressOptions>({ query: bindService(exportBackup) }),
    saveBackup: build.mutation<boolean, ExportedBackup>({
      query: bindService(saveBackup),
      invalidatesTags: ['Settings'],
    }),
    markBackupSaved: build.mutation<null, ExportedBackup>({
      query: bindService(markBackupSaved),
      invalidatesTags: ['Settings'],
    }),
    stageBackup: build.mutation<StagedBackup, ProgressOptions & { zipPath: string }>({
      query: bindService(stageBackup),
    }),
    restoreBackup: build.mutation<null, ProgressOptions & { backup: StagedBackup }>({
      query: bindService(restoreBackup),
      invalidatesTags: TAG_TYPES,
    }),
  }),
});
