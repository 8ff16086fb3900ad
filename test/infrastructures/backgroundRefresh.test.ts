const loadAdapter = (nativeModule) => {
  jest.resetModules();
  jest.doMock('../../src/infrastructures/specs/NativeBackgroundRefreshIOS', () => ({
    NativeBackgroundRefreshIOS: nativeModule,
  }));
  return require('../../src/infrastructures/backgroundRefresh');
};

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** iOS starts `taskCount` tasks, each as soon as JavaScript waits for one. */
const createIosModule = (taskCount) => {
  let remainingCount = taskCount;
  return { waitForTask: () => new Promise((resolve) => remainingCount-- > 0 && resolve()), finishTask: jest.fn() };
};

test('on Android, the refresh is the headless task that the worker starts', () => {
  const { registerBackgroundRefresh } = loadAdapter(null);
  const registerHeadlessTask = jest.spyOn(require('react-native').AppRegistry, 'registerHeadlessTask');
  const refresh = jest.fn();

  registerBackgroundRefresh(refresh);

  const [[taskKey, getTask]] = registerHeadlessTask.mock.calls;
  expect([taskKey, getTask()]).toEqual(['BackgroundRefresh', refresh]);
});

test('on iOS, each task runs one refresh and is finished', async () => {
  const nativeModule = createIosModule(2);
  const refresh = jest.fn(async () => {});

  loadAdapter(nativeModule).registerBackgroundRefresh(refresh);
  await flushPromises();

  expect(refresh).toHaveBeenCalledTimes(2);
  expect(nativeModule.finishTask).toHaveBeenCalledTimes(2);
});

test('on iOS, a task is not finished while the refresh runs', async () => {
  const nativeModule = createIosModule(1);

  loadAdapter(nativeModule).registerBackgroundRefresh(() => new Promise(() => {}));
  await flushPromises();

  expect(nativeModule.finishTask).not.toHaveBeenCalled();
});
