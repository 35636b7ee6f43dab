import { StyleSheet } from 'react-native';
import type { Tokens } from '../utils/tokens';
import { useTokens } from './useTokens';

/** Returns a hook for a style sheet that is created once for each theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (tokens: Tokens) => Styles): () => Styles {
  const stylesByTokens = new WeakMap<Tokens, Styles>();
  return function useStyles() {
    const tokens = useTokens();
    const styles =
      stylesByTokens.get(tokens) ?? StyleSheet.create(createStyles(tokens));
    stylesByTokens.set(tokens, styles);
    return styles;
  };
}
