import { useCallback, useState } from 'react';

import type { Day } from '../../entities/day';

/** The day whose column is widened, and a function that widens a day or narrows it again. */
export const useWidenedDay = (): [Day | null, (day: Day) => void] => {
  const [widenedDay, setWidenedDay] = useState<Day | null>(null);
  const toggleDay = useCallback((day: Day) => setWidenedDay((current) => (current === day ? null : day)), []);

  return [widenedDay, toggleDay];
};
