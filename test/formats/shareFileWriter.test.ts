import { writeShareFile } from '../../src/formats/shareFileWriter';
import { buildEvent, buildPeriodTimetable, buildTimetable } from '../builders';
import { buildShareFile } from '../shareFiles';

const writeJson = (timetable) => JSON.parse(writeShareFile(timetable));

test.each([
  ['the top level', (file) => file],
  ['the timetable', (file) => file.timetable],
  ['the period plan', (file) => file.periodPlan],
  ['an event', (file) => file.events[0]],
])('%s has every required key', (_name, getPart) => {
  const file = writeJson(buildPeriodTimetable({ events: [buildEvent()] }));

  expect(Object.keys(getPart(file))).toEqual(expect.arrayContaining(Object.keys(getPart(buildShareFile()))));
});

test('a timetable without a plan has the clock mode', () => {
  expect(writeJson(buildTimetable())).toMatchObject({ timetable: { mode: 'clock' }, periodPlan: null });
});

test('a timetable with a plan has the period mode, even in clock display', () => {
  expect(writeJson(buildPeriodTimetable({ showPeriods: false })).timetable.mode).toBe('period');
});

test('an alert names its event and holds no notification ids', () => {
  const event = buildEvent({ id: 'math', alerts: [{ slot: 2, offsetMin: 10, soundId: 'bell' }] });

  expect(writeJson(buildTimetable({ events: [event] })).events[0].alerts).toEqual([
    { id: 'math-2', eventId: 'math', slot: 2, offsetMin: 10, soundId: 'bell' },
  ]);
});
