import { readCsv, readSlots } from '../../csvFiles';

const HEADER = 'Day,8:00-8:45,9:00-9:45';
const DAY_ROWS = 'Mon,Math,\nTue,,Art';

test.each([
  ['ranges across the top', `${HEADER}\n${DAY_ROWS}`],
  ['an empty corner', `,8:00-8:45,9:00-9:45\n${DAY_ROWS}`],
  ['rows of period numbers, starts and ends', `Period,1,2\nStart,8:00,9:00\nEnd,8:45,9:45\n${DAY_ROWS}`],
  ['an empty first column', `${HEADER}\n${DAY_ROWS}`.replace(/^/gm, ',')],
  ['another language', 'Tag;8.00-8.45;9.00-9.45\nMontag;Math\nDienstag;-;Art'],
])('a grid with days down the side and %s is read', async (_trait, text) => {
  expect(await readSlots(text)).toEqual(['Mon 8:00-8:45 Math', 'Tue 9:00-9:45 Art']);
});

test('it gives the same schedule as the grid with days across', async () => {
  const sideways = await readCsv('Year 9\n,9:00-9:30,9:30-10:00\nMon,Math,Math\nTue,"Art\nB204",Gym');
  const upright = await readCsv('Year 9\n,Mon,Tue\n9:00-9:30,Math,"Art\nB204"\n9:30-10:00,Math,Gym');

  expect(sideways).toEqual(upright);
});

test('inferred end times come with a notice about columns', async () => {
  expect((await readCsv(`,8:00,9:00\n${DAY_ROWS}`)).schedule.notices).toEqual([expect.stringMatching('next column')]);
});

test('a column without a time is listed by its number', async () => {
  const { schedule } = await readCsv(`${HEADER},Lunch\nMon,Math,,Club\nTue,,Art`);

  expect(schedule.omissions).toEqual([{ source: 'Column 4: “Lunch, Club”', reason: '“Lunch” isn’t a time' }]);
});

test('a row without a day is named in a notice', async () => {
  const { schedule } = await readCsv(`${HEADER}\nMon,Math\n,Ms Lee\nTue,,Art`);

  expect(schedule.notices).toEqual(['Rows that aren’t imported: “Line 3”.']);
});

test('a second grid below is left out', async () => {
  const { schedule } = await readCsv(`${HEADER}\n${DAY_ROWS}\n${HEADER}\nMon,Gym`);

  expect(schedule.candidates).toHaveLength(2);
  expect(schedule.omissions.at(-1)).toEqual({ source: 'Line 5: “Mon, Gym”', reason: expect.stringMatching('second') });
});

test('a list whose rows begin with their days is not taken for a grid', async () => {
  expect(await readSlots('TBA,7:00,8:00,Gym\nMon,8:00,8:45,Math\nTue,9:00,9:45,Art')).toEqual([
    'Mon 8:00-8:45 Math',
    'Tue 9:00-9:45 Art',
  ]);
});
