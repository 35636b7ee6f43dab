import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';

interface SheenProps {
  colors: string[];
  borderRadius: number;
}

const START = { x: 0.3, y: 0 };
const END = { x: 0.7, y: 1 };

/** Fills its parent with a gradient, lit from the top left like every control. */
const Sheen = memo(({ colors, borderRadius }: SheenProps) => {
  const { Gradient } = useRuntime().services;
  return (
    <Gradient
      colors={colors}
      start={START}
      end={END}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
});

export default Sheen;
