import { upsertSettings } from '@/database/settingsRepository';
import type { Settings } from '@/domain/settings';
import { getSettings } from '@/services/settings';
import { api } from './api';

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query<Settings, void>({
      query: () => (dependencies) => getSettings(dependencies),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation<null, Partial<Settings>>({
      query:
        (changes) =>
        ({ database }) =>
          upsertSettings(database, changes),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useUpdateSettingsMutation } = settingsApi;

/** The settings are loaded, and stay subscribed, from before the first screen renders. */
export function useSettings(): Settings {
  const { settings } = settingsApi.endpoints.getSettings.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ settings: data }),
  });
  if (!settings) throw new Error('useSettings was called before getSettings was fulfilled');
  return settings;
}
