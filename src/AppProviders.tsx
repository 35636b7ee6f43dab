import { useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import ThemeProvider from './components/ThemeProvider';
import { RuntimeContext } from './hooks/useRuntime';
import { i18n } from './i18n';
import NavigationFrame from './navigation/NavigationFrame';
import type { Runtime } from './services/runtime';
import { selectActiveTheme } from './store/themes/selectors';
import type { AppStore } from './store/types';

interface AppProvidersProps {
  runtime: Runtime;
  store: AppStore;
  children: ReactNode;
}

const AppProviders = ({ runtime, store, children }: AppProvidersProps) => {
  const theme = useSyncExternalStore(store.subscribe, () =>
    selectActiveTheme(store.getState()),
  );

  // Returning false observes every touch without claiming it.
  const handleTouchCapture = () => {
    runtime.activity.recordInteraction();
    return false;
  };

  return (
    <GestureHandlerRootView
      onStartShouldSetResponderCapture={handleTouchCapture}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <StoreProvider store={store}>
            <ThemeProvider theme={theme}>
              <I18nextProvider i18n={i18n}>
                <NavigationFrame>{children}</NavigationFrame>
              </I18nextProvider>
            </ThemeProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default AppProviders;
