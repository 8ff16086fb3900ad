export type Clock = {
  getNow: () => Date;
  /** Resolves once pending input and rendering have been handled. */
  waitUntilIdle: () => Promise<void>;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
};
