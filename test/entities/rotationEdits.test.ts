import { getRotationSpan } from '../../src/entities/rotationCalendar';
import { copyWeek, detachWeek, setRotation, setRotationPause } from '../../src/entities/rotationEdits';
import { describeWeekChanges } from '../../src/entities/rotationSummary';
import { buildEvent, buildTimetable } from '../builders';

const START_DATE = '2027-03-01';
const WEEK_OFF = { name: 'Break', firstDate: '2027-03-08', lastDate: '2027-03-12' };

const buildRotation = (rotationWeekCount, overrides = {}) =>
  buildTimetable({ rotationWeekCount, rotationStartDate: START_DATE, ...overrides });

describe('copyWeek', () => {
  it('runs the events of the source week in the target week too', () => {
    const timetable = buildRotation(4, { events: [buildEvent({ weeks: [3] })] });

    expect(copyWeek(timetable, 3, 1).events).toMatchObject([{ weeks: [1, 3] }]);
  });

  it('leaves the other events of the target week as they are', () => {
    const art = buildEvent({ title: 'Art', weeks: [1] });

    expect(copyWeek(buildRotation(2, { events: [buildEvent({ weeks: [0] }), art] }), 0, 1).events).toMatchObject([
      { weeks: null },
      art,
    ]);
  });

  it('skips an event that was already drawn in the target week', () => {
    const events = [buildEvent({ weeks: [0] }), buildEvent({ title: 'MATH', weeks: [1] })];

    expect(copyWeek(buildRotation(2, { events }), 0, 1).events).toEqual(events);
  });

  it('changes nothing the second time', () => {
    const copied = copyWeek(buildRotation(3, { events: [buildEvent({ weeks: [0] })] }), 0, 1);

    expect(copyWeek(copied, 0, 1)).toEqual(copied);
  });
});

it.each([true, false])('keeps the index of the current week when the pause becomes %s', (pausesRotation) => {
  const timetable = buildRotation(3, { daysOff: [WEEK_OFF], pausesRotation: !pausesRotation });

  const edited = setRotationPause(timetable, pausesRotation, '2027-03-15');

  expect(getRotationSpan(edited, '2027-03-15', 1)).toEqual(getRotationSpan(timetable, '2027-03-15', 1));
});

describe('getRotationSpan', () => {
  it('follows the start date of the rotation, whatever the first day of the week', () => {
    expect(getRotationSpan(buildRotation(2), '2027-03-14', 0)).toMatchObject({ firstDate: '2027-03-08', weekIndex: 1 });
  });

  it('marks a paused week', () => {
    const timetable = buildRotation(2, { daysOff: [WEEK_OFF], pausesRotation: true });

    expect(getRotationSpan(timetable, '2027-03-10', 1).isPaused).toBe(true);
  });
});

it('describes each effect of a shorter rotation on events', () => {
  const events = [[0], null, [2], [2], [1, 3], [0, 1, 3]].map((weeks) => buildEvent({ weeks }));
  const timetable = buildRotation(4, { events });

  expect(describeWeekChanges(timetable, setRotation(timetable, 2, START_DATE, 0))).toEqual([
    '2 events in week C will run in week A.',
    '1 event in weeks A, B and D will run every week.',
    '1 event in weeks B and D will run in week B.',
  ]);
});

describe('setRotation', () => {
  it('makes the given week the chosen one, right after a pause too', () => {
    const timetable = buildTimetable({ daysOff: [WEEK_OFF], pausesRotation: true });

    expect(setRotation(timetable, 2, '2027-03-15', 1).rotationStartDate).toBe(START_DATE);
  });

  it.each([
    [[1, 2], 2, [1]],
    [[2], 2, [0]],
    [[2, 3], 2, null],
    [[1], 1, null],
  ])('fits the weeks %j to a rotation of %i as %j', (weeks, weekCount, expectedWeeks) => {
    const timetable = buildRotation(4, { events: [buildEvent({ weeks })] });

    expect(setRotation(timetable, weekCount, START_DATE, 0).events).toMatchObject([{ weeks: expectedWeeks }]);
  });
});

it('detaches one week of an event and leaves the others to a copy', () => {
  const event = buildEvent();
  const timetable = buildRotation(3, { events: [event] });

  expect(detachWeek(timetable, event.id, 1, 'rest').events).toEqual([
    { ...event, weeks: [1] },
    { ...event, id: 'rest', weeks: [0, 2] },
  ]);
});
