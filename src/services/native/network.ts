import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../platform';

export const nativeNetwork: NetworkMonitor = {
  subscribe(listener) {
    let previousType: string | undefined;
    // NetInfo also reports changes of signal strength and of internet reachability.
    return NetInfo.addEventListener(({ type }) => {
      if (type !== previousType) {
        previousType = type;
        listener(type === 'wifi' || type === 'ethernet');
      }
    });
  },
};

// By default, NetInfo probes a third party's server to find out whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });
