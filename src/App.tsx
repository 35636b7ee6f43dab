import { useEffect, useMemo, useState } from 'react';
import AppProviders from './AppProviders';
import PluginPermissionSheet from './components/plugins/PluginPermissionSheet';
import UnreadableDataSheet from './components/UnreadableDataSheet';
import RootNavigator from './navigation/RootNavigator';
import StartupFailureScreen from './screens/StartupFailure/StartupFailureScreen';
import { createRuntime } from './services/runtime';
import type { Services } from './services/services';
import { openStore } from './store/openStore';
import type { AppStore } from './store/types';

interface AppProps {
  services: Services;
}

/** Renders nothing until the store has loaded, so the native launch background stays visible. */
const App = ({ services }: AppProps) => {
  const runtime = useMemo(() => createRuntime(services), [services]);
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    const opening = openStore(runtime).catch((error: unknown) => {
      console.error('openStore failed', error);
      setHasFailed(true);
    });
    opening.then(opened => opened && setStore(opened.store));
    return () => {
      opening.then(opened => opened?.stopListeners());
    };
  }, [runtime, hasFailed]);

  if (hasFailed) {
    return <StartupFailureScreen onRetry={() => setHasFailed(false)} />;
  }
  return (
    store && (
      <AppProviders runtime={runtime} store={store}>
        <RootNavigator />
        <PluginPermissionSheet />
        <UnreadableDataSheet />
      </AppProviders>
    )
  );
};

export default App;
