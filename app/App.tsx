import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LAYOUT } from '@/config/layout';
import { AdaptersContext } from '@/context/AdaptersContext';
import { i18n } from '@/lang';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformAdapters } from '@/platform';
import { FatalErrorScreen } from '@/screens/startup/FatalErrorScreen';
import { StoreProvider } from '@/screens/startup/StoreProvider';

export function App({ adapters }: { adapters: PlatformAdapters }) {
  return (
    <GestureHandlerRootView style={LAYOUT.fill}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <AdaptersContext value={adapters}>
            <StoreProvider>
              <ErrorBoundary
                fallbackRender={({ error, resetErrorBoundary }) => (
                  <FatalErrorScreen error={error} onRetry={resetErrorBoundary} />
                )}
              >
                <RootNavigator />
              </ErrorBoundary>
            </StoreProvider>
          </AdaptersContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
