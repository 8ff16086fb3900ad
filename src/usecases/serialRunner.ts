/**
 * Returns a function that requests a run of `task`, and resolves after a run that started after the request. Runs are
 * asynchronous and never overlap, and the requests that arrive during one share the next.
 */
export const createSerialRunner = (
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): (() => Promise<void>) => {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  const startQueuedRun = (): Promise<void> => {
    isRunQueued = false;
    return task();
  };

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startQueuedRun).catch(onError);
    }
    return lastRun;
  };
};
