import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTokens } from '../../../hooks/useTokens';
import type { Size } from '../../../types/common';
import { applyAlpha } from '../../../utils/color';
import { MIN_DETAILED_SIDE } from '../../../utils/deck/controlMetrics';
import type { Face } from '../../../utils/themes/deckTokens';
import Sheen from '../Sheen';

export interface KeyOutline extends Size {
  borderRadius: number;
}

interface KeySurfaceProps {
  outline: KeyOutline;
  face: Face;
  /** `lit` glows. `vacant` is the outline of a key that cannot run. */
  variant: 'plain' | 'lit' | 'vacant';
  children: ReactNode;
}

/** The body of a key in the theme's shape and material. */
const KeySurface = ({ outline, face, variant, children }: KeySurfaceProps) => {
  const { theme, deck } = useTokens();
  const { width, height, borderRadius } = outline;
  const isDetailed = Math.min(width, height) >= MIN_DETAILED_SIDE;
  const colors = { backgroundColor: face.fill, borderColor: face.border };
  const glow = variant === 'lit' && {
    boxShadow: `0 0 ${isDetailed ? 14 : 4}px ${applyAlpha(
      face.highlight,
      0.4,
    )}`,
  };

  if (variant === 'vacant') {
    return (
      <View
        style={[
          styles.face,
          styles.vacant,
          outline,
          colors,
          { borderColor: face.track },
        ]}
      >
        {children}
      </View>
    );
  }
  if (theme.shape !== 'keycap') {
    return (
      <View style={[styles.face, outline, colors, glow]}>
        {isDetailed && (
          <Sheen colors={face.sheen} borderRadius={borderRadius - 1} />
        )}
        {children}
      </View>
    );
  }

  const sides = {
    paddingHorizontal: borderRadius * 0.34,
    paddingTop: borderRadius * 0.1,
    paddingBottom: borderRadius * 0.62,
    backgroundColor: face.edge,
    boxShadow: `0 ${borderRadius * 0.15}px ${borderRadius * 0.3}px ${
      deck.shadow
    }`,
  };
  const top = {
    borderRadius: borderRadius * 0.75,
    backgroundColor: face.base,
    borderColor: face.border,
    boxShadow: `inset 0 ${borderRadius * 0.12}px 0 ${deck.glint}`,
  };
  return (
    <View style={[outline, sides, glow]}>
      <View style={[styles.face, styles.keycapTop, top]}>
        {isDetailed && (
          <Sheen colors={face.sheen} borderRadius={top.borderRadius} />
        )}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  vacant: { borderStyle: 'dashed' },
  keycapTop: { flex: 1 },
});

export default KeySurface;
