import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { watchSlots } from './watchSlots';

let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen = () => {};
  onclose = () => {};

  constructor(readonly url: string, readonly protocols: string[]) {
    sockets.push(this);
  }

  close() {
    this.onclose();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

test('the token travels as a subprotocol and not in the URL', () => {
  watchSlots('https://api.example', 'token', () => {});

  expect(sockets).toMatchObject([
    {
      url: 'wss://api.example/devices/events',
      protocols: ['session', 'token'],
    },
  ]);
});

test('a reconnection counts as a change', () => {
  const onChange = jest.fn();
  watchSlots('https://api.example', 'token', onChange);

  sockets[0].close();
  jest.advanceTimersByTime(SECOND_MS);
  sockets[1].onopen();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('unsubscribing cancels a scheduled reconnection', () => {
  const unsubscribe = watchSlots('https://api.example', 'token', () => {});
  sockets[0].close();

  unsubscribe();
  jest.advanceTimersByTime(MINUTE_MS);

  expect(sockets).toHaveLength(1);
});

test('a socket that opens after unsubscribing is closed', () => {
  const unsubscribe = watchSlots('https://api.example', 'token', () => {});
  unsubscribe();
  const close = jest.spyOn(sockets[0], 'close');

  sockets[0].onopen();

  expect(close).toHaveBeenCalledTimes(1);
});
