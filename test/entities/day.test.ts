import { formatDays, sortDays } from '../../src/entities/day';

it('orders days from the first day of the week', () => {
  expect(sortDays([0, 1, 6], 6)).toEqual([6, 0, 1]);
});

it.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 5, 6], 'Fri–Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[0, 6], 'Sat, Sun'],
])('formats the days %j as %s', (days, expected) => {
  expect(formatDays(days, 1)).toBe(expected);
});
