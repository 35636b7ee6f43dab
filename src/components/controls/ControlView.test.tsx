import { act, fireEvent, screen } from '@testing-library/react-native';
import { CONTROLS } from '../../../test/deckLayouts';
import { openDeckStore } from '../../../test/deckStore';
import { renderInApp } from '../../../test/renderInApp';
import type { Control } from '../../types/layout';
import type { ControlMode } from './controlProps';
import ControlView from './ControlView';
import { SETTLE_DURATION_MS } from './useReportedStep';

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderControl(control: Control, mode: ControlMode = 'live') {
  const { computer } = await renderInApp(
    <ControlView control={control} width={160} height={160} mode={mode} />,
    await openDeckStore([control]),
  );
  const element = screen.getByLabelText(control.label);
  return {
    computer,
    element,
    /** Operates the control as a screen reader does. */
    async performAction(actionName: string) {
      fireEvent(element, 'accessibilityAction', {
        nativeEvent: { actionName },
      });
      await advanceTime(50);
    },
    async reportVolume(level: number) {
      act(() =>
        computer.sendMessage({ t: 'state', values: { 'volume.level': level } }),
      );
      await advanceTime(50);
    },
  };
}

describe('a screen reader', () => {
  test('presses a key', async () => {
    const { computer, performAction } = await renderControl(CONTROLS.pressKey);
    await performAction('activate');
    expect(computer.listMessages('action')).toMatchObject([
      { action: CONTROLS.pressKey.action },
    ]);
  });

  test('holds a key with one activation and releases it with the next', async () => {
    const { computer, performAction } = await renderControl(CONTROLS.holdKey);
    await performAction('activate');
    await performAction('activate');
    expect(computer.listMessages('action')).toMatchObject([
      { phase: 'down' },
      { phase: 'up' },
    ]);
  });

  test('confirms a key with a second activation', async () => {
    const { computer, performAction } = await renderControl(
      CONTROLS.confirmKey,
    );
    await performAction('activate');
    expect(computer.listMessages('action')).toHaveLength(0);
    await performAction('activate');
    expect(computer.listMessages('action')).toHaveLength(1);
  });

  test('turns a knob in both directions', async () => {
    const { computer, performAction } = await renderControl(
      CONTROLS.endlessKnob,
    );
    await performAction('increment');
    await performAction('decrement');
    expect(computer.listMessages('knob')).toMatchObject([
      { delta: 1 },
      { delta: -1 },
    ]);
  });

  test('moves on a pad', async () => {
    const { computer, performAction } = await renderControl(CONTROLS.arrowPad);
    await performAction('left');
    expect(computer.listMessages('pad')).toMatchObject([{ dx: -1, dy: 0 }]);
  });

  test('right-clicks on a trackpad', async () => {
    const { computer, performAction } = await renderControl(CONTROLS.trackpad);
    await performAction('rightClick');
    expect(computer.listMessages('action')).toMatchObject([
      { action: { payload: { button: 'right' } } },
    ]);
  });
});

describe('an absolute slider', () => {
  test('has an unknown value until the computer reports one', async () => {
    const { element } = await renderControl(CONTROLS.volumeSlider);
    expect(element).toHaveAccessibilityValue({ text: 'Unknown' });
  });

  test('does not jump back for a late report', async () => {
    const { element, performAction, reportVolume } = await renderControl({
      ...CONTROLS.volumeSlider,
      step: 5,
    });
    await reportVolume(40);
    for (let stepIndex = 0; stepIndex < 6; stepIndex++) {
      await performAction('increment');
    }
    await reportVolume(55);
    expect(element).toHaveAccessibilityValue({ text: '70' });
  });

  test('returns to the reported value if the computer did not follow it', async () => {
    const { element, performAction, reportVolume } = await renderControl(
      CONTROLS.volumeSlider,
    );
    await reportVolume(40);
    await performAction('increment');
    await advanceTime(SETTLE_DURATION_MS);
    expect(element).toHaveAccessibilityValue({ text: '40' });
  });
});

test.each([
  [CONTROLS.pressKey, 'activate'],
  [CONTROLS.endlessKnob, 'increment'],
  [CONTROLS.trackpad, 'click'],
])('demo control %# sends nothing', async (control, actionName) => {
  const { computer, performAction } = await renderControl(control, 'demo');
  computer.messages.length = 0;
  await performAction(actionName);
  expect(computer.messages).toEqual([]);
});
