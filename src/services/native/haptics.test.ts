import { trigger } from 'react-native-haptic-feedback';
import { nativeHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

function getFeedbackType(effect, strength) {
  nativeHaptics.playEffect(effect, strength);
  return trigger.mock.lastCall[0];
}

test.each(['light', 'strong'])(
  'the end of a range differs from a tick when %s',
  strength => {
    expect(getFeedbackType('limit', strength)).not.toBe(
      getFeedbackType('tick', strength),
    );
  },
);

test.each(['press', 'tick', 'limit'])(
  'a strong %s differs from a light one',
  effect => {
    expect(getFeedbackType(effect, 'strong')).not.toBe(
      getFeedbackType(effect, 'light'),
    );
  },
);

test('a device without a haptic motor does not vibrate instead', () => {
  nativeHaptics.playEffect('tick', 'strong');

  expect(trigger.mock.lastCall[1]).toEqual({ enableVibrateFallback: false });
});
