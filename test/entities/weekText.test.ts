import { EVERY_WEEK } from '../../src/entities/recurrence';
import { describeOwnDates, formatMonths } from '../../src/entities/weekText';

it('names both months of a week that reaches into the next', () => {
  expect(formatMonths({ firstDate: '2027-03-29', lastDate: '2027-04-02' })).toBe('Mar–Apr');
});

it.each([
  [{}, ''],
  [{ lastDate: '2027-04-02' }, 'Until 2 Apr'],
  [{ firstDate: '2027-03-01', skippedDates: ['2027-03-08'] }, 'From 1 Mar · Skips 8 Mar'],
  [{ skippedDates: ['2027-03-08', '2027-03-15', '2027-03-22'] }, 'Skips 3 dates'],
])('describes the dates %j as "%s"', (dates, expectedText) => {
  expect(describeOwnDates({ ...EVERY_WEEK, ...dates })).toBe(expectedText);
});
