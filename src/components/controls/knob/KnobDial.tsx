import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTokens } from '../../../hooks/useTokens';
import type { KnobLayout } from './knobLayout';
import Sheen from '../Sheen';

interface KnobDialProps {
  layout: KnobLayout;
  /** SVG paths over the ring of ticks. */
  litTicks?: ReactNode;
  /** Centered on the cap. */
  children: ReactNode;
}

const CAP_TOP_RATIO = 0.92;

function createCircleStyle(diameter: number) {
  return { width: diameter, height: diameter, borderRadius: diameter / 2 };
}

/** The parts of a knob that never move: its ring of ticks and its cap. */
const KnobDial = ({ layout, litTicks, children }: KnobDialProps) => {
  const { key, panel, knobRim, shadow } = useTokens().deck;
  const { diameter, capDiameter, tickPaths, tickWidth } = layout;
  const radius = diameter / 2;
  const boxShadow = `0 ${capDiameter * 0.06}px ${
    capDiameter * 0.12
  }px ${shadow}`;
  return (
    <View
      style={[
        styles.centered,
        createCircleStyle(diameter),
        { marginVertical: layout.margin },
      ]}
    >
      <Svg
        width={diameter}
        height={diameter}
        viewBox={`${-radius} ${-radius} ${diameter} ${diameter}`}
        style={styles.layer}
      >
        <G strokeWidth={tickWidth} strokeLinecap="round">
          <Path d={tickPaths.join('')} stroke={panel.track} />
          {litTicks}
        </G>
      </Svg>
      <View
        style={[styles.centered, createCircleStyle(capDiameter), { boxShadow }]}
      >
        <Sheen colors={knobRim} borderRadius={capDiameter / 2} />
        <View
          style={[
            styles.layer,
            createCircleStyle(capDiameter * CAP_TOP_RATIO),
            { backgroundColor: key.base },
          ]}
        >
          <Sheen
            colors={key.sheen}
            borderRadius={(capDiameter * CAP_TOP_RATIO) / 2}
          />
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});

export default KnobDial;
