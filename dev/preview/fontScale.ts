// Imitates the system's text size setting, which react-native-web ignores.
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import { FONT_SCALE } from './settings';
import { transformProps } from './transformProps';

function scaleText(props: TextProps): TextProps {
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(FONT_SCALE, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      {
        fontSize: fontSize && fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      },
    ],
  };
}

if (FONT_SCALE !== 1) {
  Dimensions.get('window').fontScale = FONT_SCALE;
  transformProps(Text, scaleText);
  transformProps(TextInput, scaleText);
}
