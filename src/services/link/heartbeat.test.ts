import { startHeartbeat } from './heartbeat';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pings every second', () => {
  const sendPing = jest.fn();
  startHeartbeat(sendPing, jest.fn());

  jest.advanceTimersByTime(2500);

  expect(sendPing).toHaveBeenCalledTimes(2);
});

test('times out 3 seconds after the last message', () => {
  const onTimeout = jest.fn();
  const heartbeat = startHeartbeat(jest.fn(), onTimeout);
  jest.advanceTimersByTime(2000);
  heartbeat.recordMessage();

  jest.advanceTimersByTime(2999);
  expect(onTimeout).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('leaves no timer after it stops', () => {
  startHeartbeat(jest.fn(), jest.fn()).stop();

  expect(jest.getTimerCount()).toBe(0);
});
