import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import { watchSession } from './src/api/session';
import CrashFallback from './src/components/app/CrashFallback';
import AppLock from './src/components/lock/AppLock';
import { configureRuntime, getDevice } from './src/config/runtime';
import RootNavigator from './src/navigation/RootNavigator';
import { watchConnectivity } from './src/store/connectivityStore';
import { useSessionStore } from './src/store/sessionStore';

const handleRenderError = error => {
  const { crashReporter, splash } = getDevice();
  crashReporter.report(error);
  splash.hide();
};

/** `runtime` is what differs between entry points: `device`, `backend` and `pushGateway`. */
const App = runtime => {
  // In a state initializer, so that it runs once and before any child renders.
  useState(() => configureRuntime(runtime));
  useEffect(watchConnectivity, []);
  useEffect(watchSession, []);
  const isRestored = useSessionStore(state => state.isRestored);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary FallbackComponent={CrashFallback} onError={handleRenderError}>
          <QueryClientProvider client={queryClient}>
            {isRestored && (
              <AppLock>
                <RootNavigator />
              </AppLock>
            )}
          </QueryClientProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
