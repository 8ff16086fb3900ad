import { listDayNames } from '../../../scripts/dayNames';
import dayNames from '../../../src/formats/csvImport/dayNames.json';
import { createDayParser } from '../../../src/formats/csvImport/dayParser';

const parseAlone = (text) => createDayParser([text])(text);

test('the bundled names are those of the date-fns locales', () => {
  expect(dayNames).toEqual(listDayNames());
});

test.each([
  'WEDNESDAY',
  'Wed.',
  'Wednesdays',
  'Miércoles',
  'miercoles',
  'Mittwoch',
  'quarta-feira',
  'Среда',
  '수요일',
  '周三',
  '水曜',
])('%s is Wednesday', (name) => {
  expect(parseAlone(name)).toEqual([3]);
});

test.each([
  ['MWF', [1, 3, 5]],
  ['TTh', [2, 4]],
  ['TR', [2, 4]],
  ['MTWTF', [1, 2, 3, 4, 5]],
  ['Tues/Thurs', [2, 4]],
  ['Mon and Wed', [1, 3]],
  ['Mon-Wed', [1, 2, 3]],
  ['M-W-F', [1, 3, 5]],
  ['월수금', [1, 3, 5]],
])('%s names several days', (text, expectedDays) => {
  expect(parseAlone(text)).toEqual(expectedDays);
});

test('the other cells decide the language of an abbreviation', () => {
  expect([createDayParser(['Mo', 'Di', 'Do'])('Do'), createDayParser(['lu', 'ju', 'do'])('do')]).toEqual([[4], [0]]);
});

test('an abbreviation on which languages disagree is not guessed', () => {
  expect(parseAlone('Do')).toEqual([]);
});

test('M is not read as Monday among Spanish initials', () => {
  expect(createDayParser(['L', 'M', 'X'])('M')).toEqual([]);
});
