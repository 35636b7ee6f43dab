import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_SIZE } from '../../constants/design';
import { useRuntime } from '../../hooks/useRuntime';
import { convertHueToHex } from '../../utils/themes/colorInput';
import { clamp } from '../../utils/number';
import PickerArea from './PickerArea';
import type { PickerProps } from './pickerProps';

const SPECTRUM_STOPS = Array.from({ length: 7 }, (_, index) =>
  convertHueToHex(index / 6),
);
const ACTION_STEP = 1 / 36;

const HuePicker = ({ hsv, onChange, onRelease }: PickerProps) => {
  const { t } = useTranslation();
  const { Gradient } = useRuntime().services;
  const setHue = (hue: number) => onChange({ ...hsv, hue: clamp(hue, 0, 1) });
  return (
    <PickerArea
      aria-label={t('themes.editor.hue')}
      aria-valuetext={`${Math.round(hsv.hue * 360)}°`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      position={{ x: hsv.hue, y: 0.5 }}
      thumbColor={convertHueToHex(hsv.hue)}
      style={styles.area}
      onAccessibilityAction={({ nativeEvent }) =>
        setHue(
          hsv.hue +
            (nativeEvent.actionName === 'increment'
              ? ACTION_STEP
              : -ACTION_STEP),
        )
      }
      onMove={({ x }) => setHue(x)}
      onRelease={onRelease}
    >
      <Gradient
        colors={SPECTRUM_STOPS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.track}
      />
    </PickerArea>
  );
};

const styles = StyleSheet.create({
  area: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 16, borderRadius: 8 },
});

export default HuePicker;
