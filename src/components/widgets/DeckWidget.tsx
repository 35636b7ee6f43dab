import { memo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/design';
import { useIsRightToLeft } from '../../hooks/useIsRightToLeft';
import { useTokens } from '../../hooks/useTokens';
import type { Size } from '../../types/common';
import type { DeckWidgetKind } from '../../types/layout';
import { clamp } from '../../utils/number';
import type { Face } from '../../utils/themes/deckTokens';
import DeckClock from './DeckClock';
import DeckPrayer from './DeckPrayer';
import DeckStats from './DeckStats';
import { WidgetScaleContext } from './WidgetText';

interface DeckWidgetProps extends Size {
  kind: DeckWidgetKind;
}

/** The size is that of the content area, before scaling. */
export interface DeckWidgetContentProps extends Size {
  colors: Face;
}

const CONTENTS: Record<
  DeckWidgetKind,
  ComponentType<DeckWidgetContentProps>
> = {
  clock: DeckClock,
  stats: DeckStats,
  prayer: DeckPrayer,
};

/** The content of a smaller control is scaled down from this size. */
const MIN_SIZE: Size = { width: 96, height: 78 };

/** The content of a larger control is scaled up from this size. */
const MAX_SIZE: Size = { width: 170, height: 200 };

function calculateScale({ width, height }: Size): number {
  const calculateFit = (size: Size) =>
    Math.min(width / size.width, height / size.height);
  return clamp(1, calculateFit(MAX_SIZE), calculateFit(MIN_SIZE));
}

/** The content of a `widget` control. It shows more as the control grows. */
const DeckWidget = memo(({ kind, width, height }: DeckWidgetProps) => {
  const colors = useTokens().deck.panel;
  // The grid is never mirrored, but a widget's content follows the language.
  const direction = useIsRightToLeft() ? 'rtl' : 'ltr';
  const scale = calculateScale({ width, height });
  const Content = CONTENTS[kind];
  return (
    <View
      style={[
        styles.widget,
        {
          width,
          height,
          direction,
          padding: SPACING.gap * scale,
          gap: SPACING.small * scale,
        },
      ]}
    >
      <WidgetScaleContext value={scale}>
        <Content
          width={width / scale - 2 * SPACING.gap}
          height={height / scale - 2 * SPACING.gap}
          colors={colors}
        />
      </WidgetScaleContext>
    </View>
  );
});

const styles = StyleSheet.create({
  widget: { justifyContent: 'center' },
});

export default DeckWidget;
