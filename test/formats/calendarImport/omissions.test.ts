import { parseRange } from '../../builders';
import { ART_ENTRY, buildCalendar, buildEntry, findCandidate, readSchedule, readText } from './calendarBuilders';

test.each([
  ['DTSTART;VALUE=DATE:20270301', 'It lasts all day'],
  ['DTSTART:20270301', 'It lasts all day'],
  ['X-MICROSOFT-CDO-ALLDAYEVENT:TRUE', 'It lasts all day'],
  ['STATUS:CANCELLED', 'It’s cancelled'],
  ['STATUS:CANCELED', 'It’s cancelled'],
  ['DTSTART', 'It has no start time'],
  ['DURATION', 'It has no end time'],
  ['DTSTART:20270230T090000', 'One of its dates or times can’t be read'],
  ['DURATION:an hour', 'One of its dates or times can’t be read'],
  ['DTEND:20270301T080000', 'It ends before it starts'],
  ['DURATION:PT4M', 'It’s shorter than 5 minutes'],
  ['DURATION:P2D', 'It lasts more than a day'],
  ['RRULE:FREQ=MONTHLY', 'It repeats monthly, not weekly'],
  ['RRULE:FREQ=WEEKLY;BYSETPOS=1', 'It repeats in a pattern that isn’t weekly'],
  ['RRULE:FREQ=OFTEN', 'The way it repeats can’t be read'],
  ['RRULE:FREQ=WEEKLY;UNTIL=20270201T000000', 'It stops repeating before its first date'],
  ['EXDATE:20270301T090000', 'All its dates are cancelled or moved'],
  ['EXRULE:FREQ=MONTHLY', 'It skips dates in a pattern that can’t be read'],
])('an entry with %s is left out: %s', async (line, reason) => {
  expect(await readSchedule(buildEntry(line), ART_ENTRY)).toMatchObject({
    candidates: [{ title: 'Art' }],
    omissions: [{ reason }],
  });
});

test('an omission names the title and the date', async () => {
  const { omissions } = await readSchedule(buildEntry('STATUS:CANCELLED'), ART_ENTRY);

  expect(omissions).toMatchObject([{ source: '“Math” on Mon 1 Mar 2027' }]);
});

test('an earlier revision of an entry is left out', async () => {
  const revision = buildEntry('SEQUENCE:1', 'DTSTART:20270301T110000');

  expect(await readSchedule(buildEntry(), revision)).toMatchObject({
    candidates: [parseRange('11:00-12:00')],
    omissions: [{ reason: 'The file has a newer version of it' }],
  });
});

test('an earlier revision of an override is left out even if its title differs', async () => {
  const override = buildEntry('RECURRENCE-ID:20270301T090000');
  const revision = buildEntry('RECURRENCE-ID:20270301T090000', 'SEQUENCE:1', 'SUMMARY:Algebra');

  expect((await readSchedule(override, revision)).candidates).toMatchObject([{ title: 'Algebra' }]);
});

test('a task is left out', async () => {
  const { omissions } = await readSchedule('BEGIN:VTODO', 'SUMMARY:Essay', 'END:VTODO', ART_ENTRY);

  expect(omissions).toEqual([{ source: '“Essay”', reason: 'It’s a task or a note, not an event' }]);
});

test('an event that skips more weeks than can be stored is left out', async () => {
  const { omissions } = await readSchedule(buildEntry(), buildEntry('DTSTART:20100301T090000'), ART_ENTRY);

  expect(omissions).toMatchObject([{ reason: 'It skips more than 520 weeks' }]);
});

test('an entry that lists more than 5,000 dates is left out', async () => {
  const { omissions } = await readSchedule(buildEntry(`RDATE:${Array(5001).fill('20270308T090000')}`), ART_ENTRY);

  expect(omissions).toMatchObject([{ reason: 'It lists more than 5,000 dates' }]);
});

test('one-offs are the first to be left out above 1,000 events', async () => {
  const oneOffs = Array.from({ length: 1000 }, (_, index) => buildEntry(`SUMMARY:Talk ${index}`));

  const schedule = await readSchedule(...oneOffs, ART_ENTRY);

  expect(schedule.omissions).toEqual([
    { source: '“Talk 999” on Mon 1 Mar 2027', reason: 'A timetable can hold up to 1,000 events' },
  ]);
});

test('a file with only an endless by-the-second rule is refused', async () => {
  expect(await readText(buildCalendar(buildEntry('RRULE:FREQ=SECONDLY')))).toEqual({
    status: 'failed',
    message:
      'None of the events in this calendar fits a weekly timetable.\n“Math” on Mon 1 Mar 2027: It repeats by the second, not weekly.',
  });
});

test.each([
  [buildCalendar(), 'This calendar has no events.'],
  ['Dear parents,', 'It isn’t a calendar file: it has no “BEGIN:VCALENDAR” line.'],
])('%j is refused', async (text, message) => {
  expect(await readText(text)).toEqual({ status: 'failed', message });
});

test('a file that is cut off gives its whole entries, with a notice', async () => {
  const text = buildCalendar(ART_ENTRY, buildEntry());

  const { schedule } = await readText(text.slice(0, text.lastIndexOf('END:VEVENT')));

  expect(schedule).toMatchObject({
    candidates: [{ title: 'Art' }],
    omissions: [{ reason: 'The file has only part of it' }],
    notices: ['The file ends early, so some events may be missing.'],
  });
});

test('a line that is not a property is skipped, with a notice', async () => {
  const { notices } = await readSchedule(buildEntry('DESCRIPTION:Bring\na ruler'), ART_ENTRY);

  expect(notices).toEqual(['Lines that can’t be read were skipped: “a ruler”.']);
});

test('a line of more than 100,000 characters is skipped, with a notice', async () => {
  const { notices } = await readSchedule(buildEntry(`ATTACH${';A=b'.repeat(25_000)}:data`), ART_ENTRY);

  expect(notices).toEqual([expect.stringContaining('Lines that can’t be read were skipped: “ATTACH')]);
});

test('the duration and description of an alarm are not those of its event', async () => {
  const alarm = 'BEGIN:VALARM\r\nDURATION:PT15M\r\nDESCRIPTION:Reminder\r\nEND:VALARM';

  const schedule = await readSchedule(buildEntry(alarm, 'DURATION:PT2H'));

  expect(findCandidate(schedule, 'Math')).toMatchObject({ ...parseRange('9:00-11:00'), notes: '' });
});

test('the entries of a cancellation message are left out', async () => {
  const text = buildCalendar(ART_ENTRY) + buildCalendar('METHOD:CANCEL', buildEntry('STATUS:CONFIRMED'));

  const { schedule } = await readText(text);

  expect(schedule.omissions).toEqual([{ source: expect.stringContaining('Math'), reason: 'It’s cancelled' }]);
});
