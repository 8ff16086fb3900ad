import { ART_ENTRY, buildCalendar, buildEntry, readSchedule, readText } from './calendarBuilders';

test('the calendar’s name is the suggested name', async () => {
  expect((await readSchedule('X-WR-CALNAME:Year 9\\, spring', ART_ENTRY)).suggestedName).toBe('Year 9, spring');
});

test.each([
  ['SUMMARY', 'Untitled'],
  ['SUMMARY;LANGUAGE=zh:数学', '数学'],
  ['SUMMARY: Linear  algebra\\nLecture ', 'Linear algebra Lecture'],
])('%s gives the title %s', async (line, title) => {
  expect((await readSchedule(buildEntry(line))).candidates).toMatchObject([{ title }]);
});

test('a long title is shortened between characters, with a notice', async () => {
  const schedule = await readSchedule(buildEntry(`SUMMARY:${'🎨'.repeat(40)}`), ART_ENTRY);

  expect(schedule.candidates[0].title).toBe(`${'🎨'.repeat(29)}…`);
  expect(schedule.notices).toEqual([expect.stringContaining('Long titles were shortened: “🎨')]);
});

test.each([
  ['LOCATION', 'Long locations were shortened in: “Math”.'],
  ['DESCRIPTION', 'Long notes were shortened in: “Math”.'],
])('a long %s gives a notice', async (name, notice) => {
  expect((await readSchedule(buildEntry(`${name}:${'a'.repeat(1001)}`), ART_ENTRY)).notices).toEqual([notice]);
});

test.each([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['LF line endings', (text) => text.replaceAll('\r\n', '\n')],
  ['CR line endings', (text) => text.replaceAll('\r\n', '\r')],
  ['empty lines', (text) => text.replaceAll('\r\n', '\r\n\r\n')],
  ['trailing spaces', (text) => text.replaceAll('\r\n', '  \r\n')],
  ['folded lines', (text) => text.replace(/^.{5}/gm, '$&\r\n ')],
  ['names in lower case', (text) => text.replace(/^[A-Z]+|V[A-Z]+(?=\r)/gm, (name) => name.toLowerCase())],
  ['text around the calendar', (text) => `Your timetable\r\n${text}Sent from my phone`],
  ['one calendar for each event', (text) => text.replace('END:VEVENT', '$&\r\nEND:VCALENDAR\r\nBEGIN:VCALENDAR')],
])('a file with %s gives the same result', async (_name, transformText) => {
  const text = buildCalendar(buildEntry('RRULE:FREQ=WEEKLY;COUNT=3', 'EXDATE:20270308T090000'), ART_ENTRY);

  expect(await readText(transformText(text))).toEqual(await readText(text));
});

test('a long calendar name is shortened with a notice', async () => {
  expect((await readSchedule(`X-WR-CALNAME:${'a'.repeat(100)}`, ART_ENTRY)).notices).toEqual([
    'The timetable’s name was shortened.',
  ]);
});

test('a duplicate entry is merged with a notice', async () => {
  expect((await readSchedule(ART_ENTRY, ART_ENTRY)).notices).toEqual(['Duplicates are imported once: “Art”.']);
});
