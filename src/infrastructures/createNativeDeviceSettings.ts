import { Appearance } from 'react-native';
import { getCountry, getTimeZone, uses24HourClock } from 'react-native-localize';

import type { DeviceSettings } from '../clients/deviceSettings';

export const createNativeDeviceSettings = (): DeviceSettings => ({
  uses24HourClock,
  getTimeZone,
  getRegionCode: getCountry,
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
});
