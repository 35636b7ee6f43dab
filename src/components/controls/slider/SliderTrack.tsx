import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTokens } from '../../../hooks/useTokens';
import type { SliderLayout } from './sliderLayout';

interface SliderTrackProps {
  layout: SliderLayout;
  /** Covers the groove, which clips it. */
  fill: ReactNode;
  /** The thumb, centered on the track. */
  children: ReactNode;
}

const MIN_MARK_SPACING = 7;

/** Returns the marks on both sides of the groove. Those at the ends and in the middle are longer. */
function traceScaleMarks({
  travel,
  thumbLength,
  thumbBreadth,
  grooveBreadth,
}: SliderLayout) {
  const intervalCount = travel / 10 >= MIN_MARK_SPACING ? 10 : 4;
  const center = thumbBreadth / 2;
  return Array.from({ length: intervalCount + 1 }, (_, markIndex) => {
    const x = thumbLength / 2 + (travel * markIndex) / intervalCount;
    const isMajor = markIndex % (intervalCount / 2) === 0;
    const markLength = thumbBreadth * (isMajor ? 0.28 : 0.18);
    return `M${x} ${center - grooveBreadth}v${-markLength}M${x} ${
      center + grooveBreadth
    }v${markLength}`;
  }).join('');
}

/** A slider's groove and scale. It is drawn horizontally, and rotated for a vertical slider. */
const SliderTrack = ({ layout, fill, children }: SliderTrackProps) => {
  const { track } = useTokens().deck.panel;
  const { isVertical, length, thumbBreadth, grooveBreadth, travel } = layout;
  const size = { width: length, height: thumbBreadth };
  const groove = {
    width: travel + grooveBreadth,
    height: grooveBreadth,
    borderRadius: grooveBreadth / 2,
    backgroundColor: track,
  };
  return (
    <View
      style={[
        styles.centered,
        isVertical ? { width: thumbBreadth, height: length } : size,
      ]}
    >
      <View
        style={[
          styles.centered,
          styles.layer,
          size,
          isVertical && styles.rotated,
        ]}
      >
        <Svg {...size} style={styles.layer}>
          <Path d={traceScaleMarks(layout)} stroke={track} />
        </Svg>
        <View style={[styles.layer, styles.groove, groove]}>{fill}</View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  rotated: { transform: [{ rotate: '-90deg' }] },
  groove: { overflow: 'hidden' },
});

export default SliderTrack;
