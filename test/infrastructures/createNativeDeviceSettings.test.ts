import { Appearance } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import { createNativeDeviceSettings } from '../../src/infrastructures/createNativeDeviceSettings';

jest.mock('react-native-localize', () => ({ getTimeZone: () => 'Asia/Seoul', uses24HourClock: jest.fn() }));

const deviceSettings = createNativeDeviceSettings();

test.each([true, false])('uses24HourClock returns %s when the device does', (is24Hour) => {
  jest.mocked(uses24HourClock).mockReturnValue(is24Hour);

  expect(deviceSettings.uses24HourClock()).toBe(is24Hour);
});

test('getTimeZone returns the time zone of the device', () => {
  expect(deviceSettings.getTimeZone()).toBe('Asia/Seoul');
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s theme sets the native color scheme to %s', (theme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceSettings.setColorScheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
