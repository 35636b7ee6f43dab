import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useTokens } from '../../hooks/useTokens';
import { selectVoiceSession } from '../../store/voice/selectors';
import { applyAlpha } from '../../utils/color';
import Icon from '../Icon';
import { useVoiceInput } from './useVoiceInput';

interface HoldToSpeakButtonProps {
  size: number;
}

/** Sliding the finger further than this discards what was said. */
const CANCEL_DISTANCE = 90;
const LISTENING_SCALE = 1.12;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const HoldToSpeakButton = ({ size }: HoldToSpeakButtonProps) => {
  const { t } = useTranslation();
  const { foreground, onForeground, surface } = useTokens().tones.accent;
  const isListening = useAppSelector(
    state => selectVoiceSession(state).phase === 'listening',
  );
  const { startInput, endInput } = useVoiceInput();

  const holdGesture = useMemo(
    () =>
      Gesture.LongPress()
        .minDuration(0)
        .maxDistance(CANCEL_DISTANCE)
        .shouldCancelWhenOutside(false)
        .onStart(() => scheduleOnRN(startInput))
        .onEnd((_event, wasReleased) => scheduleOnRN(endInput, wasReleased)),
    [startInput, endInput],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withSpring(isListening ? LISTENING_SCALE : 1, SPRING.toggle) },
    ],
  }));

  // A screen reader cannot hold, so its first activation starts listening and its second one runs.
  const toggleInput = () => (isListening ? endInput(true) : startInput());

  return (
    <GestureDetector gesture={holdGesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={t('voice.mic.label')}
        accessibilityHint={t('voice.mic.hint')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={toggleInput}
        onAccessibilityTap={toggleInput}
        style={[
          styles.button,
          {
            width: size,
            height: size,
            borderRadius: size / 2,
            borderColor: foreground,
            backgroundColor: surface,
          },
          isListening && {
            backgroundColor: foreground,
            boxShadow: `0 0 0 6px ${applyAlpha(
              foreground,
              0.25,
            )}, 0 0 24px ${applyAlpha(foreground, 0.6)}`,
          },
          animatedStyle,
        ]}
      >
        <Icon
          icon={Mic}
          size={22}
          color={isListening ? onForeground : foreground}
        />
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
});

export default HoldToSpeakButton;
