import { bytesToHex } from '@noble/hashes/utils.js';
import { AppState } from 'react-native';
import { openTestStore } from '../../../test/testStore';
import { RefusalError } from '../../services/link/errors';
import { openSession } from '../../services/link/session';
import { deletePairToken, loadPairToken } from '../../services/pairTokens';
import {
  selectActiveComputer,
  selectIsPairedWith,
} from '../computers/selectors';
import { forgetComputer, storePairing } from '../computers/thunks';
import { selectIsConnected, selectStateValue } from './selectors';
import { connectToActiveComputer } from './thunks';

jest.mock('../../services/link/session');

const CREDENTIALS = {
  computerId: 'computer-1',
  pairingId: 'pairing-1',
  pairToken: new Uint8Array(32).fill(0xab),
};
const ADDRESS = { host: 'studio.test', port: 47810 };

/** Makes sessions succeed at `host` only. Returns a function that ends the current session. */
function acceptSessionsAt(host) {
  let endSession;
  openSession.mockImplementation(async ({ addresses }) => {
    const address = addresses.find(candidate => candidate.host === host);
    if (!address) {
      throw new Error('unreachable');
    }
    return {
      address,
      sendMessage() {},
      closed: new Promise(resolve => (endSession = resolve)),
    };
  });
  return () => endSession();
}

async function openPairedStore() {
  const startScan = jest.fn(() => () => {});
  const app = await openTestStore({ discovery: { startScan } });
  jest.useFakeTimers();
  await app.store.dispatch(storePairing(CREDENTIALS, 'Studio Mac', ADDRESS));
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...app,
    announceComputers: computers =>
      startScan.mock.lastCall[0].onComputers(computers),
  };
}

async function changeAppState(appState) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener(appState),
  );
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.clearAllMocks();
  acceptSessionsAt(null);
});
afterEach(() => jest.useRealTimers());

test('retries after 1, 2, 4, 8, 16, 30 and 30 seconds', async () => {
  await openPairedStore();
  const actualDelays = [];
  let previousAttemptAt = Date.now();
  openSession.mockImplementation(async () => {
    actualDelays.push((Date.now() - previousAttemptAt) / 1000);
    previousAttemptAt = Date.now();
    throw new Error('unreachable');
  });

  await jest.advanceTimersByTimeAsync(91_000);

  expect(actualDelays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('connects at once when the app returns to the foreground during a long backoff', async () => {
  const { store } = await openPairedStore();
  await jest.advanceTimersByTimeAsync(62_000);
  acceptSessionsAt(ADDRESS.host);

  await changeAppState('background');
  await changeAppState('active');

  expect(selectIsConnected(store.getState())).toBe(true);
});

test('connects at once when Wi-Fi returns during a long backoff', async () => {
  const { store, device } = await openPairedStore();
  device.network.setIsOnWifi(false);
  await jest.advanceTimersByTimeAsync(62_000);
  acceptSessionsAt(ADDRESS.host);

  device.network.setIsOnWifi(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsConnected(store.getState())).toBe(true);
});

test('stays connected when a hotspot is reported as cellular', async () => {
  acceptSessionsAt(ADDRESS.host);
  const { store, device } = await openPairedStore();

  device.network.setIsOnWifi(false);

  expect(selectIsConnected(store.getState())).toBe(true);
});

test('follows its computer, by id, to a new address', async () => {
  acceptSessionsAt('moved.test');
  const { store, announceComputers } = await openPairedStore();

  announceComputers([
    { id: 'computer-2', hosts: [ADDRESS.host], port: 47810 },
    { id: 'computer-1', hosts: ['moved.test'], port: 47810 },
  ]);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectActiveComputer(store.getState()).host).toBe('moved.test');
});

test('closes the link in the background', async () => {
  acceptSessionsAt(ADDRESS.host);
  await openPairedStore();

  await changeAppState('background');

  expect(openSession.mock.lastCall[0].signal.aborted).toBe(true);
});

test('keeps the screen awake only while connected', async () => {
  const endSession = acceptSessionsAt(ADDRESS.host);
  const { device } = await openPairedStore();
  expect(device.isKeptAwake).toBe(true);

  endSession();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.isKeptAwake).toBe(false);
});

test('reported values become unknown when the link ends', async () => {
  const endSession = acceptSessionsAt(ADDRESS.host);
  const { store, computer } = await openPairedStore();
  computer.sendMessage({ t: 'state', values: { 'zoom.muted': true } });

  endSession();
  await jest.advanceTimersByTimeAsync(0);

  expect(selectStateValue(store.getState(), 'zoom.muted')).toBeUndefined();
});

test('an unauthenticated refusal does not delete the pair token', async () => {
  openSession.mockRejectedValue(new RefusalError('unknownPairing'));

  const { services } = await openPairedStore();

  expect(await loadPairToken(services.secrets, 'pairing-1')).toEqual(
    CREDENTIALS.pairToken,
  );
});

test('a computer whose pair token is missing can be paired again', async () => {
  const { store, services } = await openPairedStore();
  await deletePairToken(services.secrets, 'pairing-1');

  await store.dispatch(connectToActiveComputer());

  expect(selectIsPairedWith(store.getState(), 'computer-1')).toBe(false);
});

test('the pair token is not in the store', async () => {
  const { store } = await openPairedStore();

  const stateJson = JSON.stringify(store.getState());
  expect(stateJson).not.toContain('pairToken');
  expect(stateJson).not.toContain(bytesToHex(CREDENTIALS.pairToken));
});

test('forgetting a computer deletes its pair token', async () => {
  const { store, services } = await openPairedStore();

  await store.dispatch(forgetComputer(selectActiveComputer(store.getState())));

  expect(await loadPairToken(services.secrets, 'pairing-1')).toBeNull();
});
