import type { Clock } from '../clients/clock';

export const createSystemClock = (): Clock => ({
  getNow: () => new Date(),
  waitUntilIdle: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
  startTimer: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
});
