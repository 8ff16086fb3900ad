import type { ThemePreference } from '../entities/settings';

export type DeviceSettings = {
  uses24HourClock: () => boolean;
  /** An IANA name such as `Europe/Berlin`. It follows a change at once, unlike `Date` on Hermes. */
  getTimeZone: () => string;
  /** An ISO 3166-1 code, such as "US". */
  getRegionCode: () => string;
  /** Makes native controls (pickers, keyboards, share sheets) use `theme`. */
  setColorScheme: (theme: ThemePreference) => void;
};
