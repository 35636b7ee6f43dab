import { StyleSheet, Text } from 'react-native';
import { CONDENSED_FONT } from '../../constants/fonts';
import { useTokens } from '../../hooks/useTokens';
import {
  LINE_HEIGHT_RATIO,
  MIN_FONT_SIZE,
} from '../../utils/deck/controlMetrics';

interface ControlTextProps {
  color: string;
  fontSize: number;
  /** The default is the theme's label font, or a condensed one for text that can shrink no further. */
  fontFamily?: string;
  maxWidth?: number;
  lineCount?: number;
  children: string;
}

/** Text that is sized to its control, so the system's font scale does not apply. */
const ControlText = ({
  color,
  fontSize,
  fontFamily,
  maxWidth,
  lineCount = 1,
  children,
}: ControlTextProps) => {
  const { labelFont } = useTokens().deck;
  const defaultFont = fontSize > MIN_FONT_SIZE ? labelFont : CONDENSED_FONT;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={[
        styles.text,
        {
          color,
          fontSize,
          maxWidth,
          fontFamily: fontFamily ?? defaultFont,
          lineHeight: fontSize * LINE_HEIGHT_RATIO,
        },
      ]}
    >
      {children}
    </Text>
  );
};

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});

export default ControlText;
