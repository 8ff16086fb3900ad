import { Appearance } from 'react-native';
import { getTimeZone, uses24HourClock } from 'react-native-localize';

import type { DeviceSettings } from '../clients/deviceSettings';

export const createNativeDeviceSettings = (): DeviceSettings => ({
  uses24HourClock,
  getTimeZone,
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
});
