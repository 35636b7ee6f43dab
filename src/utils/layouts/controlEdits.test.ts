import { buildControl } from '../../../test/builders';
import type { Action } from '../../types/action';
import { applyAction } from './controlEdits';

const SCROLL: Action = { kind: 'scroll', payload: { axis: 'vertical' } };
const VOLUME: Action = { kind: 'volume', payload: { command: 'level' } };
const SCROLL_SUGGESTION = { label: 'Scroll', icon: 'mouse' };
const VOLUME_SUGGESTION = {
  label: 'Volume',
  icon: 'volume-2',
  range: { min: 0, max: 100, step: 1 },
};
const VOLUME_KNOB = buildControl({
  type: 'knob',
  label: 'Volume',
  icon: 'volume-2',
  action: VOLUME,
  min: 0,
  max: 60,
  step: 5,
  resetValue: 30,
});

test('a new control takes the suggested label, icon and range', () => {
  const control = buildControl({ type: 'knob', label: '', action: undefined });
  expect(applyAction(control, VOLUME, VOLUME_SUGGESTION)).toMatchObject({
    label: 'Volume',
    icon: 'volume-2',
    min: 0,
    max: 100,
  });
});

test('a suggested label and icon follow the action', () => {
  expect(
    applyAction(VOLUME_KNOB, SCROLL, SCROLL_SUGGESTION, VOLUME_SUGGESTION),
  ).toMatchObject(SCROLL_SUGGESTION);
});

test('a label and icon that the user chose are kept', () => {
  const custom = { label: 'Speakers', icon: 'speaker' };
  expect(
    applyAction(
      { ...VOLUME_KNOB, ...custom },
      SCROLL,
      SCROLL_SUGGESTION,
      VOLUME_SUGGESTION,
    ),
  ).toMatchObject(custom);
});

test('an action that takes only deltas removes the range', () => {
  const { min, max, step, resetValue } = applyAction(
    VOLUME_KNOB,
    SCROLL,
    SCROLL_SUGGESTION,
  );
  expect({ min, max, step, resetValue }).toEqual({});
});

test('choosing the same action again keeps the range', () => {
  expect(applyAction(VOLUME_KNOB, { ...VOLUME }, VOLUME_SUGGESTION)).toBe(
    VOLUME_KNOB,
  );
});

test.each([
  ['shift', 'hold'],
  ['shift+a', undefined],
])('a key that is given %s has the behavior %s', (keys, expectedBehavior) => {
  const action: Action = { kind: 'shortcut', payload: { keys } };
  expect(applyAction(buildControl(), action, { label: keys }).behavior).toBe(
    expectedBehavior,
  );
});

test("a toggle keeps its name when a macro's name becomes its label", () => {
  const control = buildControl({ label: 'Focus', behavior: 'toggle' });
  const macro: Action = { kind: 'macro', payload: { macroId: 'macro-1' } };
  expect(
    applyAction(control, macro, { label: 'Zen' }, { label: 'Focus' }),
  ).toMatchObject({ label: 'Zen', toggleName: 'Focus' });
});
