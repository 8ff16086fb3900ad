import { createWriteQueue } from '../../src/repositories/writeQueue';

const setUpQueue = () => {
  const onFailureChange = jest.fn();
  return { queue: createWriteQueue({ onError: jest.fn(), onFailureChange }), onFailureChange };
};
const createSuccessfulOperation = () => jest.fn().mockResolvedValue(undefined);
const createFailingOperation = () => jest.fn().mockRejectedValue(new Error('disk full'));

it('starts an operation at once', () => {
  const operation = createSuccessfulOperation();

  setUpQueue().queue.enqueue('a', operation);

  expect(operation).toHaveBeenCalledTimes(1);
});

it('runs only the newest of the operations that wait for a key', async () => {
  const { queue } = setUpQueue();
  const operations = [createSuccessfulOperation(), createSuccessfulOperation(), createSuccessfulOperation()];

  operations.forEach((operation) => queue.enqueue('a', operation));
  await queue.waitUntilIdle();

  expect(operations.map((operation) => operation.mock.calls.length)).toEqual([1, 0, 1]);
});

it('does not hold one key back for another', () => {
  const { queue } = setUpQueue();
  const operation = createSuccessfulOperation();

  queue.enqueue('a', () => new Promise(() => {}));
  queue.enqueue('b', operation);

  expect(operation).toHaveBeenCalledTimes(1);
});

it('never retries an operation that a newer one has replaced', async () => {
  const { queue } = setUpQueue();
  const staleOperation = createFailingOperation();
  queue.enqueue('a', staleOperation);
  queue.enqueue('a', createSuccessfulOperation());
  await queue.waitUntilIdle();

  queue.retryFailed();

  expect(staleOperation).toHaveBeenCalledTimes(1);
});

it('reports a failure until that key is written', async () => {
  const { queue, onFailureChange } = setUpQueue();
  queue.enqueue('a', createFailingOperation());
  await queue.waitUntilIdle();

  queue.enqueue('b', createSuccessfulOperation());
  await queue.waitUntilIdle();

  expect(onFailureChange).toHaveBeenLastCalledWith(true);
});
