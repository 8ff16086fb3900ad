export type WriteQueue = {
  /** Runs `operation` once the running operation of `key` has settled. Replaces one that is waiting or has failed. */
  enqueue: (key: string, operation: () => Promise<void>) => void;
  retryFailed: () => void;
  /** Resolves when no operation is running, with whether all of them succeeded. */
  waitUntilIdle: () => Promise<boolean>;
};

type Callbacks = {
  onError: (key: string, error: unknown) => void;
  onFailureChange: (hasFailure: boolean) => void;
};

export const createWriteQueue = ({ onError, onFailureChange }: Callbacks): WriteQueue => {
  // The newest operation of a key stays here until it has succeeded.
  const pendingOperations = new Map<string, () => Promise<void>>();
  const activeRuns = new Map<string, Promise<void>>();
  const failedKeys = new Set<string>();

  const runOperation = async (key: string, operation: () => Promise<void>): Promise<void> => {
    try {
      await operation();
      failedKeys.delete(key);
      if (pendingOperations.get(key) === operation) pendingOperations.delete(key);
    } catch (error) {
      failedKeys.add(key);
      onError(key, error);
    }
    onFailureChange(failedKeys.size > 0);
  };

  const startRun = (key: string): void => {
    const operation = pendingOperations.get(key);
    if (!operation || activeRuns.has(key)) return;
    const run = runOperation(key, operation).then(() => {
      activeRuns.delete(key);
      if (pendingOperations.get(key) !== operation) startRun(key);
    });
    activeRuns.set(key, run);
  };

  return {
    enqueue: (key, operation) => {
      pendingOperations.set(key, operation);
      startRun(key);
    },
    retryFailed: () => failedKeys.forEach(startRun),
    waitUntilIdle: async () => {
      while (activeRuns.size > 0) await Promise.all(activeRuns.values());
      return failedKeys.size === 0;
    },
  };
};
