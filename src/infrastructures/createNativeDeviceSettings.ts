import { Appearance } from 'react-native';
import { getCountry, uses24HourClock } from 'react-native-localize';

import type { DeviceSettings } from '../clients/deviceSettings';
import { getDeviceTimeZone } from './getDeviceTimeZone';

export const createNativeDeviceSettings = (): DeviceSettings => ({
  uses24HourClock,
  getTimeZone: getDeviceTimeZone,
  getRegionCode: getCountry,
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
});
