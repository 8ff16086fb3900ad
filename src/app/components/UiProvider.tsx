import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarProvider } from '../contexts/SnackbarContext';
import { ThemeProvider } from '../contexts/ThemeContext';
import { useAppColorScheme } from '../hooks/useAppColorScheme';
import { createPaperTheme } from '../styles/paperTheme';
import { themes } from '../styles/theme';

/** The providers that the components of this directory need, except `ModalStackProvider`. */
export const UiProvider = ({ children }: PropsWithChildren): ReactElement => {
  const colorScheme = useAppColorScheme();
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => createPaperTheme(themes[colorScheme], isMotionReduced),
    [colorScheme, isMotionReduced],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        <ThemeProvider colorScheme={colorScheme}>
          {/* PaperProvider would override the animation scale of the theme, and with it Reduce Motion. */}
          <PaperThemeProvider theme={paperTheme}>
            <SnackbarProvider>{children}</SnackbarProvider>
          </PaperThemeProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
