import { describeAlert, replaceAlert } from '../../src/entities/alert';
import { buildAlert } from '../builders';

test.each([
  [0, 'At start · Chime'],
  [10, '10 min before · Chime'],
  [90, '1 h 30 min before · Chime'],
  [1440, '1 day before · Chime'],
])('an offset of %i minutes reads "%s"', (offsetMin, expected) => {
  expect(describeAlert(buildAlert({ offsetMin }))).toBe(expected);
});

test('filling the first slot keeps the alerts in slot order', () => {
  expect(replaceAlert([buildAlert({ slot: 2 })], 1, buildAlert()).map(({ slot }) => slot)).toEqual([1, 2]);
});

test('emptying a slot keeps the other alert in its slot', () => {
  expect(replaceAlert([buildAlert(), buildAlert({ slot: 2 })], 1, null)).toEqual([buildAlert({ slot: 2 })]);
});
