import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies, radii, type Theme } from './theme';

const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 } });

export const createPaperTheme = ({ colorScheme, colors }: Theme, isMotionReduced: boolean): MD3Theme => {
  const raisedSurface = colorScheme === 'dark' ? colors.field : colors.background;

  return {
    // Paper's Babel plugin cannot import MD3DarkTheme without the whole library.
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    fonts,
    roundness: radii.field,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.field,
      onSurfaceVariant: colors.secondaryText,
      onSurfaceDisabled: colors.disabledText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.inverseAccent,
      outline: colors.control,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.backdrop,
      // Menus use level 2 and dialogs level 3.
      elevation: { ...DefaultTheme.colors.elevation, level2: raisedSurface, level3: colors.background },
    },
  };
};
