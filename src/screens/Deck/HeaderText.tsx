import { StyleSheet } from 'react-native';
import Text from '../../components/Text';
import { useTokens } from '../../hooks/useTokens';

interface HeaderTextProps {
  kind: keyof typeof KINDS;
  children: string;
}

const KINDS = {
  title: { variant: 'panelTitle', colorName: 'text', fontSize: 17 },
  smallTitle: { variant: 'label', colorName: 'text', fontSize: 11 },
  caption: { variant: 'caption', colorName: 'textSecondary', fontSize: 12 },
  highlight: { variant: 'label', colorName: 'accent', fontSize: 12 },
} as const;

/** The header's rectangle cannot grow, so text follows the system's font scale only this far. */
const MAX_FONT_SCALE = 1.2;

/** One line of text directly on the deck's background. */
const HeaderText = ({ kind, children }: HeaderTextProps) => {
  const { variant, colorName, fontSize } = KINDS[kind];
  const color = useTokens().deck[colorName];
  return (
    <Text
      role={colorName === 'text' ? 'heading' : undefined}
      variant={variant}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, { color, fontSize }]}
    >
      {children}
    </Text>
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});

export default HeaderText;
