import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from './components/Overlays/GestureRoot';
import { StatusStrip } from './components/Feedback/StatusStrip';
import { Toasts } from './components/Feedback/Toasts';
import { PhaseSwitch } from './components/Navigation/PhaseSwitch';
import { Appearance } from './contexts/Appearance';
import { ServicesContext } from './contexts/ServicesContext';
import { StoreContext } from './contexts/StoreContext';
import { ProblemScreen } from './screens/ProblemScreen';
import type { Services } from './services/Services';
import type { AppStore } from './store/createAppStore';

interface Props {
  services: Services;
  store: AppStore;
  /** Starts the app afresh after its store was closed. */
  onReopen?(): void;
}

export function App({ services, store, onReopen }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <GestureRoot>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <Appearance>
              <StatusStrip>
                <ErrorBoundary
                  onError={error => services.crashReporter.report(error)}
                  fallbackRender={({ resetErrorBoundary }) => (
                    <ProblemScreen problem="crashed" onAction={resetErrorBoundary} />
                  )}
                >
                  <PhaseSwitch onReopen={onReopen} />
                </ErrorBoundary>
                <Toasts />
              </StatusStrip>
            </Appearance>
          </SafeAreaProvider>
        </GestureRoot>
      </StoreContext>
    </ServicesContext>
  );
}
