import { classifyHandshakeError } from './errors';
import { raceAddresses } from './raceAddresses';

const REPLIES = {
  'ws://lan:47810/': 'accepted',
  'ws://other:47810/': '{"t":"error","error":"unknownPairing"}',
};
let openUrls;

/** Opens and answers at the addresses in REPLIES, and does nothing at any other. */
class FakeWebSocket {
  static OPEN = 1;

  constructor(url) {
    this.url = url;
    openUrls.add(url);
    if (url in REPLIES) {
      setTimeout(() => {
        this.readyState = FakeWebSocket.OPEN;
        this.onopen();
      }, 10);
    }
  }

  send() {
    setTimeout(() => this.onmessage({ data: REPLIES[this.url] }), 10);
  }

  close() {
    openUrls.delete(this.url);
  }
}

function startRace(hosts, controller = new AbortController()) {
  const onSettled = jest.fn();
  raceAddresses(
    hosts.map(host => ({ host, port: 47810 })),
    controller.signal,
    socket => socket.exchangeFrames('hello'),
  )
    .then(({ socket }) => socket.address.host, classifyHandshakeError)
    .then(onSettled);
  return onSettled;
}

beforeEach(() => {
  jest.useFakeTimers();
  openUrls = new Set();
  global.WebSocket = FakeWebSocket;
});
afterEach(() => jest.useRealTimers());

test('connects within 2 seconds when only the last of three addresses answers', async () => {
  const onSettled = startRace(['vpn', 'vm', 'lan']);

  await jest.advanceTimersByTimeAsync(2000);

  expect(onSettled).toHaveBeenCalledWith('lan');
  expect([...openUrls]).toEqual(['ws://lan:47810/']);
});

test("another computer's refusal does not hide the address that answers", async () => {
  const onSettled = startRace(['other', 'lan']);

  await jest.advanceTimersByTimeAsync(100);

  expect(onSettled).toHaveBeenCalledWith('lan');
});

test('reports unreachable after 5 seconds without an answer', async () => {
  const onSettled = startRace(['vpn']);

  await jest.advanceTimersByTimeAsync(5000);

  expect(onSettled).toHaveBeenCalledWith('unreachable');
});

test('reports a refusal in preference to a timeout', async () => {
  const onSettled = startRace(['vpn', 'other']);

  await jest.advanceTimersByTimeAsync(5000);

  expect(onSettled).toHaveBeenCalledWith('unknownPairing');
});

test('aborting closes every socket', () => {
  const controller = new AbortController();
  startRace(['vpn', 'lan'], controller);

  controller.abort();

  expect(openUrls.size).toBe(0);
});
