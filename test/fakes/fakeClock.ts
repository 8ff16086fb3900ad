/** Stands still at Wednesday 2027-03-10, 9:41 local time, until `setNow` is called. */
export const createFakeClock = () => {
  let now = new Date(2027, 2, 10, 9, 41);
  return {
    getNow: () => now,
    waitUntilIdle: async () => {},
    setNow: (date: Date) => {
      now = date;
    },
  };
};
