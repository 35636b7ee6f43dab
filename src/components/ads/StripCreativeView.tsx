import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useRuntime } from '../../hooks/useRuntime';
import { useTokens } from '../../hooks/useTokens';
import type { StripCreative } from '../../services/commerce';
import { clamp } from '../../utils/number';
import Text from '../Text';
import Touchable from '../Touchable';
import AdBadge from './AdBadge';
import { openAdTarget } from './openAdTarget';

interface StripCreativeViewProps {
  creative: StripCreative;
}

const MIN_COLUMN_HEIGHT_FOR_BODY = 220;
const MIN_ICON_SIZE = 34;
const MAX_ICON_SIZE = 96;

/** Positioned absolutely, so that no creative can change the size of the strip and move the grid. */
const StripCreativeView = ({ creative }: StripCreativeViewProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTokens();
  const { Gradient } = useRuntime().services;
  const [size, handleLayout] = useMeasuredSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const isColumn = height > width / 2;
  const hasBody = !isColumn || height >= MIN_COLUMN_HEIGHT_FOR_BODY;
  const iconSize = clamp(
    Math.min(width * 0.6, height * 0.3),
    MIN_ICON_SIZE,
    MAX_ICON_SIZE,
  );
  const columnLineCount = hasBody ? 3 : 2;
  const textProps = {
    numberOfLines: isColumn ? columnLineCount : 1,
    maxFontSizeMultiplier: 1.2,
    style: isColumn && styles.centeredText,
  };

  return (
    <Touchable
      testID="ad-strip"
      role="link"
      aria-label={t('ads.label', { headline: creative.headline })}
      pressedScale={0.98}
      style={[
        styles.strip,
        isColumn ? styles.column : styles.row,
        !hasBody && styles.shortColumn,
      ]}
      onLayout={handleLayout}
      onPress={() => openAdTarget(creative.targetUrl)}
    >
      <Gradient
        colors={[tones.purple.surface, tones.blue.surface]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Image
        source={{ uri: creative.iconUri }}
        style={{
          width: iconSize,
          height: iconSize,
          borderRadius: iconSize * 0.22,
        }}
      />
      <View style={isColumn ? styles.columnLabels : styles.rowLabels}>
        <Text variant={isColumn && hasBody ? 'button' : 'label'} {...textProps}>
          {creative.headline}
        </Text>
        {hasBody && (
          <Text variant="caption" {...textProps}>
            {creative.body}
          </Text>
        )}
      </View>
      <AdBadge style={isColumn && hasBody && styles.cornerBadge} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  strip: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.small,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: tones.purple.border,
  },
  row: { flexDirection: 'row' },
  column: { justifyContent: 'center', paddingTop: SPACING.gutter },
  shortColumn: { gap: 3, paddingTop: 0 },
  rowLabels: { flex: 1, alignItems: 'flex-start' },
  columnLabels: { alignSelf: 'stretch', gap: SPACING.tight },
  centeredText: { textAlign: 'center' },
  cornerBadge: { position: 'absolute', top: 6, start: 6 },
}));

export default StripCreativeView;
