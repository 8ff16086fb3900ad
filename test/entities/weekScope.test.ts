import { toggleWeek } from '../../src/entities/weekScope';

it.each([
  ['narrows every week to one', null, 1, 3, [1]],
  ['replaces the week of a two-week rotation', [0], 1, 2, [1]],
  ['adds a week', [2], 0, 3, [0, 2]],
  ['removes a week', [0, 2], 0, 3, [2]],
  ['keeps the only week', [2], 2, 3, [2]],
  ['turns all weeks into every week', [0, 2], 1, 3, null],
])('toggleWeek %s', (_, weeks, weekIndex, weekCount, expectedWeeks) => {
  expect(toggleWeek(weeks, weekIndex, weekCount)).toEqual(expectedWeeks);
});
