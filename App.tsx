import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from './src/components/CrashFallback';
import { DialogHost } from './src/components/DialogHost';
import { ToastHost } from './src/components/ToastHost';
import { fontAssets } from './src/constants/fontAssets';
import { ServicesProvider } from './src/context/ServicesContext';
import { useChatSync } from './src/hooks/chatSync';
import { useDownloadSync } from './src/hooks/downloads';
import { useMe } from './src/hooks/me';
import { useSignedInEffect } from './src/hooks/session';
import { notificationRouter } from './src/navigation/notificationRouter';
import { RootNavigator } from './src/navigation/RootNavigator';
import { startPush } from './src/services/push/startPush';
import type { Services } from './src/services/services';
import { useSessionStore } from './src/stores/session';

void SplashScreen.preventAutoHideAsync();

function startRoutedPush(services: Services): () => void {
  return startPush(services, notificationRouter);
}

/** Keeps the user and their data current. */
function UserSync(): null {
  useMe();
  useChatSync();
  useDownloadSync();
  useSignedInEffect(startRoutedPush);
  return null;
}

function AppContent(): ReactElement {
  // An administrator works in the web portal, and has no data or notifications here.
  const hasData = useSessionStore(
    ({ status, user }) => status === 'signedIn' && user.role !== 'admin',
  );
  return (
    <>
      {hasData && <UserSync />}
      <RootNavigator />
      <DialogHost />
      <ToastHost />
    </>
  );
}

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useSessionStore((state) => state.status !== 'restoring');
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void services.session.restore();
    return services.connectivity.start();
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  function handleRenderError(error: unknown): void {
    services.adapters.crashReporter.recordError(error);
    // A malformed cached response would otherwise fail the same way after each restart.
    services.queryPersistence.clear().catch(services.reportError);
  }

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ErrorBoundary FallbackComponent={CrashFallback} onError={handleRenderError}>
            <ServicesProvider services={services}>
              <AppContent />
            </ServicesProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
