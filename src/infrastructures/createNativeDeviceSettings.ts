import { Appearance } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import type { DeviceSettings } from '../clients/deviceSettings';

export const createNativeDeviceSettings = (): DeviceSettings => ({
  uses24HourClock,
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
});
