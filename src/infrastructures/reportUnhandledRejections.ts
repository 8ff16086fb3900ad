// React Native's type declarations omit these two methods.
type Hermes = {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
};
type ErrorReporter = typeof ErrorUtils & { reportError: (error: unknown) => void };

/**
 * Passes each unhandled promise rejection to the global error handler, as a non-fatal error. React Native tracks
 * rejections only in development builds, and bypasses that handler.
 */
export const reportUnhandledRejections = (): void =>
  (HermesInternal as Hermes).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => (ErrorUtils as ErrorReporter).reportError(reason),
  });
