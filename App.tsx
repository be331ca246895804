import { type ReactElement, useLayoutEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { OverlayProviders } from './src/components/common/OverlayProviders';
import { ServicesContext, useServices } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useStartup } from './src/hooks/common/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { FaultScreen } from './src/screens/FaultScreen';
import type { Services } from './src/services/services';
import { useAppSelector } from './src/state/hooks';

function RenderingFault({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <FaultScreen fault="rendering" detail={String(error)} onRetry={() => resetErrorBoundary()} />;
}

function ThemedApp(): ReactElement {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const { nativeTheme } = useServices();
  useLayoutEffect(() => nativeTheme.setAppearance(appearance), [nativeTheme, appearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary FallbackComponent={RenderingFault}>
        <OverlayProviders>
          <RootNavigator />
        </OverlayProviders>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const startup = useStartup(services);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {startup.status === 'ready' && (
            <StoreProvider store={startup.store}>
              <ThemedApp />
            </StoreProvider>
          )}
          {startup.status === 'failed' && (
            <ThemeProvider appearance="system">
              <FaultScreen fault={startup.fault} detail={startup.detail} onRetry={startup.retry} />
            </ThemeProvider>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
