import { buildListText, readCsv, readSlots } from '../../csvFiles';

const CALENDAR_HEADER = 'Subject,Start Date,Start Time,End Date,End Time';

test.each([
  ['days and times in one cell', 'Course,When,Room\nMath,MW 9:00 AM - 10:00 AM,B204'],
  ['a column of marks for each day', 'Course,Start,End,Mon,Tue,Wed\nMath,9:00,10:00,Y,N,Y'],
  ['each day’s initial in its own column', 'Course,M,T,W,Time\nMath,M,,W,9:00-10:00'],
])('a list with %s is read', async (_trait, text) => {
  expect(await readSlots(text)).toEqual(['Mon 9:00-10:00 Math', 'Wed 9:00-10:00 Math']);
});

test('a merged cell in the first column gives its day to the rows below', async () => {
  expect(await readSlots('Day,Time,Subject\nMon,9:00-10:00,Math\n,10:00-11:00,Art')).toContain('Mon 10:00-11:00 Art');
});

describe('two days with a hyphen and one day between them', () => {
  const text = buildListText('Math,T-Th,9:00,10:00');

  test('are asked about', async () => {
    expect((await readCsv(text)).questions).toMatchObject([{ text: 'Which days are “T-Th”?' }]);
  });

  test.each([
    ['pair', 2],
    ['range', 3],
  ])('answered as a %s give %d events', async (dayHyphen, expectedCount) => {
    expect(await readSlots(text, { dayHyphen })).toHaveLength(expectedCount);
  });
});

describe('a calendar app’s export', () => {
  test.each([
    ['Trip,3/15/2027,9:00 AM,3/17/2027,5:00 PM', 'It lasts several days'],
    ['Holiday,3/15/2027,12:00:00 AM,3/16/2027,12:00:00 AM', 'It lasts all day'],
  ])('lists %s with its reason', async (row, reason) => {
    expect((await readCsv(`${CALENDAR_HEADER}\n${row}`)).schedule.omissions).toMatchObject([{ reason }]);
  });

  test('with a reminder date needs no question', async () => {
    const text = `${CALENDAR_HEADER},Reminder Date\nMath,3/15/2027,9:00,3/15/2027,10:00,3/14/2027`;

    expect(await readSlots(text)).toEqual(['Mon 9:00-10:00 Math']);
  });
});

test('the header of a list with two columns is not reported as an unusable row', async () => {
  expect((await readCsv('Course,Meetings\nMath,MW 9:00-10:00')).schedule.omissions).toEqual([]);
});

test('a second meeting in the same cell is not dropped silently', async () => {
  const { schedule } = await readCsv('Course,When,Room\nArt,Tue 9:00-10:00,A\nMath,Mon 9:00-10:00 / Wed 2-3,B');

  expect(schedule.omissions).toMatchObject([{ source: expect.stringMatching(/^Line 3/) }]);
});

test('a column of exam dates does not replace the weekdays without a question', async () => {
  const text = 'Course,Day,Time,Exam date\nMath,Mon,9:00-10:00,2027-05-12';

  expect((await readCsv(text)).questions).toMatchObject([{ text: 'Which column has the days?' }]);
});

test.each([
  ['Weekdays', 5],
  ['Daily', 7],
  ['Every Monday', 1],
])('the day %s gives %d events', async (dayCell, expectedCount) => {
  expect(await readSlots(buildListText(`Gym,${dayCell},9:00,10:00`))).toHaveLength(expectedCount);
});
