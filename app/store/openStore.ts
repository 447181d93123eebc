import type { PlatformAdapters } from '@/platform';
import { createDependencies } from '@/services/dependencies';
import { settingsApi } from './settingsApi';
import { type AppStore, createStore } from './index';

export async function openStore(adapters: PlatformAdapters): Promise<AppStore> {
  const dependencies = await createDependencies(adapters);
  const store = createStore(dependencies);
  try {
    // This subscription is never released, which keeps the settings cached.
    await store.dispatch(settingsApi.endpoints.getSettings.initiate()).unwrap();
    return store;
  } catch (error) {
    await dependencies.database.close();
    throw error;
  }
}
