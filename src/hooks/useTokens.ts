import { createContext, useContext } from 'react';
import type { Tokens } from '../utils/tokens';

export const TokensContext = createContext<Tokens | null>(null);

export function useTokens(): Tokens {
  const tokens = useContext(TokensContext);
  if (!tokens) {
    throw new Error('useTokens requires a ThemeProvider');
  }
  return tokens;
}
