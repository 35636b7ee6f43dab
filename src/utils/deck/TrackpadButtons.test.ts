import { TAP_DRAG_WINDOW_MS, TrackpadButtons } from './TrackpadButtons';

jest.useFakeTimers();

function createTrackpad() {
  const events: string[] = [];
  const buttons = new TrackpadButtons((button, phase) =>
    events.push(`${button} ${phase ?? 'click'}`),
  );
  const performTouch = (handleContact: () => void) => {
    buttons.handleTouch();
    handleContact();
    buttons.handleRelease();
  };
  return {
    performTap: (fingerCount = 1) =>
      performTouch(() => buttons.handleTap(fingerCount)),
    performMove: () => performTouch(() => buttons.handleMove()),
    collectEvents() {
      jest.runAllTimers();
      return events;
    },
  };
}

test.each([
  [1, 'left click'],
  [2, 'right click'],
])('a tap with %d fingers is a %s', (fingerCount, expectedEvent) => {
  const { performTap, collectEvents } = createTrackpad();
  performTap(fingerCount);
  expect(collectEvents()).toEqual([expectedEvent]);
});

test('two taps are two clicks', () => {
  const { performTap, collectEvents } = createTrackpad();
  performTap();
  performTap();
  expect(collectEvents()).toEqual(['left click', 'left click']);
});

test('a move right after a tap drags, without a click', () => {
  const { performTap, performMove, collectEvents } = createTrackpad();
  performTap();
  performMove();
  expect(collectEvents()).toEqual(['left down', 'left up']);
});

test('a move long after a tap does not drag', () => {
  const { performTap, performMove, collectEvents } = createTrackpad();
  performTap();
  jest.advanceTimersByTime(TAP_DRAG_WINDOW_MS);
  performMove();
  expect(collectEvents()).toEqual(['left click']);
});
