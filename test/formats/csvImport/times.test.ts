import { buildListText, readCsv, readSlots } from '../../csvFiles';

test.each([
  ['9:00', '10:30', '9:00-10:30'],
  ['9.00', '10.30', '9:00-10:30'],
  ['0900', '1030', '9:00-10:30'],
  ['09:00:00', '10:30:00', '9:00-10:30'],
  ['9h', '10h30', '9:00-10:30'],
  ['9', '10', '9:00-10:00'],
  ['9 AM', '1:15 p.m.', '9:00-13:15'],
  ['12 AM', '12 PM', '0:00-12:00'],
  ['9:27', '10:17', '9:27-10:17'],
  ['1', '2:30 PM', '13:00-14:30'],
  ['11', '1 PM', '11:00-13:00'],
  ['2:00', '3:00', '14:00-15:00'],
  ['9:00 – 10:30', '', '9:00-10:30'],
  ['Evening (7:00-8:00 p.m.)', '', '19:00-20:00'],
  ['오전 9:00', '오후 1:00', '9:00-13:00'],
  ['9時00分', '午後1時30分', '9:00-13:30'],
])('%s to %s is %s', async (start, end, expectedRange) => {
  expect(await readSlots(buildListText(`Math,Mon,${start},${end}`))).toEqual([`Mon ${expectedRange} Math`]);
});

test('reading a time as afternoon comes with a notice', async () => {
  expect((await readCsv(buildListText('Math,Mon,2:00,3:00'))).schedule.notices).toEqual([
    expect.stringMatching('afternoon'),
  ]);
});

test('an early time stays early in a file with 24-hour times', async () => {
  expect(await readSlots(buildListText('Swim,Mon,5:00,6:00', 'Math,Mon,14:00,15:00'))).toContain('Mon 5:00-6:00 Swim');
});

test('an overnight row is split at midnight', async () => {
  const { schedule } = await readCsv(buildListText('Shift,Fri,22:00,06:00'));

  expect(schedule.candidates).toMatchObject([
    { day: 5, startMin: 1320, endMin: 1440 },
    { day: 6, startMin: 0, endMin: 360 },
  ]);
});

test('a cell with two ranges is listed instead of losing the second', async () => {
  const { schedule } = await readCsv(buildListText('Art,Tue,9:00,10:00', 'Math,Mon,9:00-10:00 and 14:00-15:00'));

  expect(schedule.omissions).toMatchObject([{ source: expect.stringMatching(/^Line 3/) }]);
});
