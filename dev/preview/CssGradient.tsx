import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../src/services/platform';

const CssGradient = ({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
}: GradientProps) => {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]} />;
};

export default CssGradient;
