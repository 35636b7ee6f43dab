import type { Discovery } from '../../src/services/platform';
import type { DiscoveredComputer } from '../../src/types/computer';
import type { FakeDevice } from '../fakes/device';
import { COMPUTER_URLS } from './settings';

const POLL_INTERVAL_MS = 500;

async function fetchAdvertisements(): Promise<DiscoveredComputer[]> {
  const results = await Promise.allSettled(
    COMPUTER_URLS.map(async url =>
      (await fetch(`${url}/api/advertisement`)).json(),
    ),
  );
  return results.flatMap(result =>
    result.status === 'fulfilled' ? [result.value] : [],
  );
}

/** A browser has no mDNS, so this polls the stand-in computers for their advertisements. */
export function createPollingDiscovery(device: FakeDevice): Discovery {
  return {
    startScan(listener) {
      let isScanning = true;
      async function pollComputers(): Promise<void> {
        const computers = await fetchAdvertisements();
        if (!isScanning) {
          return;
        }
        listener.onComputers(device.isLocalNetworkDenied ? [] : computers);
        if (device.isLocalNetworkDenied) {
          listener.onPermissionDenied();
        }
        setTimeout(pollComputers, POLL_INTERVAL_MS);
      }
      pollComputers();
      return () => {
        isScanning = false;
      };
    },
  };
}
