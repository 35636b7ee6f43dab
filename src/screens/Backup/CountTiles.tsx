import { View } from 'react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { BackupCounts } from '../../types/backup';

interface CountTilesProps {
  counts: BackupCounts;
}

const TILES = [
  { collection: 'layouts', icon: LayoutGrid, tone: 'blue' },
  { collection: 'macros', icon: Workflow, tone: 'purple' },
  { collection: 'voiceCommands', icon: Mic, tone: 'red' },
] as const;

/** At a larger scale, one word would not fit a third of a phone's width. */
const MAX_LABEL_SCALE = 1.15;

const CountTiles = ({ counts }: CountTilesProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {TILES.map(({ collection, icon, tone }) => (
        <View key={collection} accessible style={styles.tile}>
          <View style={styles.amount}>
            <Icon icon={icon} tone={tone} />
            <Text variant="title">
              {t('backup.amount', { amount: counts[collection] })}
            </Text>
          </View>
          <Text
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={styles.label}
          >
            {t(`backup.collection.${collection}`)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: SPACING.small },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.gap,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  amount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  label: { fontSize: 12, textAlign: 'center' },
}));

export default CountTiles;
