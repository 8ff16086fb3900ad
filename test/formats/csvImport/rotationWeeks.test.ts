import { readCsv, readWeeks } from '../../csvFiles';

const EXPECTED_WEEKS = ['Mon Math A', 'Mon Art B', 'Tue Gym'];

const buildList = (header, [first, second, third]) =>
  `Subject,Day,Time,${header}\nMath,Mon,9:00-10:00,${first}\nArt,Mon,9:00-10:00,${second}\nGym,Tue,9:00-10:00,${third}`;

const LIST = buildList('Week', ['A', 'B', '']);

test.each([
  ['Week', ['A', 'B', '']],
  ['WEEK (A/B)', ['a', 'b', 'a/b']],
  ['A/B', ['A', 'B', 'AB']],
  ['Weeks', ['Week A', 'Wk B', 'Both']],
  ['Week no.', ['1', '2', '"1, 2"']],
  ['Rotation', ['W1', 'W2', '1-2']],
  ['Repeats', ['Odd weeks', 'Even weeks', 'Every week']],
  ['Notes', ['Week A only', 'Week B only', '']],
  ['Woche', ['A-Woche', 'B-Woche', 'beide']],
  ['Semaine', ['impaire', 'paire', 'toutes']],
])('a list’s column %s with %j gives the weeks', async (header, cells) => {
  expect(await readWeeks(buildList(header, cells))).toEqual(EXPECTED_WEEKS);
});

test.each([
  ['a letter after the day', 'Subject,Day,Time\nMath,Mon A,9:00-10:00\nArt,MonB,9:00-10:00\nGym,Tue,9:00-10:00'],
  [
    'a label beside the day',
    'Subject,Day,Time\nMath,Monday (Week 1),9:00-10:00\nArt,Week 2 Monday,9:00-10:00\nGym,Tuesday,9:00-10:00',
  ],
  ['a column of titles for each week', 'Day,Time,Week A,Week B\nMon,9:00-10:00,Math,Art\nTue,9:00-10:00,Gym,Gym'],
  [
    'a column of marks for each week',
    'Subject,Day,Time,Week A,Week B\nMath,Mon,9:00-10:00,x\nArt,Mon,9:00-10:00,,x\nGym,Tue,9:00-10:00,x,x',
  ],
  [
    'a row that names each week',
    'Subject,Day,Time\nWeek A\nMath,Mon,9:00-10:00\nGym,Tue,9:00-10:00\nWeek B\nArt,Mon,9:00-10:00\nGym,Tue,9:00-10:00',
  ],
  ['a grid for each week', 'Year 9\nWeek A\n,Mon,Tue\n9:00-10:00,Math,Gym\n\nWeek B\n,Mon,Tue\n9:00-10:00,Art,Gym'],
  ['the week in each grid’s corner', 'Week 1,Mon,Tue\n9:00-10:00,Math,Gym\nWeek 2,Mon,Tue\n9:00-10:00,Art,Gym'],
  ['two weeks side by side', ',Week A,,Week B\nTime,Mon,Tue,Mon,Tue\n9:00-10:00,Math,Gym,Art,Gym'],
  ['a week after each day of the header', 'Time,Mon A,Tue A,Mon B,Tue B\n9:00-10:00,Math,Gym,Art,Gym'],
  ['a number after each day of the header', 'Time,Mon 1,Tue 1,Mon 2,Tue 2\n9:00-10:00,Math,Gym,Art,Gym'],
  ['two grids side by side', 'Week A,,,,Week B\nTime,Mon,Tue,,Time,Mon,Tue\n9:00-10:00,Math,Gym,,9:00-10:00,Art,Gym'],
  ['weeks in a grid’s cell', ',Mon,Tue\n9:00-10:00,"Math (Week A)\nArt (Week B)",Gym'],
  ['two columns under each day', 'Time,Mon,,Tue\n,A,B,A,B\n9:00-10:00,Math,Art,Gym,Gym'],
  ['a grid’s column of weeks', 'Time,Week,Mon,Tue\n9:00-10:00,A,Math,Gym\n,B,Art,Gym'],
  ['days down and a column of weeks', 'Week,Day,9:00-10:00,10:00-11:00\nA,Mon,Math\n,Tue,Gym\nB,Mon,Art\n,Tue,Gym'],
  [
    'days down in each week',
    'Week A,9:00-10:00,10:00-11:00\nMon,Math\nTue,Gym\nWeek B,9:00-10:00,10:00-11:00\nMon,Art\nTue,Gym',
  ],
])('a file with %s gives the weeks and leaves nothing out', async (_trait, text) => {
  expect(await readWeeks(text)).toEqual(EXPECTED_WEEKS);
  expect((await readCsv(text)).schedule).toMatchObject({ omissions: [], notices: [] });
});

