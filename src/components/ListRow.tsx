import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { RADIUS, SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import type { ToneName } from '../utils/tokens';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleTone?: ToneName | 'secondary';
  icon?: LucideIcon;
  tone?: ToneName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

const ListRow = ({
  title,
  subtitle,
  subtitleTone = 'secondary',
  icon,
  tone,
  leading,
  trailing,
  isSelected,
  isDisabled,
  style,
  onPress,
}: ListRowProps) => {
  const styles = useStyles();
  const chevron = useIsRightToLeft() ? ChevronLeft : ChevronRight;
  const rowStyle = [styles.row, isSelected && styles.selected, style];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.labels}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone={subtitleTone}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon icon={chevron} tone="secondary" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      aria-selected={isSelected}
      disabled={isDisabled}
      pressedScale={0.98}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    paddingHorizontal: SPACING.card,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.accent.foreground },
  labels: { flex: 1, alignItems: 'flex-start', gap: 2 },
}));

export default ListRow;
