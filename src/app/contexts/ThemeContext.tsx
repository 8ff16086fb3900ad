import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';

import { type ColorScheme, type Theme, themes } from '../styles/theme';

export const ThemeContext = createContext(themes.light);

/** Can be nested to force one color scheme on a subtree. */
export const ThemeProvider = ({
  colorScheme,
  children,
}: PropsWithChildren<{ colorScheme: ColorScheme }>): ReactElement => (
  <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>
);

export const useTheme = (): Theme => useContext(ThemeContext);
