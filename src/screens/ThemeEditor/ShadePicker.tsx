import type { AccessibilityActionEvent } from 'react-native';
import { useTranslation } from 'react-i18next';
import { RADIUS } from '../../constants/design';
import { BLACK, WHITE } from '../../constants/palette';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useRuntime } from '../../hooks/useRuntime';
import type { Point } from '../../types/deck';
import { applyAlpha } from '../../utils/color';
import {
  convertHsvToHex,
  convertHueToHex,
} from '../../utils/themes/colorInput';
import { clamp } from '../../utils/number';
import PickerArea from './PickerArea';
import type { PickerProps } from './pickerProps';

const TOP_LEFT = { x: 0, y: 0 };
const DARKENING_STOPS = [applyAlpha(BLACK, 0), BLACK];
const ACTION_OFFSETS: Record<string, Point> = {
  increment: { x: 0, y: -0.05 },
  decrement: { x: 0, y: 0.05 },
  saturate: { x: 0.05, y: 0 },
  desaturate: { x: -0.05, y: 0 },
};

/** Saturation increases to the right, and brightness upward. */
const ShadePicker = ({ hsv, onChange, onRelease }: PickerProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Gradient } = useRuntime().services;
  const color = convertHsvToHex(hsv);
  const position = { x: hsv.saturation, y: 1 - hsv.brightness };
  const handleMove = ({ x, y }: Point) =>
    onChange({ hue: hsv.hue, saturation: x, brightness: 1 - y });
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const { x, y } = ACTION_OFFSETS[nativeEvent.actionName];
    handleMove({
      x: clamp(position.x + x, 0, 1),
      y: clamp(position.y + y, 0, 1),
    });
  };
  return (
    <PickerArea
      aria-label={t('themes.editor.shade')}
      aria-valuetext={color}
      accessibilityActions={[
        { name: 'increment' },
        { name: 'decrement' },
        { name: 'saturate', label: t('themes.editor.saturate') },
        { name: 'desaturate', label: t('themes.editor.desaturate') },
      ]}
      position={position}
      thumbColor={color}
      style={styles.area}
      onAccessibilityAction={handleAction}
      onMove={handleMove}
      onRelease={onRelease}
    >
      <Gradient
        colors={[WHITE, convertHueToHex(hsv.hue)]}
        start={TOP_LEFT}
        end={{ x: 1, y: 0 }}
        style={styles.layer}
      />
      <Gradient
        colors={DARKENING_STOPS}
        start={TOP_LEFT}
        end={{ x: 0, y: 1 }}
        style={styles.layer}
      />
    </PickerArea>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    height: 108,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inputBorder,
  },
  layer: { position: 'absolute', inset: 1, borderRadius: RADIUS.control - 1 },
}));

export default ShadePicker;
