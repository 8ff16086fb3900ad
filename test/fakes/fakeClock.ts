/**
 * Stands still at Wednesday 2027-03-10, 9:41 local time, until `setNow` is called. Its timers fire only in `runTimers`,
 * so none outlives its test.
 */
export const createFakeClock = () => {
  let now = new Date(2027, 2, 10, 9, 41);
  const timers = new Set<{ callback: () => unknown }>();

  return {
    timers,
    setNow: (date: Date) => {
      now = date;
    },
    /** Fires each pending timer, whatever its delay, and waits for its callback. */
    runTimers: async () => {
      const dueTimers = [...timers];
      timers.clear();
      for (const { callback } of dueTimers) await callback();
    },

    getNow: () => now,
    waitUntilIdle: async () => {},
    startTimer: (callback: () => unknown) => {
      const timer = { callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
};
