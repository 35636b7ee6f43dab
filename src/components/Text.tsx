import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { INTERFACE_FONT, MAX_FONT_SCALE } from '../constants/fonts';
import { useTokens } from '../hooks/useTokens';
import type { ToneName } from '../utils/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof styles;
  tone?: ToneName | 'secondary';
}

// "left" means the start of the parent's direction. By default, iOS follows the system's language.
const START_ALIGNMENT = { textAlign: 'left' } as const;

const Text = ({
  variant = 'body',
  tone = 'neutral',
  style,
  ...textProps
}: TextProps) => {
  const { colors, tones } = useTokens();
  const color =
    tone === 'secondary' ? colors.textSecondary : tones[tone].foreground;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[START_ALIGNMENT, styles[variant], { color }, style]}
    />
  );
};

const styles = StyleSheet.create({
  headline: { fontFamily: INTERFACE_FONT.bold, fontSize: 26 },
  title: { fontFamily: INTERFACE_FONT.bold, fontSize: 22 },
  panelTitle: { fontFamily: INTERFACE_FONT.bold, fontSize: 17 },
  rowTitle: { fontFamily: INTERFACE_FONT.semiBold, fontSize: 16 },
  row: { fontFamily: INTERFACE_FONT.regular, fontSize: 16 },
  button: { fontFamily: INTERFACE_FONT.semiBold, fontSize: 15 },
  body: { fontFamily: INTERFACE_FONT.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: INTERFACE_FONT.semiBold, fontSize: 13 },
  caption: { fontFamily: INTERFACE_FONT.regular, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: INTERFACE_FONT.bold,
    fontSize: 11,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  numeral: {
    fontFamily: INTERFACE_FONT.extraLight,
    fontSize: 44,
    fontVariant: ['tabular-nums'],
  },
});

export default Text;
