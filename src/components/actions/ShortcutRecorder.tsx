import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import {
  listStrokeKeys,
  parseShortcut,
  serializeShortcut,
  type Stroke,
} from '../../utils/actions/shortcut';
import IconButton from '../IconButton';
import MacKeyboard from './MacKeyboard';
import StrokeSlot from './StrokeSlot';

interface ShortcutRecorderProps {
  /** Empty until a key is selected. */
  shortcut: string;
  /** Shown beside the recorded strokes. */
  buttons?: ReactNode;
  onChange(shortcut: string): void;
}

const EMPTY_STROKE: Stroke = { modifiers: [], key: '' };

const ShortcutRecorder = ({
  shortcut,
  buttons,
  onChange,
}: ShortcutRecorderProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const strokes = parseShortcut(shortcut) ?? [];
  // The index after the last stroke is an empty slot, which is not part of the shortcut yet.
  const activeIndex = Math.min(selectedIndex, strokes.length);
  const slots =
    activeIndex === strokes.length ? [...strokes, EMPTY_STROKE] : strokes;

  const handleStrokeChange = (changed: Stroke) => {
    if (listStrokeKeys(changed).length === 0) {
      setSelectedIndex(0);
    }
    onChange(
      serializeShortcut(
        slots.map((slot, index) => (index === activeIndex ? changed : slot)),
      ),
    );
  };

  const handleClear = () => {
    setSelectedIndex(0);
    onChange('');
  };

  return (
    <View style={styles.recorder}>
      <View style={styles.header}>
        <View style={styles.display}>
          <View style={styles.slots}>
            {slots.map((stroke, strokeIndex) => (
              <StrokeSlot
                key={strokeIndex}
                stroke={stroke}
                strokeIndex={strokeIndex}
                isSelected={slots.length > 1 && strokeIndex === activeIndex}
                onPress={() => setSelectedIndex(strokeIndex)}
              />
            ))}
          </View>
          {slots.length === 1 && slots[0].key !== '' && (
            <IconButton
              icon={Plus}
              label={t('actions.recorder.addStroke')}
              tone="secondary"
              onPress={() => setSelectedIndex(1)}
            />
          )}
          {strokes.length > 0 && (
            <IconButton
              icon={X}
              label={t('actions.recorder.clear')}
              tone="secondary"
              onPress={handleClear}
            />
          )}
        </View>
        {buttons}
      </View>
      <MacKeyboard stroke={slots[activeIndex]} onChange={handleStrokeChange} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  recorder: { gap: SPACING.small },
  header: { flexDirection: 'row', gap: SPACING.small },
  display: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.tight,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  slots: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
}));

export default ShortcutRecorder;
