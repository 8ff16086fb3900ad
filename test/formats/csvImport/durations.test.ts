import { readCsv, readSlots } from '../../csvFiles';

const buildText = (header, duration, start = '9:00') => `Title;Day;Start;${header}\nMath;Mon;${start};${duration}`;

test.each([
  ...['90', '90 min', '90 mins.', '1:30', '01:30:00', '1h30', '1 h 30 min', '1.5', '1,5 h', '1.5 hours'].map(
    (duration) => ['Duration', duration],
  ),
  ['Length (hours)', '1.50'],
  ['Dauer', '90 Minuten'],
  ['Hours', '1.5'],
  ['Hours', '1:30'],
  ['Minutes', '90'],
])('under "%s", "%s" is an hour and a half', async (header, duration) => {
  expect(await readSlots(buildText(header, duration))).toEqual(['Mon 9:00-10:30 Math']);
});

test('a whole number under "Hours" is not an end time', async () => {
  expect(await readSlots(buildText('Hours', '2'))).toEqual(['Mon 9:00-11:00 Math']);
});

test('the unit in the header prevails over the size of the numbers', async () => {
  expect(await readSlots(buildText('Duration (min)', '5'))).toEqual(['Mon 9:00-9:05 Math']);
});

test('small numbers without a unit come with a notice', async () => {
  expect((await readCsv(buildText('Duration', '2'))).schedule.notices).toEqual([expect.stringMatching('as hours')]);
});

test('a duration can pass midnight', async () => {
  expect(await readSlots(buildText('Duration', '120', '23:00'))).toEqual([
    'Mon 23:00-24:00 Math',
    'Tue 0:00-1:00 Math',
  ]);
});

test('an end time prevails over a duration', async () => {
  expect(await readSlots(buildText('End;Duration', '10:00;45'))).toEqual(['Mon 9:00-10:00 Math']);
});

test.each([
  ['long', '“long” isn’t a duration'],
  ['', 'It has no end time'],
])('a row with the duration "%s" is listed', async (duration, reason) => {
  expect((await readCsv(buildText('Duration', duration))).schedule.omissions).toMatchObject([{ reason }]);
});
