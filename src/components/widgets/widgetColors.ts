import type { Tokens, ToneName } from '../../utils/tokens';

/** The colors of the parts that appear both on cards and on deck controls. */
export interface WidgetColors {
  text: string;
  hint: string;
  highlight: string;
}

/** Without `tone`, the colors suit an untinted card. */
export function getCardColors(
  { colors, tones }: Tokens,
  tone?: ToneName,
): WidgetColors {
  const highlight = tones[tone ?? 'accent'].foreground;
  return {
    text: colors.text,
    hint: tone ? highlight : colors.textSecondary,
    highlight,
  };
}
