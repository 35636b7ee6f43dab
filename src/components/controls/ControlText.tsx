import { StyleSheet, Text } from 'react-native';
import { THEME_FONTS } from '../../constants/fonts';
import { useTokens } from '../../hooks/useTokens';
import {
  fitFontSize,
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

const CONDENSED_FONT = 'Barlow';
const MAX_CONDENSED_SIZE = 8;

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
  const isCondensed =
    fontSize === MIN_FONT_SIZE &&
    fontFamily === undefined &&
    maxWidth !== undefined;
  const font = isCondensed
    ? {
        fontFamily: THEME_FONTS[CONDENSED_FONT].label,
        fontSize: fitFontSize(
          CONDENSED_FONT,
          children,
          maxWidth,
          MAX_CONDENSED_SIZE,
        ),
      }
    : { fontFamily: fontFamily ?? labelFont, fontSize };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={[
        styles.text,
        font,
        { color, maxWidth, lineHeight: font.fontSize * LINE_HEIGHT_RATIO },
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
