export type Clock = {
  getNow: () => Date;
  /** Resolves once pending input and rendering have been handled. */
  waitUntilIdle: () => Promise<void>;
};
