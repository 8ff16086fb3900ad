import { addUncaughtErrorListener } from '../../src/infrastructures/addUncaughtErrorListener';

const error = new Error('uncaught');
const previousHandler = jest.fn();

const reportFatalError = (listener: (error: unknown) => Promise<unknown>) => {
  addUncaughtErrorListener(listener);
  ErrorUtils.getGlobalHandler()(error, true);
  return jest.advanceTimersByTimeAsync(0);
};

beforeEach(() => {
  jest.useFakeTimers();
  previousHandler.mockClear();
  ErrorUtils.setGlobalHandler(previousHandler);
});

test('the handler passes an uncaught error to the listener', async () => {
  const listener = jest.fn(async () => {});

  await reportFatalError(listener);

  expect(listener).toHaveBeenCalledWith(error);
});

test('the handler calls the previous handler with the same arguments', async () => {
  await reportFatalError(async () => {});

  expect(previousHandler.mock.calls).toEqual([[error, true]]);
});

test('the handler does not call the previous handler while the listener is pending', async () => {
  await reportFatalError(() => new Promise(() => {}));

  expect(previousHandler).not.toHaveBeenCalled();
});

test('the handler calls the previous handler after the timeout if the listener never settles', async () => {
  await reportFatalError(() => new Promise(() => {}));

  await jest.runAllTimersAsync();

  expect(previousHandler).toHaveBeenCalledTimes(1);
});

test('the handler calls the previous handler if the listener rejects', async () => {
  await reportFatalError(() => Promise.reject(new Error('listener failed')));

  expect(previousHandler).toHaveBeenCalledWith(error, true);
});
