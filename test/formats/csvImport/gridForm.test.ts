import { readCsv, readSlots } from '../../csvFiles';

test('equal neighbors are merged', async () => {
  expect(await readSlots(',Mon,Tue\n9:00,Math,Art\n9:30,Math,Gym\n10:00,Math,')).toEqual([
    'Mon 9:00-10:30 Math',
    'Tue 9:00-9:30 Art',
    'Tue 9:30-10:00 Gym',
  ]);
});

test('the row before a gap lasts one step', async () => {
  expect(await readSlots(',Mon,Tue\n12:00,Math\n12:30,Math\n15:00,Math')).toEqual([
    'Mon 12:00-13:00 Math',
    'Mon 15:00-15:30 Math',
  ]);
});

test('equal cells with a break between them stay separate', async () => {
  expect(await readSlots('Time,Mon,Tue\n9:00-9:45,Math\n9:55-10:40,Math')).toHaveLength(2);
});

test('rows without AM or PM continue into the evening', async () => {
  expect(await readSlots('Time,Mon,Tue\n12:10-1:10,Math\n5:00-6:00,Art\n7:00-8:00,Gym')).toEqual([
    'Mon 12:10-13:10 Math',
    'Mon 17:00-18:00 Art',
    'Mon 19:00-20:00 Gym',
  ]);
});

test.each([
  ['start and end columns after a period number', 'Period,Start,End,Mon,Tue\n1,8:00,8:45,,Art'],
  ['times inside a label', 'Period,Mon,Tue\nFirst (8:00-8:45),,Art'],
  ['dates in the header', 'Time,Mon 8/3,Tue 9/3\n8:00-8:45,,Art'],
  ['a title above the header', 'Year 9\n\n;lundi;mardi\n8h00-8h45;;Art'],
  ['a class in the corner', 'Class 7B,Mon,Tue\n8:00-8:45,,Art'],
  ['a dash in a free slot', ',Mon,Tue\n8:00-8:45,-,Art'],
])('a grid with %s is read', async (_trait, text) => {
  expect(await readSlots(text)).toEqual(['Tue 8:00-8:45 Art']);
});

test('the second T of a header of initials is Thursday', async () => {
  expect(await readSlots(',M,T,W,T,F\n9:00-10:00,,,,Art,')).toEqual(['Thu 9:00-10:00 Art']);
});

test('the second line of a cell is the location', async () => {
  const { schedule } = await readCsv(',Mon,Tue\n9:00-10:00,"Math\nB204"');

  expect(schedule.candidates).toMatchObject([{ title: 'Math', location: 'B204' }]);
});

test('a row without a time is listed', async () => {
  const { schedule } = await readCsv(',Mon,Tue\n9:00-10:00,Math\nLunch,Club');

  expect(schedule.omissions).toEqual([{ source: 'Line 3: “Lunch, Club”', reason: '“Lunch” isn’t a time' }]);
});

test('inferred end times come with a notice', async () => {
  expect((await readCsv(',Mon,Tue\n9:00,Math\n9:30,Art')).schedule.notices).toEqual([
    expect.stringMatching('30 minutes'),
  ]);
});

test('neighbors that differ only in letter case are merged', async () => {
  expect(await readSlots(',Mon,Tue\n9:00,Math\n9:30,MATH')).toEqual(['Mon 9:00-10:00 Math']);
});

test('a second grid is left out instead of being read with the first one’s days', async () => {
  const { schedule } = await readCsv(',Mon,Tue\n9:00-10:00,Math\n,Wed,Thu\n9:00-10:00,Art');

  expect(schedule.candidates).toMatchObject([{ title: 'Math' }]);
  expect(schedule.omissions.at(-1).reason).toMatch('second grid');
});

test('a ditto mark continues the cell above', async () => {
  expect(await readSlots(',Mon,Tue\n9:00,Math\n10:00,""""')).toEqual(['Mon 9:00-11:00 Math']);
});

test('two weeks side by side come with a notice', async () => {
  const { schedule } = await readCsv(',Mon,Tue,Mon,Tue\n9:00-10:00,Math,,Art');

  expect(schedule.notices).toEqual([expect.stringMatching('several columns.*“Monday”, “Tuesday”')]);
});

test('a cell with times of its own comes with a notice', async () => {
  const { schedule } = await readCsv(',Mon,Tue\n9:00-10:00,Math (9:15-10:45)');

  expect(schedule.notices).toEqual([expect.stringMatching('times of their row.*“Math')]);
});

test('a row without an end does not last through a break row that has no time', async () => {
  expect(await readSlots(',Mon,Tue\n10:00,Art\n11:00,Math\nLunch\n12:30,Gym')).toContain('Mon 11:00-12:00 Math');
});
