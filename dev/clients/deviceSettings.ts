import type { DeviceSettings } from '../../src/clients/deviceSettings';

export const createBrowserDeviceSettings = (): DeviceSettings => {
  const { hour12, timeZone } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

  return {
    uses24HourClock: () => !hour12,
    getTimeZone: () => timeZone,
    getRegionCode: () => new Intl.Locale(navigator.language).maximize().region ?? '',
    setColorScheme: (theme) => {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  };
};
