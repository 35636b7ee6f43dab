import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { INTERFACE_FONT, THEME_FONTS } from '../../constants/fonts';
import { useTokens } from '../../hooks/useTokens';
import WidgetText, { WidgetScaleContext } from './WidgetText';

export interface NumeralProps {
  value: string;
  /** A small unit after the value, such as PM. */
  suffix?: string;
  /** The largest font size. It is reduced so that the value and the suffix fit `maxWidth`. */
  size: number;
  maxWidth: number;
  color?: string;
}

const CHARACTER_WIDTH_EM = 0.62;
const SUFFIX_WIDTH_EM = 0.8;
const SUFFIX_SIZE_RATIO = 0.26;
const MIN_SUFFIX_SIZE = 9;
const MIN_EXTRA_LIGHT_SIZE = 36;
const LINE_HEIGHT_RATIO = 1.15;

/** A large, light value in the theme's font. */
const Numeral = ({ value, suffix, size, maxWidth, color }: NumeralProps) => {
  const { theme, colors } = useTokens();
  const scale = useContext(WidgetScaleContext);
  const widthEm =
    value.length * CHARACTER_WIDTH_EM + (suffix ? SUFFIX_WIDTH_EM : 0);
  const fontSize = Math.floor(Math.min(size, maxWidth / widthEm));
  const fontFamily =
    theme.font === 'Inter' && fontSize >= MIN_EXTRA_LIGHT_SIZE
      ? INTERFACE_FONT.extraLight
      : THEME_FONTS[theme.font].numeral;
  const colorStyle = { color: color ?? colors.text };
  return (
    <View style={[styles.row, { gap: (fontSize * scale) / 10 }]}>
      <WidgetText
        size={fontSize}
        allowFontScaling={false}
        style={[
          styles.value,
          colorStyle,
          { fontFamily, lineHeight: fontSize * scale * LINE_HEIGHT_RATIO },
        ]}
      >
        {value}
      </WidgetText>
      {suffix ? (
        <WidgetText
          size={Math.max(fontSize * SUFFIX_SIZE_RATIO, MIN_SUFFIX_SIZE)}
          allowFontScaling={false}
          style={colorStyle}
        >
          {suffix}
        </WidgetText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  value: { writingDirection: 'ltr' },
});

export default Numeral;
