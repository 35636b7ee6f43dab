import { View, type ViewProps, type ViewStyle } from 'react-native';

const LEFT_TO_RIGHT: ViewStyle = { direction: 'ltr' };

/** Content that Arabic does not mirror: the deck's grid, a keyboard, a code. */
const LeftToRight = ({ style, ...viewProps }: ViewProps) => (
  <View {...viewProps} style={[LEFT_TO_RIGHT, style]} />
);

export default LeftToRight;
