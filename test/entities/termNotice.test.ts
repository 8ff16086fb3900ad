import { describeTermNotice } from '../../src/entities/termNotice';
import { buildTimetable } from '../builders';

const timetable = buildTimetable({
  termStartDate: '2026-09-07',
  termEndDate: '2026-12-23',
  daysOff: [
    { name: 'Autumn break', firstDate: '2026-10-19', lastDate: '2026-10-30' },
    { name: 'Winter break', firstDate: '2026-12-21', lastDate: '2027-01-01' },
  ],
});

it.each([
  ['2026-09-06', 'Term starts 7 Sep'],
  ['2026-09-07', null],
  ['2026-10-20', 'Autumn break · back 2 Nov'],
  ['2026-10-26', 'Autumn break · back Monday'],
  ['2026-12-22', 'Winter break'],
  ['2026-12-24', 'Term has ended'],
])('on %s gives %s', (date, expected) => {
  expect(describeTermNotice(timetable, date)).toBe(expected);
});
