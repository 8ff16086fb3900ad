import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo, useState } from 'react';

import { getWallClockTime, toLocalDate } from '../../entities/wallClock';
import { useServices } from '../contexts/ServiceContext';
import { useForegroundListener } from './useForegroundListener';

/**
 * A `Date` whose local fields show the device's clock, updated at the start of each minute and when the app returns to
 * the foreground. It is for display: after a time-zone change on Hermes, its timestamp is not the current one.
 */
export const useNow = (): Date => {
  const { clock, deviceSettings } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useForegroundListener(() => setNow(clock.getNow()));

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timeoutId = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [clock, now]);

  return useMemo(
    () => toLocalDate(getWallClockTime(now.getTime(), deviceSettings.getTimeZone())),
    [deviceSettings, now],
  );
};
