import { buildEntry, listImportedDates, listImportedTimes, readSchedule } from './calendarBuilders';

const buildObservance = (name, offsets, rule) => [
  `BEGIN:${name}`,
  'DTSTART:16010101T020000',
  `TZOFFSETFROM:${offsets[0]}`,
  `TZOFFSETTO:${offsets[1]}`,
  `RRULE:${rule}`,
  `END:${name}`,
];

/** Central European time, as Outlook writes it. */
const buildZone = (zoneName, summerRule = 'FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3') => [
  'BEGIN:VTIMEZONE',
  `TZID:${zoneName}`,
  ...buildObservance('STANDARD', ['+0200', '+0100'], 'FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10'),
  ...buildObservance('DAYLIGHT', ['+0100', '+0200'], summerRule),
  'END:VTIMEZONE',
];

/** 9:00 in Central Europe, on the Mondays before and after the start of daylight saving. */
const UTC_ENTRIES = [...buildEntry('DTSTART:20270322T080000Z'), ...buildEntry('DTSTART:20270329T070000Z')];
const EXPECTED_TIMES = ['2027-03-22 9:00–10:00', '2027-03-29 9:00–10:00'];

test.each([
  ['a floating time', 'DTSTART:20270322T090000'],
  ['an IANA zone', 'DTSTART;TZID=Asia/Tokyo:20270322T090000'],
  ['a Windows zone without a definition', 'DTSTART;TZID=Tokyo Standard Time:20270322T090000'],
  ['an invented zone', 'DTSTART;TZID="(UTC+09:00) Campus, east":20270322T090000'],
])('%s keeps its clock time on a device elsewhere', async (_name, start) => {
  expect(listImportedTimes(await readSchedule(buildEntry(start, 'RRULE:FREQ=WEEKLY;COUNT=2')))).toEqual(EXPECTED_TIMES);
});

test.each([
  ['X-WR-TIMEZONE', ['X-WR-TIMEZONE:Europe/Berlin']],
  ['a Windows VTIMEZONE', buildZone('W. Europe Standard Time')],
  ['an invented VTIMEZONE', buildZone('/school.example/Campus')],
  [
    'a VTIMEZONE with days of the month',
    buildZone('Campus', 'FREQ=YEARLY;BYMONTH=3;BYDAY=SU;BYMONTHDAY=25,26,27,28,29,30,31'),
  ],
  ['the TZID of another entry', buildEntry('SUMMARY:Art', 'DTSTART;TZID=Europe/Berlin:20270323T090000')],
])('UTC times are shown in the zone of %s', async (_name, zoneLines) => {
  expect(listImportedTimes(await readSchedule(zoneLines, UTC_ENTRIES))).toEqual(EXPECTED_TIMES);
});

test.each([
  ['names no zone', []],
  ['names only UTC', ['X-WR-TIMEZONE:UTC']],
])('UTC times are shown in the device’s zone, with a notice, if the file %s', async (_name, zoneLines) => {
  const schedule = await readSchedule(zoneLines, buildEntry('DTSTART:20270322T130000Z', 'RRULE:FREQ=WEEKLY;COUNT=2'));

  expect(listImportedTimes(schedule)).toEqual(EXPECTED_TIMES);
  expect(schedule.notices).toEqual(['The file names no time zone, so times are shown in this device’s zone.']);
});

test('an entry in another zone is converted to the zone of most entries', async () => {
  const berlinEntry = buildEntry('SUMMARY:Art', 'DTSTART;TZID=Europe/Berlin:20270323T090000');
  const londonEntry = buildEntry('DTSTART;TZID=Europe/London:20270322T080000', 'RRULE:FREQ=WEEKLY;COUNT=2');

  expect(listImportedTimes(await readSchedule(londonEntry, berlinEntry, berlinEntry))).toEqual(EXPECTED_TIMES);
});

test('a UTC rule keeps the time of its first occurrence through daylight saving', async () => {
  const entry = buildEntry('DTSTART:20271025T070000Z', 'RRULE:FREQ=WEEKLY;UNTIL=20271101T070000Z');

  expect(listImportedTimes(await readSchedule('X-WR-TIMEZONE:Europe/Berlin', entry))).toEqual([
    '2027-10-25 9:00–10:00',
    '2027-11-01 9:00–10:00',
  ]);
});

test('BYDAY and EXDATE in UTC move to the school’s date', async () => {
  const entry = buildEntry('DTSTART:20270228T230000Z', 'RRULE:FREQ=WEEKLY;BYDAY=SU;COUNT=3', 'EXDATE:20270307T230000Z');

  expect(listImportedDates(await readSchedule('X-WR-TIMEZONE:Asia/Tokyo', entry))).toEqual([
    '2027-03-01',
    '2027-03-15',
  ]);
});

test('UNTIL in UTC is compared in the zone of the entry', async () => {
  const entry = buildEntry('DTSTART;TZID=Asia/Tokyo:20270301T080000', 'RRULE:FREQ=WEEKLY;UNTIL=20270307T230000Z');

  expect(listImportedDates(await readSchedule(entry))).toEqual(['2027-03-01', '2027-03-08']);
});

test('a VTIMEZONE with a by-the-second rule is not expanded', async () => {
  const schedule = await readSchedule(buildZone('Campus', 'FREQ=SECONDLY'), UTC_ENTRIES);

  expect(listImportedDates(schedule)).toEqual(['2027-03-22', '2027-03-29']);
});

test.each([
  ['east', 'UNTIL=20270329T000000Z'],
  ['west', 'UNTIL=20270329T170000Z'],
])('a rule in an unknown zone %s of the device ends with the occurrence that UNTIL names', async (_side, until) => {
  const entry = buildEntry('DTSTART;TZID=Campus:20270322T090000', `RRULE:FREQ=WEEKLY;${until}`);

  expect(listImportedTimes(await readSchedule(entry))).toEqual(EXPECTED_TIMES);
});

test('a time with a numeric offset stays as written', async () => {
  const entry = buildEntry('DTSTART:2027-03-22T09:00:00+01:00', 'RRULE:FREQ=WEEKLY;COUNT=2');

  expect(listImportedTimes(await readSchedule(entry))).toEqual(EXPECTED_TIMES);
});
