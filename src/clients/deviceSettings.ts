import type { ThemePreference } from '../entities/settings';

export type DeviceSettings = {
  uses24HourClock: () => boolean;
  /** Makes native controls (pickers, keyboards, share sheets) use `theme`. */
  setColorScheme: (theme: ThemePreference) => void;
};
