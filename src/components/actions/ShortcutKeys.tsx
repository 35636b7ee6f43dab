import { memo } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useTokens } from '../../hooks/useTokens';
import { listStrokeKeys, parseShortcut } from '../../utils/actions/shortcut';
import LeftToRight from '../LeftToRight';
import Text from '../Text';
import { describeStroke } from './describeKeys';
import KeyLegend from './KeyLegend';

interface ShortcutKeysProps {
  shortcut: string;
}

const KEYCAP_SIZE = 26;

/** Draws a shortcut as keycaps, and an invalid one as plain text. */
const ShortcutKeys = memo(({ shortcut }: ShortcutKeysProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTokens();
  const strokes = parseShortcut(shortcut);
  if (!strokes) {
    return <Text tone="secondary">{shortcut}</Text>;
  }
  return (
    <LeftToRight
      accessible
      role="img"
      aria-label={strokes.map(stroke => describeStroke(t, stroke)).join(', ')}
      style={styles.strokes}
    >
      {strokes.map((stroke, strokeIndex) => (
        <View key={strokeIndex} style={styles.stroke}>
          {listStrokeKeys(stroke).map(name => (
            <View key={name} style={styles.keycap}>
              <KeyLegend name={name} fontSize={13} color={colors.text} />
            </View>
          ))}
        </View>
      ))}
    </LeftToRight>
  );
});

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  strokes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.card,
    rowGap: SPACING.tight,
  },
  stroke: { flexDirection: 'row', gap: SPACING.tight },
  keycap: {
    minWidth: KEYCAP_SIZE,
    height: KEYCAP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderRadius: 7,
    borderColor: colors.track,
    backgroundColor: isDark ? colors.border : colors.input,
  },
}));

export default ShortcutKeys;
