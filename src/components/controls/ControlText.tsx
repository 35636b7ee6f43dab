import { StyleSheet, Text } from 'react-native';
import { useTokens } from '../../hooks/useTokens';
import { LINE_HEIGHT_RATIO } from '../../utils/deck/controlMetrics';

interface ControlTextProps {
  color: string;
  fontSize: number;
  /** The default is the theme's label font. */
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
          fontFamily: fontFamily ?? labelFont,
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
