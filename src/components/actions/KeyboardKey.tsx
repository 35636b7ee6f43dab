import { Pressable, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useTokens } from '../../hooks/useTokens';
import Text from '../Text';
import { describeKeyName } from './describeKeys';
import type { KeyPosition } from './keyboardPages';
import KeyLegend from './KeyLegend';

interface KeyboardKeyProps extends KeyPosition {
  isSelected: boolean;
  onPress(name: string): void;
}

/** Mac keyboards print these words under the symbols. */
const MODIFIER_CAPTIONS: Record<string, string | undefined> = {
  ctrl: 'control',
  alt: 'option',
  cmd: 'command',
};

const KeyboardKey = ({
  name,
  width,
  isSelected,
  onPress,
}: KeyboardKeyProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, tones } = useTokens();
  const color = isSelected ? tones.accent.onForeground : colors.text;
  const caption = MODIFIER_CAPTIONS[name];
  return (
    <Pressable
      role="button"
      aria-label={describeKeyName(t, name)}
      aria-selected={isSelected}
      onPress={() => onPress(name)}
      style={{ flex: width }}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.keycap,
            pressed && styles.pressed,
            isSelected && styles.selected,
          ]}
        >
          <KeyLegend name={name} fontSize={15} color={color} />
          {caption && (
            <Text allowFontScaling={false} style={[styles.caption, { color }]}>
              {caption}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
};

const useStyles = createThemedStyles(({ colors, tones, isDark }) => ({
  keycap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    // The margin is inside the Pressable, so no touch falls between two keys.
    margin: 2,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderRadius: 7,
    borderColor: colors.track,
    backgroundColor: isDark ? colors.border : colors.input,
  },
  pressed: { marginTop: 4, backgroundColor: tones.accent.surface },
  selected: {
    borderColor: tones.accent.foreground,
    backgroundColor: tones.accent.foreground,
  },
  caption: { fontSize: 10, lineHeight: 12 },
}));

export default KeyboardKey;
