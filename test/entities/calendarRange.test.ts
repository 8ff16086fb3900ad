import {
  calendarExportOptionsSchema,
  getAdjustedLastDate,
  getDefaultExportOptions,
  getSearchRange,
} from '../../src/entities/calendarRange';

const findRangeError = (firstDate, lastDate) =>
  calendarExportOptionsSchema.safeParse({ firstDate, lastDate, includeAlerts: false }).error?.issues[0].message;

test.each([
  ['2027-09-01', '2027-09-01'],
  ['2027-09-01', '2028-08-31'],
  ['2028-02-29', '2029-02-28'],
])('the range from %s to %s is accepted', (firstDate, lastDate) => {
  expect(findRangeError(firstDate, lastDate)).toBeUndefined();
});

test('a year and a day is refused', () => {
  expect(findRangeError('2027-09-01', '2028-09-01')).toBe('Choose at most one year');
});

test('a last day before the first is refused', () => {
  expect(findRangeError('2027-09-01', '2027-08-31')).toBe('End on or after the first day');
});

test.each([
  ['within the range leaves the last day', '2027-03-15', '2027-03-19'],
  ['after the range keeps its length', '2027-09-01', '2027-09-10'],
  ['near the limit ends the range at the limit', '2029-03-05', '2029-03-10'],
])('moving the first day %s', (_name, firstDate, expected) => {
  const range = { firstDate: '2027-03-10', lastDate: '2027-03-19' };

  expect(getAdjustedLastDate(range, firstDate, new Date(2027, 2, 10))).toBe(expected);
});

test('the search covers every date that could be chosen since the timetable was created', () => {
  expect(getSearchRange(new Date(2024, 5, 1).toISOString(), new Date(2027, 2, 10))).toEqual({
    firstDate: '2023-06-01',
    lastDate: '2029-03-10',
  });
});

test.each([
  ['no term', [null, null], ['2027-03-10', '2027-06-29']],
  ['a current term', ['2027-01-11', '2027-05-28'], ['2027-01-11', '2027-05-28']],
  ['only an end', [null, '2027-05-28'], ['2027-03-10', '2027-05-28']],
  ['only a start', ['2027-09-06', null], ['2027-09-06', '2027-12-26']],
  ['a term of two years', ['2026-09-07', '2028-06-30'], ['2027-03-10', '2028-03-09']],
  ['a term too old to be searched', ['2025-01-06', '2025-05-30'], ['2027-03-10', '2027-06-29']],
])('on 10 March 2027, %s %j gives the default dates %j', (_name, [termStartDate, termEndDate], expected) => {
  const { firstDate, lastDate } = getDefaultExportOptions({ termStartDate, termEndDate }, new Date(2027, 2, 10));

  expect([firstDate, lastDate]).toEqual(expected);
});
