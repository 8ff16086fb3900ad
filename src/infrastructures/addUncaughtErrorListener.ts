const LISTENER_TIMEOUT_MS = 1000;

/**
 * Calls `listener` for each uncaught JavaScript error, then the previous global handler. That handler ends the process
 * on a fatal error, so it runs after `listener` settles, or after `LISTENER_TIMEOUT_MS`.
 */
export const addUncaughtErrorListener = (listener: (error: unknown) => Promise<unknown>): void => {
  const previousHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const timeout = new Promise((resolve) => setTimeout(() => resolve(undefined), LISTENER_TIMEOUT_MS));
    const callPreviousHandler = () => previousHandler(error, isFatal);
    Promise.race([listener(error), timeout]).then(callPreviousHandler, callPreviousHandler);
  });
};
