import { ThemeProvider } from '@react-navigation/native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashBoundary } from './src/components/feedback/CrashBoundary';
import { FatalErrorView } from './src/components/feedback/FatalErrorView';
import { useAppStartup } from './src/hooks/use-app-startup';
import { AdaptersContext, AuthServiceContext } from './src/hooks/use-services';
import { createI18n, getDeviceLanguage } from './src/i18n/create-i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformAdapters } from './src/platform/adapters';
import { DARK_THEME } from './src/themes/theme';

interface AppProps {
  adapters: PlatformAdapters;
}

export function App({ adapters }: AppProps) {
  const [i18n] = useState(() =>
    createI18n(getDeviceLanguage(adapters.deviceInfo)),
  );
  const { runtime, failureCause, retryStartup } = useAppStartup(adapters);

  const content = runtime && (
    <CrashBoundary
      onError={error =>
        runtime.diagnosticsReporter.reportCrash(error, 'error_boundary')
      }
    >
      <AdaptersContext value={adapters}>
        <AuthServiceContext value={runtime.authService}>
          <StoreProvider store={runtime.store}>
            <RootNavigator />
          </StoreProvider>
        </AuthServiceContext>
      </AdaptersContext>
    </CrashBoundary>
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider value={DARK_THEME}>
            {failureCause ? (
              <FatalErrorView cause={failureCause} onRetry={retryStartup} />
            ) : (
              content
            )}
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
