import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import KnobDial from '../../components/controls/knob/KnobDial';
import type { KnobLayout } from '../../components/controls/knob/knobLayout';
import KnobPointer from '../../components/controls/knob/KnobPointer';
import { useTokens } from '../../hooks/useTokens';
import {
  calculateValueDegrees,
  createTickPaths,
  joinValueTicks,
} from '../../utils/deck/dialTicks';

interface MiniatureKnobProps {
  diameter: number;
}

const VALUE_RATIO = 0.68;
/** Wider than a deck's ticks at this size, so that the accent color shows. */
const TICK_WIDTH = 2.2;

const MiniatureKnob = ({ diameter }: MiniatureKnobProps) => {
  const { key, accent } = useTokens().deck;
  const layout: KnobLayout = {
    diameter,
    capDiameter: diameter * 0.68,
    centerOffset: 0,
    margin: 0,
    tickPaths: createTickPaths((diameter - TICK_WIDTH) / 2, true),
    tickWidth: TICK_WIDTH,
    readoutSize: 0,
  };
  return (
    <KnobDial
      layout={layout}
      litTicks={
        <Path
          d={joinValueTicks(layout.tickPaths, VALUE_RATIO)}
          stroke={accent}
        />
      }
    >
      <View style={[StyleSheet.absoluteFill, styles.pointer]}>
        <KnobPointer capDiameter={diameter} color={key.highlight} />
      </View>
    </KnobDial>
  );
};

const styles = StyleSheet.create({
  pointer: {
    transform: [{ rotate: `${calculateValueDegrees(VALUE_RATIO)}deg` }],
  },
});

export default MiniatureKnob;