describe('the week that is current', () => {
  test('is asked about, and nothing is offered meanwhile', async () => {
    expect(await readCsv(LIST)).toMatchObject({
      questions: [{ text: 'Which week is 8–14 Mar?' }],
      schedule: { candidates: [] },
    });
  });

  test('sets the start of the rotation', async () => {
    expect((await readCsv(LIST, { rotationWeek: '1' })).schedule.rotation).toEqual({
      weekCount: 2,
      startDate: '2027-03-01',
    });
  });

  test('begins on the user’s first day of the week', async () => {
    const { schedule } = await readCsv(LIST, { rotationWeek: '0' }, { weekStart: 0 });

    expect(schedule.rotation.startDate).toBe('2027-03-07');
  });

  test('is offered in the file’s own notation', async () => {
    const [question] = (await readCsv(buildList('Week', ['odd', 'even', '']))).questions;

    expect(question.options[1].label).toBe('Even, shown as week B');
  });

  test('can be none, which imports every event weekly', async () => {
    expect(await readWeeks(LIST, { rotationWeek: 'none' })).toEqual(['Mon Math', 'Mon Art', 'Tue Gym']);
  });
});

test('the highest week decides the length of the rotation', async () => {
  expect(await readWeeks(buildList('Week', ['A', 'C', 'A+B']))).toEqual(['Mon Math A', 'Mon Art C', 'Tue Gym AB']);
});

test('a night shift that passes into the next week runs in that week after midnight', async () => {
  expect(await readWeeks('Title,Day,Time,Week\nShift,Sun,22:00-6:00,A')).toEqual(['Sun Shift A', 'Mon Shift B']);
});

test.each([
  ['every', 'Tue Gym'],
  ['above', 'Tue Gym A'],
])('an empty week in the first column follows the answer %s', async (emptyWeek, expectedWeeks) => {
  const text = 'Week,Day,Time,Subject\nA,Mon,9:00-10:00,Math\n,Tue,9:00-10:00,Gym\nB,Mon,9:00-10:00,Art';

  expect(await readWeeks(text, { emptyWeek })).toContain(expectedWeeks);
});

test('a row with an unclear week is listed with the fix', async () => {
  const { schedule } = await readCsv(buildList('Week', ['A', 'B', 'Fortnightly']));

  expect(schedule.omissions).toMatchObject([{ reason: expect.stringMatching('“Fortnightly” isn’t a clear week') }]);
});

test('a remark that says "a week" does not begin week A', async () => {
  const text = 'Subject,Day,Time\nWeek A\nMath,Mon,9:00-10:00\nWeek B\nPool once a week\nArt,Mon,9:00-10:00';

  expect(await readWeeks(text)).toEqual(['Mon Math A', 'Mon Art B']);
});

test('a footnote that mentions a week does not lengthen the rotation', async () => {
  const text = 'Subject,Day,Time\nWeek 1\nMath,Mon,9:00-10:00\nWeek 2\nArt,Mon,9:00-10:00\nTest in week 4';

  expect((await readCsv(text, { rotationWeek: '0' })).schedule).toMatchObject({
    rotation: { weekCount: 2 },
    omissions: [{ source: expect.stringMatching('Test in week 4') }],
  });
});

test('the week numbers of a term are no rotation, and a notice says why', async () => {
  expect(await readCsv(buildList('Weeks', ['1-12', '2', '3']))).toMatchObject({
    questions: [],
    schedule: { notices: expect.arrayContaining([expect.stringMatching('“1-12”.*when week 1 is')]) },
  });
});

test.each([
  ['a column of groups', buildList('Group', ['A', 'B', 'A'])],
  ['a count for each week', buildList('Lessons per week', ['1', '2', '1'])],
  ['a column for each of five weeks', 'Subject,Day,Time,Week 1,Week 2,Week 5\nMath,Mon,9:00-10:00,x,,x'],
  ['dates in its header', ',Mon 1,Tue 2\n9:00-10:00,Math,Gym'],
  ['one week in its title', 'Week 1\n,Mon,Tue\n9:00-10:00,Math,Gym'],
  ['lessons that are named by letters', ',Mon,Tue\n9:00-10:00,A,B'],
  ['"Week" in the corner of its grid', 'Week,Mon,Tue\n9.00-10.00,Math,Gym'],
  ['"Week" above times such as "1 PM"', 'Week,Mon,Tue\n1 PM,Math,Gym\n2 PM,Art,Gym'],
  ['hospital wards under "Rotation"', buildList('Rotation', ['Surgery', 'Pediatrics', 'Surgery'])],
  ['footnotes that mention weeks', 'Subject,Day,Time\nMath,Mon,9:00-10:00\nNo labs in week 1\nTest in week 4'],
  ['lettered lessons under repeated days', 'Time,Mon,Mon,Tue,Tue\n9:00-10:00,A,B,C,D'],
  ['two weeks and a room in one cell', ',Mon,Tue\n9:00-10:00,"Math (Week A)\nArt (Week B)\nB204",Gym'],
])('a file with %s has no rotation', async (_trait, text) => {
  const { questions, schedule } = await readCsv(text);

  expect(questions).toEqual([]);
  expect(schedule.candidates[0]).toMatchObject({ weeks: null });
});
