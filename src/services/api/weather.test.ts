import {
  API_BASE_URL,
  buildFailureReply,
  ScriptedServer,
  type ScriptedReply,
} from '../../../test/fakes/ScriptedServer';
import { fetchWeather } from './weather';

test('a position is rounded before it leaves the device', async () => {
  const server = new ScriptedServer();

  await fetchWeather(API_BASE_URL, { lat: 38.72345, lon: -9.13876 }).catch(
    () => {},
  );

  expect(server.requests[0].query).toEqual({ lat: 38.72, lon: -9.14 });
});

test.each<[string, ScriptedReply, string]>([
  [
    "the server's refusal",
    buildFailureReply(404, 'cityNotFound'),
    'cityNotFound',
  ],
  ['a network failure', 'networkError', 'unreachable'],
  [
    "a proxy's error page",
    { status: 502, data: '<h1>Bad gateway</h1>' },
    'unreachable',
  ],
  [
    "a captive portal's page",
    { status: 200, data: '<h1>Hotel</h1>' },
    'unreachable',
  ],
])('%s rejects with its error code', async (_, reply, expectedCode) => {
  new ScriptedServer().setReply(reply);

  await expect(
    fetchWeather(API_BASE_URL, { city: 'Lisbon' }),
  ).rejects.toMatchObject({ code: expectedCode });
});

test('a build without a server sends no request', async () => {
  const server = new ScriptedServer();

  await expect(fetchWeather(null, { city: 'Lisbon' })).rejects.toMatchObject({
    code: 'notConfigured',
  });
  expect(server.requests).toEqual([]);
});
