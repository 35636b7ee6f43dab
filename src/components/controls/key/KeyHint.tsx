import { View } from 'react-native';
import { INTERFACE_FONT } from '../../../constants/fonts';
import {
  fitFontSize,
  LINE_HEIGHT_RATIO,
} from '../../../utils/deck/controlMetrics';
import ControlText from '../ControlText';

interface KeyHintProps {
  hint?: string;
  color: string;
  fontSize: number;
  maxWidth: number;
}

/** The line below a key's label. It has the same height when empty, so the icons and labels of a row align. */
const KeyHint = ({ hint, color, fontSize, maxWidth }: KeyHintProps) => {
  const height = fontSize * LINE_HEIGHT_RATIO;
  return (
    <View style={{ height, marginTop: height / 4, marginBottom: -height / 2 }}>
      {hint !== undefined && (
        <ControlText
          color={color}
          fontSize={fitFontSize('Inter', hint, maxWidth, fontSize)}
          fontFamily={INTERFACE_FONT.regular}
          maxWidth={maxWidth}
        >
          {hint}
        </ControlText>
      )}
    </View>
  );
};

export default KeyHint;
