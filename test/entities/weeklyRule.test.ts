import { shiftDate } from '../../src/entities/isoDate';
import { splitIntoWeeklyRules } from '../../src/entities/weeklyRule';

/** Splits the Mondays that are `weekOffsets` weeks after 1 March. */
const splitWeeks = (weekOffsets) =>
  splitIntoWeeklyRules(
    weekOffsets.map((offset) => shiftDate('2027-03-01', offset * 7)),
    () => true,
  );

test('every second week is one rule', () => {
  expect(splitWeeks([0, 2, 4])).toEqual([{ firstDate: '2027-03-01', weekInterval: 2, occurrenceCount: 3 }]);
});

test('two weeks of three are one rule each', () => {
  expect(splitWeeks([0, 1, 3, 4, 6, 7])).toEqual([
    { firstDate: '2027-03-01', weekInterval: 3, occurrenceCount: 3 },
    { firstDate: '2027-03-08', weekInterval: 3, occurrenceCount: 3 },
  ]);
});

test('a shifted phase starts another rule with the same interval', () => {
  expect(splitWeeks([0, 2, 4, 7, 9])).toEqual([
    { firstDate: '2027-03-01', weekInterval: 2, occurrenceCount: 3 },
    { firstDate: '2027-04-19', weekInterval: 2, occurrenceCount: 2 },
  ]);
});

test('a repeated date is kept in a rule of its own', () => {
  expect(splitWeeks([0, 1, 1]).map((rule) => rule.occurrenceCount)).toEqual([2, 1]);
});
