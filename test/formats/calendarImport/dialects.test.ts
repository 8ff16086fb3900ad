import { parseRange } from '../../builders';
import {
  ART_ENTRY,
  buildCalendar,
  buildEntry,
  findCandidate,
  listImportedDates,
  readSchedule,
  readText,
} from './calendarBuilders';

test.each([
  'DTSTART:2027-03-01T09:00:00',
  'DTSTART;TZID=(UTC+01:00) Amsterdam, Berlin:20270301T090000',
  'DTSTART;TZID=GMT+05:30;VALUE=DATE-TIME:20270301T090000',
  'DTSTART:20270301T140000.000Z',
  'DTSTART:2027-03-01T14:00:00.000Z',
  'DTSTART:20270301t140000z',
  'DTEND:',
  'RRULE:',
  'EXRULE:',
  'RRULE:FREQ=WEEKLY;BYDAY=MO;BYHOUR=9;BYMINUTE=0;BYSECOND=0',
])('an entry with %s is read', async (line) => {
  const schedule = await readSchedule(buildEntry(line), ART_ENTRY);

  expect(findCandidate(schedule, 'Math')).toMatchObject({ day: 1, ...parseRange('9:00-10:00') });
});

test.each(['BYHOUR=14', 'BYHOUR=9,14', 'BYMINUTE=30'])('a rule whose %s changes the time is left out', async (part) => {
  const { omissions } = await readSchedule(buildEntry(`RRULE:FREQ=WEEKLY;${part}`), ART_ENTRY);

  expect(omissions).toMatchObject([{ reason: 'It repeats in a pattern that isn’t weekly' }]);
});

test.each(['20270302T000000', '20270301T235959'])('an entry from midnight to %s lasts all day', async (end) => {
  const { omissions } = await readSchedule(buildEntry('DTSTART:20270301T000000', `DTEND:${end}`), ART_ENTRY);

  expect(omissions).toMatchObject([{ reason: 'It lasts all day' }]);
});

test('an empty RECURRENCE-ID does not make a rule an override', async () => {
  const schedule = await readSchedule(buildEntry('RRULE:FREQ=WEEKLY;COUNT=3', 'RECURRENCE-ID:'));

  expect(listImportedDates(schedule)).toHaveLength(3);
});

test('a list of dates may have spaces after its commas', async () => {
  const entry = buildEntry('RRULE:FREQ=WEEKLY;COUNT=4', 'EXDATE:20270308T090000, 20270315T090000');

  expect(listImportedDates(await readSchedule(entry))).toEqual(['2027-03-01', '2027-03-22']);
});

test('a duration may have a fraction of an hour', async () => {
  expect((await readSchedule(buildEntry('DURATION:PT1.5H'))).candidates).toMatchObject([parseRange('9:00-10:30')]);
});

test('an entry after the end of the calendar is read', async () => {
  const { schedule } = await readText(buildCalendar(ART_ENTRY) + buildEntry().join('\r\n'));

  expect(findCandidate(schedule, 'Math')).toBeDefined();
});

test('an entry without its BEGIN line gives a notice', async () => {
  const { notices } = await readSchedule(ART_ENTRY, buildEntry().slice(1));

  expect(notices).toEqual(['An event whose beginning is missing from the file was skipped.']);
});

test('a moved occurrence without texts keeps those of its series', async () => {
  const seriesEntry = buildEntry('RRULE:FREQ=WEEKLY', 'LOCATION:B204');
  const movedEntry = buildEntry('SUMMARY', 'RECURRENCE-ID:20270308T090000', 'DTSTART:20270309T110000');

  expect((await readSchedule(seriesEntry, movedEntry)).candidates).toContainEqual(
    expect.objectContaining({ title: 'Math', location: 'B204', isOneOff: true }),
  );
});
