import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectPlugins } from '../../store/plugins/selectors';
import type { ActionKind } from '../../types/action';
import IconTile from '../IconTile';
import Text from '../Text';
import Touchable from '../Touchable';
import { KIND_APPEARANCES } from './actionKinds';
import { useIsKindSupported } from './useIsKindSupported';

interface KindTileProps {
  kind: ActionKind;
  isSelected: boolean;
  onPress(): void;
}

const KindTile = ({ kind, isSelected, onPress }: KindTileProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSupported = useIsKindSupported(kind);
  const pluginCount = useAppSelector(state => selectPlugins(state).length);
  const { isPhoneLandscape } = useWindowLayout();
  const { icon, tone } = KIND_APPEARANCES[kind];
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isPhoneLandscape ? styles.threePerRow : styles.twoPerRow,
        isSelected && styles.selected,
      ]}
    >
      <IconTile icon={icon} tone={isSupported ? tone : 'neutral'} size={36} />
      <View style={styles.labels}>
        <Text variant="label">{t(`actions.kinds.${kind}.name`)}</Text>
        <Text tone={isSupported ? 'secondary' : 'warning'} style={styles.hint}>
          {isSupported
            ? t(`actions.kinds.${kind}.hint`, { amount: pluginCount })
            : t('actions.unsupportedHint')}
        </Text>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingStart: SPACING.gap,
    paddingEnd: SPACING.tight,
    paddingVertical: SPACING.small,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  twoPerRow: { flexBasis: '40%' },
  threePerRow: { flexBasis: '30%' },
  selected: { borderColor: tones.accent.foreground },
  labels: { flex: 1, alignItems: 'flex-start', gap: 2 },
  hint: { fontSize: 11, lineHeight: 14 },
}));

export default KindTile;
