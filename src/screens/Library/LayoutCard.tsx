import { memo } from 'react';
import { View } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import AppIcon from '../../components/AppIcon';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatNameList } from '../../i18n/describeLayout';
import { selectVisibleLayouts } from '../../store/deck/selectors';
import type { Layout } from '../../types/layout';
import { isFallbackLayout } from '../../utils/layouts/layoutSelection';
import LayoutPreview from './LayoutPreview';
import LayoutThumbnail from './LayoutThumbnail';
import { listMatchingLabels } from '../../utils/layouts/layoutSearch';
import { useLayoutUsage } from './useLayoutUsage';

interface LayoutCardProps {
  layout: Layout;
  /** Makes the card list the labels that match this query. */
  labelQuery?: string;
  /** The width of a large card, which shows the real controls. Without it, the card is a row. */
  largeWidth?: number;
  onPress(layout: Layout): void;
}

const PADDING = 12;

const LayoutCard = memo(
  ({ layout, labelQuery, largeWidth, onPress }: LayoutCardProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const usage = useLayoutUsage(layout);
    const isOnDeck = useAppSelector(state =>
      selectVisibleLayouts(state).includes(layout),
    );
    const previewWidth = largeWidth && largeWidth - 2 * (PADDING + 1);
    // A built-in layout is named after its app, so its usage says nothing new unless it is replaced.
    const isUsageShown =
      !labelQuery &&
      (!layout.builtIn || usage.isReplaced || isFallbackLayout(layout));
    const contents = labelQuery
      ? formatNameList(t, listMatchingLabels(layout, labelQuery))
      : t('layouts.controlCount', { count: layout.controls.length });
    const subtitle = isUsageShown ? usage.text : contents;
    return (
      <Touchable
        aria-label={formatNameList(t, [
          layout.name,
          subtitle,
          ...(isOnDeck ? [t('layouts.usage.onDeck')] : []),
        ])}
        pressedScale={0.98}
        onPress={() => onPress(layout)}
        style={[styles.card, isOnDeck && styles.onDeck]}
      >
        {previewWidth ? (
          <LayoutPreview
            layout={layout}
            width={previewWidth}
            height={previewWidth / 2}
          />
        ) : null}
        <View style={styles.summary}>
          <AppIcon layout={layout} size={40} />
          <View style={styles.labels}>
            <View style={styles.title}>
              <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
                {layout.name}
              </Text>
              {isOnDeck && <Icon icon={CircleCheck} size={16} tone="accent" />}
            </View>
            <Text
              variant="caption"
              tone={isUsageShown ? usage.tone : 'secondary'}
              numberOfLines={2}
            >
              {subtitle}
            </Text>
          </View>
          {!previewWidth && (
            <LayoutThumbnail layout={layout} width={87} height={43} />
          )}
        </View>
      </Touchable>
    );
  },
);

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: {
    flexGrow: 1,
    gap: PADDING,
    padding: PADDING,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  onDeck: { borderColor: tones.accent.foreground },
  summary: { flexDirection: 'row', alignItems: 'center', gap: PADDING },
  labels: { flex: 1, alignItems: 'flex-start', gap: 1 },
  title: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
  },
  name: { flexShrink: 1 },
}));

export default LayoutCard;
