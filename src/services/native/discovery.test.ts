import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs unmocked. It reads its native module when it is loaded.
NativeModules.RNZeroconf = { scan: jest.fn(), stop: jest.fn() };
const { nativeDiscovery } = require('./discovery');

const SERVICE = {
  name: 'Studio Mac (2)',
  port: 47810,
  addresses: ['fe80::1%en0', '192.0.2.1'],
  txt: { id: 'computer-1', name: 'Studio Mac', os: 'macOS 26.1', version: '1' },
};
const listener = { onComputers: jest.fn(), onPermissionDenied: jest.fn() };
let stopScan;

beforeEach(() => {
  jest.clearAllMocks();
  stopScan = nativeDiscovery.startScan(listener);
});
afterEach(() => stopScan());

test('reports a resolved companion', () => {
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);

  expect(listener.onComputers).toHaveBeenLastCalledWith([
    {
      id: 'computer-1',
      name: 'Studio Mac',
      osVersion: 'macOS 26.1',
      version: 1,
      hosts: ['192.0.2.1'],
      port: 47810,
    },
  ]);
});

test('does not report a service that is found but never resolved', () => {
  DeviceEventEmitter.emit('RNZeroconfFound', { name: SERVICE.name });

  expect(listener.onComputers).not.toHaveBeenCalled();
});

test.each([
  ['no computer id', { txt: {} }],
  ['only a link-local address', { addresses: ['fe80::1%en0'] }],
])('leaves out a service with %s', (_, overrides) => {
  DeviceEventEmitter.emit('RNZeroconfResolved', { ...SERVICE, ...overrides });

  expect(listener.onComputers).toHaveBeenLastCalledWith([]);
});

test('removes a computer that leaves the network', () => {
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);

  DeviceEventEmitter.emit('RNZeroconfRemove', { name: SERVICE.name });

  expect(listener.onComputers).toHaveBeenLastCalledWith([]);
});

test.each([
  [-65570, 1],
  ['TIMEOUT', 0],
])('error %s reports a denied permission %i times', (code, expectedCount) => {
  DeviceEventEmitter.emit('RNZeroconfError', { code, message: 'failed' });

  expect(listener.onPermissionDenied).toHaveBeenCalledTimes(expectedCount);
});

test('reports nothing after the scan stops', () => {
  stopScan();

  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);

  expect(listener.onComputers).not.toHaveBeenCalled();
});
