import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { PreferenceProvider } from '@/components/PreferenceProvider';
import { Screen } from '@/components/Screen';
import { useAdapters } from '@/context/AdaptersContext';
import { FatalErrorScreen } from '@/screens/startup/FatalErrorScreen';
import type { AppStore } from '@/store';
import { openStore } from '@/store/openStore';
import { useSettings } from '@/store/settingsApi';

function StoredPreferenceProvider({ children }: { children: ReactNode }) {
  const { appearance, language } = useSettings();
  return (
    <PreferenceProvider appearance={appearance} language={language}>
      {children}
    </PreferenceProvider>
  );
}

/** Opens the database, and renders `children` once the store and the settings are ready. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const adapters = useAdapters();
  const [store, setStore] = useState<AppStore>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    if (!failure) openStore(adapters).then(setStore, (error) => setFailure({ error }));
  }, [adapters, failure]);

  if (!store) {
    return (
      <PreferenceProvider appearance="system" language="system">
        {failure ? (
          <FatalErrorScreen error={failure.error} onRetry={() => setFailure(undefined)} />
        ) : (
          <Screen>{null}</Screen>
        )}
      </PreferenceProvider>
    );
  }
  return (
    <Provider store={store}>
      <StoredPreferenceProvider>{children}</StoredPreferenceProvider>
    </Provider>
  );
}
