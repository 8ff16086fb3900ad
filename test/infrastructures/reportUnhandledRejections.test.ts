import { reportUnhandledRejections } from '../../src/infrastructures/reportUnhandledRejections';

test('the tracker passes an unhandled rejection to the global handler as a non-fatal error', () => {
  const enablePromiseRejectionTracker = jest.fn();
  const globalHandler = jest.fn();
  const reason = new Error('rejected');
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  ErrorUtils.setGlobalHandler(globalHandler);

  reportUnhandledRejections();
  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, reason);

  expect(globalHandler).toHaveBeenCalledWith(reason, false);
});
