import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServiceContext';
import { useForegroundListener } from './useForegroundListener';

/** The current time, updated at the start of each minute and when the app returns to the foreground. */
export const useNow = (): Date => {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useForegroundListener(() => setNow(clock.getNow()));

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timeoutId = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [clock, now]);

  return now;
};
