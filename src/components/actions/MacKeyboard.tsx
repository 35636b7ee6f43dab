import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useHaptics } from '../../hooks/useHaptics';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  listStrokeKeys,
  toggleStrokeKey,
  type Stroke,
} from '../../utils/actions/shortcut';
import LeftToRight from '../LeftToRight';
import SegmentedControl from '../SegmentedControl';
import CharacterField from './CharacterField';
import KeyboardKey from './KeyboardKey';
import {
  COMPACT_PAGES,
  FULL_KEYBOARD,
  type KeyboardPage,
  type KeyPosition,
} from './keyboardPages';

interface MacKeyboardProps {
  stroke: Stroke;
  onChange(stroke: Stroke): void;
}

type Tab = KeyboardPage | 'other';

const COMPACT_TABS: Tab[] = ['main', 'symbols', 'function', 'keypad', 'other'];
const FULL_TABS = COMPACT_TABS.filter(tab => tab !== 'symbols');
const MIN_FULL_KEYBOARD_WIDTH = 480;

function getRows(tab: Tab, isFull: boolean): KeyPosition[][] {
  if (tab === 'other') {
    return [['ctrl', 'alt', 'shift', 'cmd'].map(name => ({ name, width: 1 }))];
  }
  return isFull && tab === 'main' ? FULL_KEYBOARD : COMPACT_PAGES[tab];
}

/** An on-screen keyboard that edits one stroke. Its modifiers latch. */
const MacKeyboard = ({ stroke, onChange }: MacKeyboardProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const playHaptic = useHaptics();
  const [size, handleLayout] = useMeasuredSize();
  const [selectedTab, setSelectedTab] = useState<Tab>('main');
  const { isTablet, isLandscape, isPhoneLandscape } = useWindowLayout();
  const isPhonePortrait = !isTablet && !isLandscape;
  const rowHeight = isPhonePortrait ? CONTROL_HEIGHT : MIN_TOUCH_SIZE;
  const isFull =
    isTablet && size !== null && size.width >= MIN_FULL_KEYBOARD_WIDTH;
  const tab = isFull && selectedTab === 'symbols' ? 'main' : selectedTab;
  const selectedNames = listStrokeKeys(stroke);

  const handleKeyPress = (name: string) => {
    playHaptic('tick');
    onChange(toggleStrokeKey(stroke, name));
  };

  const renderKey = ({ name, width }: KeyPosition, keyIndex: number) =>
    name === '' ? (
      <View key={`gap-${keyIndex}`} style={{ flex: width }} />
    ) : (
      <KeyboardKey
        key={name}
        name={name}
        width={width}
        isSelected={selectedNames.includes(name)}
        onPress={handleKeyPress}
      />
    );

  return (
    <View
      style={[styles.stack, isPhoneLandscape && styles.row]}
      onLayout={handleLayout}
    >
      <View style={[styles.stack, isPhoneLandscape && styles.fill]}>
        {tab === 'other' && (
          <CharacterField
            keyName={stroke.key}
            onChange={key => onChange({ ...stroke, key })}
          />
        )}
        <LeftToRight
          style={[
            styles.keyboard,
            isPhonePortrait ? styles.fullBleed : styles.framed,
          ]}
        >
          {getRows(tab, isFull).map((row, rowIndex) => (
            <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
              {row.map(renderKey)}
            </View>
          ))}
        </LeftToRight>
      </View>
      <SegmentedControl
        label={t('actions.recorder.page')}
        options={(isFull ? FULL_TABS : COMPACT_TABS).map(value => ({
          value,
          label: t(`actions.recorder.pages.${value}`),
        }))}
        value={tab}
        isVertical={isPhoneLandscape}
        onChange={setSelectedTab}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { gap: SPACING.small },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  keyboard: {
    padding: 3,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  framed: { borderWidth: 1, borderRadius: RADIUS.control },
  // Extends over the sheet's gutters, because ten keys share a phone's width.
  fullBleed: {
    marginHorizontal: -SPACING.gutter,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
}));

export default MacKeyboard;
