import type { PlatformAdapters } from '@/platform';
import { startServices } from '@/services/startup';
import { settingsApi } from './settingsApi';
import { type AppStore, createStore } from './index';

export async function openStore(adapters: PlatformAdapters): Promise<AppStore> {
  const store = createStore(await startServices(adapters));
  // This subscription is never released, which keeps the settings cached.
  await store.dispatch(settingsApi.endpoints.getSettings.initiate()).unwrap();
  return store;
}
