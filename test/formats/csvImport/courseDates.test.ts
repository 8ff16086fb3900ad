import { parseRange } from '../../builders';
import { readCsv } from '../../csvFiles';

const AUTUMN_DATES = { firstDate: '2027-09-06', lastDate: '2027-12-17' };

const buildList = (header, ...cells) =>
  [`Course,Days,Time,${header}`, ...cells.map((cell) => `Math,Mon,9:00-10:00,${cell}`)].join('\n');

const readCandidates = async (text, answers = {}) => (await readCsv(text, answers)).schedule.candidates;

test.each([
  ['Start Date,End Date', '2027-09-06,2027-12-17'],
  ['End date,Start date', '12/17/2027,9/6/2027'],
  ['Start date,End date', '2027-09-06 00:00:00,2027-12-17 00:00:00'],
  ['Start date,End date', '46636,46738'],
  ['From,Until', '06.09.2027,17.12.2027'],
  ['First class,Last class', '6 Sep 2027,"December 17, 2027"'],
  ['Start date,End date', '6-Sep,17-Dec'],
  ['From,To', '6/9,17/12'],
  ['Dates', '09/06/2027 - 12/17/2027'],
  ['Date range', '2027-09-06 to 2027-12-17'],
  ['Dates', '6 Sep - 17 Dec 2027'],
  ['Term', 'Sep 6–Dec 17'],
  ['Dates', '9/6-12/17'],
])('the columns %s with %s give the course’s dates', async (header, cells) => {
  expect(await readCandidates(buildList(header, cells))).toMatchObject([{ title: 'Math', day: 1, ...AUTUMN_DATES }]);
});

test.each([
  ['a header that doesn’t say "Day"', 'Course,Meets,Time,Start Date,End Date\nMath,MW,9:00-10:00,9/6/2027,12/17/2027'],
  ['their times', 'Course,Pattern,Start Date,End Date\nMath,MW 9:00-10:00,9/6/2027,12/17/2027'],
])('days with %s have the course’s dates too', async (_trait, text) => {
  expect(await readCandidates(text)).toMatchObject([AUTUMN_DATES, AUTUMN_DATES]);
});

test('an end date alone leaves the start open', async () => {
  expect(await readCandidates(buildList('Until', '2027-12-17'))).toMatchObject([
    { firstDate: null, lastDate: '2027-12-17' },
  ]);
});

test('an empty cell leaves that end open', async () => {
  const candidates = await readCandidates(buildList('Start date,End date', '2027-09-06,2027-12-17', '2027-09-06,'));

  expect(candidates[1]).toMatchObject({ firstDate: '2027-09-06', lastDate: null });
});

test('dates without a year are those of the course that is running, with a notice', async () => {
  expect((await readCsv(buildList('Start date,End date', '7 Sep,25 Jun'))).schedule).toMatchObject({
    candidates: [{ firstDate: '2026-09-07', lastDate: '2027-06-25' }],
    notices: [expect.stringMatching('“7 Sep” was read as Mon 7 Sep 2026')],
  });
});

test('beside a running course, one without a year can have ended', async () => {
  const candidates = await readCandidates(buildList('Start date,End date', '7 Sep,18 Dec', '11 Jan,21 May'));

  expect(candidates).toMatchObject([{ lastDate: '2026-12-18' }, { lastDate: '2027-05-21' }]);
});

test('dates that can be read both ways are asked about', async () => {
  const { questions } = await readCsv(buildList('Start date,End date', '06/09/2027,10/12/2027'));

  expect(questions).toMatchObject([{ text: 'Which date is “06/09/2027”?' }]);
});

test('two columns of dates without known headers are asked about', async () => {
  const text = 'Math,Mon,9:00-10:00,2027-09-06,2027-12-17';

  expect(await readCandidates(text, { firstDate: '3', lastDate: '4' })).toMatchObject([AUTUMN_DATES]);
});

test('a date that can’t be read is named in a notice', async () => {
  const { schedule } = await readCsv(buildList('Start date,End date', '2027-09-06,2027-12-17', '2027-09-06,31 Nov'));

  expect(schedule.notices).toEqual([expect.stringMatching('aren’t clear dates.*“31 Nov”')]);
});

