import { StyleSheet, View, type ViewProps } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { useTokens } from '../../hooks/useTokens';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** A view with the deck's background: the theme's color, or a gradient behind glass. */
const DeckBackground = ({ style, children, ...viewProps }: ViewProps) => {
  const { background, backgroundGradient } = useTokens().deck;
  const { Gradient } = useRuntime().services;
  return (
    <View {...viewProps} style={[{ backgroundColor: background }, style]}>
      {backgroundGradient && (
        <Gradient
          colors={backgroundGradient}
          start={START}
          end={END}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
};

export default DeckBackground;
