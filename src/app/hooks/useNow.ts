import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServiceContext';

/** The current time, updated at the start of each minute and when the app returns to the foreground. */
export const useNow = (): Date => {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = () => setNow(clock.getNow());
    const timeoutId = setTimeout(updateNow, millisecondsInMinute - (now.getTime() % millisecondsInMinute));
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && updateNow());

    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock, now]);

  return now;
};
