import { useMemo, type ReactNode } from 'react';
import { TokensContext } from '../hooks/useTokens';
import type { Theme } from '../types/theme';
import { deriveTokens } from '../utils/tokens';

interface ThemeProviderProps {
  theme: Theme;
  children: ReactNode;
}

/** Nest one to preview a theme that is not the active one. */
const ThemeProvider = ({ theme, children }: ThemeProviderProps) => {
  const tokens = useMemo(() => deriveTokens(theme), [theme]);
  return <TokensContext value={tokens}>{children}</TokensContext>;
};

export default ThemeProvider;
