import type { Clock } from '../../src/clients/clock';

/** Runs at normal speed from `startTime`, a local date and time such as `2027-03-10T09:41`. `null` is the real time. */
export const createBrowserClock = (startTime: string | null): Clock => {
  const offsetMs = startTime === null ? 0 : Date.parse(startTime) - Date.now();
  if (Number.isNaN(offsetMs)) throw new Error(`Expected "now" in the form 2027-03-10T09:41, received "${startTime}".`);

  return {
    getNow: () => new Date(Date.now() + offsetMs),
    waitUntilIdle: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
    startTimer: (callback, delayMs) => {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
};
