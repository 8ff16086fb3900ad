import { createSystemClock } from '../../src/infrastructures/createSystemClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('getNow returns the system time at the moment of the call', () => {
  const clock = createSystemClock();

  jest.setSystemTime(new Date('2027-03-10T09:41'));

  expect(clock.getNow()).toEqual(new Date('2027-03-10T09:41'));
});

test('a cancelled timer does not fire', () => {
  const callback = jest.fn();
  const cancelTimer = createSystemClock().startTimer(callback, 300);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
