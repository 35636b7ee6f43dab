import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/design';
import { useTokens } from '../hooks/useTokens';
import type { ChromeVariant } from '../types/deck';
import type { ToneName } from '../utils/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export interface BannerContent {
  tone: ToneName;
  icon: LucideIcon;
  message: string;
  /** A second line, which the narrow variant omits. */
  detail?: string;
  action?: { label: string; onPress(): void };
}

interface HeaderBannerProps extends BannerContent {
  variant: ChromeVariant;
}

/** The rectangle cannot grow, so text follows the system's font scale only this far. */
const MAX_FONT_SCALE = 1.2;

/** A message that fills the rectangle of the deck's header, so that it covers and moves no control. */
const HeaderBanner = ({
  variant,
  tone,
  icon,
  message,
  detail,
  action,
}: HeaderBannerProps) => {
  const { surface, foreground } = useTokens().tones[tone];
  const isRow = variant === 'row';
  const isNarrow = variant === 'narrow';
  const rowLineCount = detail === undefined ? 2 : 1;
  const textProps = {
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: [!isRow && styles.centeredText, isNarrow && styles.narrowText],
  };
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        styles[variant],
        { backgroundColor: surface, borderColor: foreground },
      ]}
    >
      <Icon icon={icon} size={isNarrow ? 16 : 20} tone={tone} />
      <View style={isRow ? styles.rowMessage : styles.columnMessage}>
        <Text
          {...textProps}
          variant="label"
          tone={tone}
          numberOfLines={isRow ? rowLineCount : 5}
        >
          {message}
        </Text>
        {detail !== undefined && !isNarrow && (
          <Text {...textProps} variant="caption" numberOfLines={isRow ? 1 : 2}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[
            styles.action,
            isRow ? styles.rowAction : styles.columnAction,
          ]}
        >
          <Text {...textProps} variant="label">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
  row: {
    flexDirection: 'row',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.sheet,
  },
  column: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.card,
  },
  narrow: {
    gap: SPACING.tight,
    paddingHorizontal: 2,
    borderRadius: RADIUS.card,
  },
  rowMessage: { flex: 1, alignItems: 'flex-start' },
  columnMessage: { alignSelf: 'stretch' },
  centeredText: { textAlign: 'center' },
  narrowText: { fontSize: 10, letterSpacing: -0.2 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  rowAction: { alignItems: 'flex-end' },
  columnAction: {
    alignSelf: 'stretch',
    marginTop: -SPACING.tight,
    marginBottom: -SPACING.card,
  },
});

export default HeaderBanner;
