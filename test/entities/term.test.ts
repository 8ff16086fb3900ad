import { formatTerm } from '../../src/entities/term';

it.each([
  [null, null, 'Not set'],
  ['2027-09-07', null, 'From 7 Sep'],
  [null, '2028-01-21', 'Until 21 Jan 2028'],
  ['2027-09-07', '2027-09-24', '7–24 Sep'],
  ['2027-09-07', '2027-12-17', '7 Sep–17 Dec'],
  ['2027-09-07', '2028-09-01', '7 Sep 2027–1 Sep 2028'],
])('formats the term from %s to %s as "%s"', (termStartDate, termEndDate, expected) => {
  expect(formatTerm({ termStartDate, termEndDate }, '2027-03-10')).toBe(expected);
});
