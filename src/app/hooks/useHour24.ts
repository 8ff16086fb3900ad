import { useServices } from '../contexts/ServiceContext';
import { useSettings } from './useSettings';

/** The user's time format, or the device's if the user has not chosen one. */
export const useHour24 = (): boolean => {
  const { deviceSettings } = useServices();

  return useSettings().hour24 ?? deviceSettings.uses24HourClock();
};
