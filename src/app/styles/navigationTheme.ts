import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from './theme';

export const createNavigationTheme = ({ colorScheme, colors }: Theme): NavigationTheme => ({
  ...DefaultTheme,
  dark: colorScheme === 'dark',
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
});
