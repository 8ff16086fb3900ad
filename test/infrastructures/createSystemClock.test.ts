import { createSystemClock } from '../../src/infrastructures/createSystemClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('getNow returns the system time at the moment of the call', () => {
  const clock = createSystemClock();

  jest.setSystemTime(new Date('2027-03-10T09:41'));

  expect(clock.getNow()).toEqual(new Date('2027-03-10T09:41'));
});
