import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../contexts/ServiceContext';
import type { ColorScheme } from '../styles/theme';
import { useSettings } from './useSettings';

/** Resolves the theme setting to a color scheme, and applies the setting to native controls. */
export const useAppColorScheme = (): ColorScheme => {
  const { deviceSettings } = useServices();
  const { theme } = useSettings();
  const deviceColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => deviceSettings.setColorScheme(theme), [deviceSettings, theme]);

  return theme === 'system' ? deviceColorScheme : theme;
};