test.each([
  ['2027-12-17,2027-09-06', 'Its end date is before its start date'],
  ['2027-09-07,2027-09-09', 'Its day doesn’t fall between its start and end date'],
])('a row with the dates %s is listed with its reason', async (cells, reason) => {
  expect((await readCsv(buildList('Start date,End date', cells))).schedule.omissions).toMatchObject([{ reason }]);
});

test('a course that meets once is a one-off', async () => {
  const text = buildList('Start date,End date', '2027-09-06,2027-12-17', '2027-12-20,2027-12-20');

  expect((await readCandidates(text))[1]).toMatchObject({ isOneOff: true, firstDate: '2027-12-20' });
});

test('one dated row among weekly rows is a one-off', async () => {
  const text = 'Subject,Day,Start,End\nMath,Mon,9:00,10:30\nExam,2027-04-08,13:00,15:00';

  expect((await readCandidates(text))[1]).toMatchObject({ title: 'Exam', isOneOff: true, lastDate: '2027-04-08' });
});

test('courses that have all ended are imported without their dates, with a notice', async () => {
  expect((await readCsv(buildList('Start date,End date', '2026-09-07,2026-12-18'))).schedule).toMatchObject({
    candidates: [{ firstDate: null, lastDate: null }],
    notices: [expect.stringMatching('have passed')],
  });
});

test('the part of a night shift after midnight runs one date later', async () => {
  const text = 'Title,Day,Time,From,Until\nShift,Fri,22:00-6:00,2027-09-10,2027-12-17';

  expect((await readCandidates(text))[1]).toMatchObject({ firstDate: '2027-09-11', lastDate: '2027-12-18' });
});

test('a course that meets every other week begins a rotation at its first date', async () => {
  const text = buildList('Frequency,Start date,End date', 'Every other week,2027-09-06,2027-12-17');

  expect((await readCsv(text)).schedule).toMatchObject({
    rotation: { weekCount: 2, startDate: '2027-09-06' },
    candidates: [{ weeks: [0], firstDate: '2027-09-06', lastDate: '2027-12-13' }],
  });
});

test('a rotation that lies ahead is asked about at its first week', async () => {
  const { questions } = await readCsv(buildList('Week,Start date,End date', 'B,2027-09-08,2027-12-17'));

  expect(questions).toMatchObject([{ text: 'Which week is 6–12 Sep?' }]);
});

describe.each([
  ['Exam dates', '3 May - 14 May 2027'],
  ['First exam', '2027-05-20'],
  ['Pages', '1.1-1.4'],
])('the column %s with %s', (header, cell) => {
  const text = buildList(header, cell);

  test('is asked about before it limits a course', async () => {
    expect((await readCsv(text)).questions).toMatchObject([{ text: expect.stringMatching('each course’s') }]);
  });

  test('can be left out', async () => {
    const candidates = await readCandidates(text, { dateRange: 'none', firstDate: 'none' });

    expect(candidates).toMatchObject([{ firstDate: null, lastDate: null }]);
  });
});

test('a range under an unknown header gives the course’s dates once it is chosen', async () => {
  const text = buildList('Zeitraum', '06.09.2027 - 17.12.2027');

  expect(await readCandidates(text, { dateRange: '3' })).toMatchObject([AUTUMN_DATES]);
});

test('a range in the notes stays a note', async () => {
  expect(await readCandidates(buildList('Notes', '3 May - 7 May'))).toMatchObject([
    { notes: '3 May - 7 May', firstDate: null },
  ]);
});

test('a term’s range does not replace the date of each lesson', async () => {
  const text = buildList('Date,Term', '2027-03-15,4 Jan - 30 Apr 2027', '2027-03-22,4 Jan - 30 Apr 2027');

  expect(await readCandidates(text)).toMatchObject([{ firstDate: '2027-03-15', lastDate: '2027-03-22' }]);
});

test('times under "Day start" and "Day end" are not course dates', async () => {
  expect(await readCandidates('Title,Day,Day start,Day end\nWork,Mon,9:00,17:00')).toMatchObject([
    parseRange('9:00-17:00'),
  ]);
});
