import { Appearance } from 'react-native';
import { getCountry, uses24HourClock } from 'react-native-localize';

import { createNativeDeviceSettings } from '../../src/infrastructures/createNativeDeviceSettings';

jest.mock('react-native-localize', () => ({ getCountry: jest.fn(), uses24HourClock: jest.fn() }));

const deviceSettings = createNativeDeviceSettings();

test.each([true, false])('uses24HourClock returns %s when the device does', (is24Hour) => {
  jest.mocked(uses24HourClock).mockReturnValue(is24Hour);

  expect(deviceSettings.uses24HourClock()).toBe(is24Hour);
});

test('getTimeZone returns the time zone that Intl resolves', () => {
  const options = { ...new Intl.DateTimeFormat().resolvedOptions(), timeZone: 'US/Pacific' };
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce(options);

  expect(deviceSettings.getTimeZone()).toBe('US/Pacific');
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

test('getRegionCode returns the country of the device', () => {
  jest.mocked(getCountry).mockReturnValue('US');

  expect(deviceSettings.getRegionCode()).toBe('US');
});
