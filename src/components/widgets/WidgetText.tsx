import { createContext, useContext, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import Text from '../Text';

interface WidgetTextProps extends ComponentProps<typeof Text> {
  /** The font size before scaling. */
  size: number;
}

/** Multiplies every length inside a widget, so that one design serves phones and tablets. */
export const WidgetScaleContext = createContext(1);

const LINE_HEIGHT_RATIO = 1.35;
/** Widgets cannot scroll or grow, so they follow the system's text size only this far. */
export const MAX_WIDGET_FONT_SCALE = 1.15;

const WidgetText = ({ size, style, ...textProps }: WidgetTextProps) => {
  const fontSize = size * useContext(WidgetScaleContext);
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_WIDGET_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  text: { maxWidth: '100%', flexShrink: 0 },
});

export default WidgetText;
