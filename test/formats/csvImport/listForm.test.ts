import { buildListText, readCsv, readSlots } from '../../csvFiles';

const MATH_SLOT = 'Mon 9:00-10:30 Math';

test('a row becomes a weekly event with its location and notes', async () => {
  const { schedule } = await readCsv('Subject,Day,Start,End,Room,Notes\nMath,Monday,9:00,10:30,1030,"Ruler, pen"');

  expect(schedule.candidates).toEqual([
    expect.objectContaining({ title: 'Math', day: 1, location: '1030', notes: 'Ruler, pen', isOneOff: false }),
  ]);
});

test.each([
  ['semicolons', 'Title;Day;Start;End\nMath;Monday;9:00;10:30'],
  ['tabs', 'Title\tDay\tStart\tEnd\nMath\tMonday\t9:00\t10:30'],
  ['pipes', 'Title|Day|Start|End\nMath|Monday|9:00|10:30'],
  ['Excel’s delimiter line', 'sep=;\nTitle;Day;Start;End\nMath;Monday;9:00;10:30'],
  ['a byte order mark and CRLF', '\uFEFF"Title",Day,Start,End\r\nMath,Monday,9:00,10:30\r\n'],
  ['a title with commas', 'Year 9, spring, 2027\nTitle;Day;Start;End\nMath;Monday;9:00;10:30'],
  ['empty rows and columns', '\n,,,,\n,Title,Day,Start,End,\n\n,Math,Monday,9:00,10:30,\n,,,,'],
  ['other letter case', 'TITLE,day,START,end\nMath,MONDAY,9:00,10:30'],
  ['another column order', 'End,Start,Day,Title\n10:30,9:00,Mon,Math'],
  ['no header', 'Math,Mon,9:00,10:30'],
  ['unknown headers', 'Mitä,Päivä,Alku,Loppu\nMath,maanantai,9.00,10.30'],
  ['one column of ranges', 'Title,Day,Time\nMath,Mon,9:00-10:30'],
  ['a course code beside the course', 'Course code,Course,Day,Time\nM1,Math,Mon,9:00-10:30'],
])('a list with %s is read', async (_trait, text) => {
  expect(await readSlots(text)).toEqual([MATH_SLOT]);
});

test('the title above the header is the suggested name', async () => {
  expect((await readCsv(`Year 9,,,\n${buildListText('Math,Mon,9:00,10:30')}`)).schedule.suggestedName).toBe('Year 9');
});

test('a column that is not imported is named', async () => {
  const { schedule } = await readCsv('Title,Day,Time,Teacher\nMath,Mon,9:00-10:30,Ms Lee');

  expect(schedule.notices).toEqual(['Columns that aren’t imported: “Teacher”.']);
});

test('a long title is shortened with a notice', async () => {
  const { schedule } = await readCsv(buildListText(`${'x'.repeat(70)},Mon,9:00,10:30`));

  expect(schedule.candidates[0].title).toHaveLength(60);
  expect(schedule.notices).toEqual([expect.stringMatching('shortened')]);
});

describe('an unusable row', () => {
  test.each([
    [',Tue,9:00,10:00', 'It has no title'],
    ['Art,,9:00,10:00', 'It has no day'],
    ['Art,Someday,9:00,10:00', '“Someday” isn’t a clear day'],
    ['Art,Tue,25:00,26:00', '“25:00” isn’t a time'],
    ['Art,Tue,9:00,', 'It has no end time'],
    ['Art,Tue,15:00,14:00', 'It ends before it starts'],
    ['Art,Tue,9:00,9:02', 'It’s shorter than 5 minutes'],
    ['Art,design,Tue,9:00,10:00', 'It has more cells than the header'],
    ['"Art,Tue,9:00,10:00', 'It has a stray quotation mark'],
  ])('%s is listed with its line and reason', async (row, reason) => {
    const { schedule } = await readCsv(buildListText('Math,Mon,9:00,10:30', row, 'Gym,Fri,9:00,10:30'));

    expect(schedule.omissions).toEqual([
      { source: expect.stringMatching(/^Line 3\b/), reason: expect.stringMatching(reason) },
    ]);
    expect(schedule.candidates).toHaveLength(2);
  });

  test('has a line number that counts empty lines and those inside a cell', async () => {
    const { schedule } = await readCsv(buildListText('"Math\nset 1",Mon,9:00,10:30', '', 'Art,Tue,9:00,'));

    expect(schedule.omissions[0].source).toMatch(/^Line 5:/);
  });
});

describe('dated rows', () => {
  test('on the same weekday become one event that keeps its dates', async () => {
    const rows = ['2027-03-15', '2027-03-22', '2027-04-05'].map((date) => `Lab,${date},9:00,10:00`);

    expect((await readCsv(buildListText(...rows))).schedule.candidates).toMatchObject([
      { day: 1, firstDate: '2027-03-15', lastDate: '2027-04-05', skippedDates: ['2027-03-29'] },
    ]);
  });

  test.each(['2027/3/15', '15.03.2027', '3/15/27', '15 March 2027', 'Mon Mar 15 2027', '15-Mar-27'])(
    'can be written as %s',
    async (date) => {
      expect(await readSlots(buildListText(`Math,${date},9:00,10:30`))).toEqual([MATH_SLOT]);
    },
  );

  test('can have the date and the time in one cell', async () => {
    expect(await readSlots('Title,Start,End\nMath,2027-03-15 09:00,2027-03-15T10:30:00')).toEqual([MATH_SLOT]);
  });

  test('can have a start date and an end date', async () => {
    const text = 'Subject,Start Date,Start Time,End Date,End Time\nMath,3/15/2027,9:00 AM,3/15/2027,10:30 AM';

    expect(await readSlots(text)).toEqual([MATH_SLOT]);
  });
});

test.each(['Milk, eggs, bread', 'Name,Price\nTea,2.50', 'See you on Monday at 9:00'])(
  '%j is not a timetable',
  async (text) => {
    expect(await readCsv(text)).toMatchObject({ status: 'failed' });
  },
);

test('dates saved as a spreadsheet’s serial numbers are listed with the reason', async () => {
  const { schedule } = await readCsv('Title,Date,Start,End\nMath,46461,9:00,10:00');

  expect(schedule.omissions[0].reason).toMatch('“46461” isn’t a clear day or date');
});

test('dated rows whose titles differ only in letter case are one event', async () => {
  const text = buildListText('Lab,2027-03-15,9:00,10:00', 'LAB,2027-03-22,9:00,10:00');

  expect(await readSlots(text)).toEqual(['Mon 9:00-10:00 Lab']);
});

test('a row that ends days later is listed instead of being shortened', async () => {
  const { schedule } = await readCsv('Title,Start,End\nTrip,2027-03-15 9:00,2027-03-17 10:00');

  expect(schedule.omissions[0].reason).toBe('It lasts several days');
});

test('a title such as T1 is not taken for a time', async () => {
  expect(await readSlots(buildListText('T1,Mon,9:00,10:00'))).toEqual(['Mon 9:00-10:00 T1']);
});
