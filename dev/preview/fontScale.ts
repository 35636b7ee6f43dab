// Imitates the system's text size setting, which react-native-web ignores.
import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import { FONT_SCALE } from './settings';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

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
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleText(props), ref);
  }
}
