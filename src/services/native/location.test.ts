import Geolocation from 'react-native-geolocation-service';
import { request } from 'react-native-permissions';
import { nativeLocation } from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  PositionError: { PERMISSION_DENIED: 1 },
}));

test('returns the coordinates of the position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 38.7, longitude: -9.1, altitude: 2 } }),
  );

  expect(await nativeLocation.requestLocation()).toEqual({
    status: 'located',
    latitude: 38.7,
    longitude: -9.1,
  });
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('reports a %s permission as %s', async (permissionStatus, status) => {
  request.mockResolvedValueOnce(permissionStatus);

  expect(await nativeLocation.requestLocation()).toEqual({ status });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('reports position error %i as %s', async (code, status) => {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({ code }),
  );

  expect(await nativeLocation.requestLocation()).toEqual({ status });
});
