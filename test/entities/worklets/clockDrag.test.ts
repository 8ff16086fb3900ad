import { buildEvent, buildLesson, buildPeriodTimetable, buildTimetable, parseRange, parseTime } from '../../builders';
import { buildGrid } from '../../gridGeometry';

const buildClockGrid = (...events) => buildGrid(buildTimetable({ events }));

describe('drawing', () => {
  it('rounds both edges to 5 minutes', () => {
    expect(buildClockGrid().draw(1, '9:02', '10:28').placement).toMatchObject({ day: 1, ...parseRange('9:00-10:30') });
  });

  it('works upward', () => {
    expect(buildClockGrid().draw(1, '11:00', '9:30').placement).toMatchObject(parseRange('9:30-11:00'));
  });

  it('gives nothing while the finger is on the step where it began', () => {
    expect(buildClockGrid().draw(1, '9:00', '9:02')).toBeNull();
  });

  it('leaves a 5-minute gap before a neighbor', () => {
    const outcome = buildClockGrid(buildEvent(parseRange('11:00-12:00'))).draw(1, '10:00', '10:55');

    expect(outcome).toMatchObject({ placement: parseRange('10:00-10:55'), guideMin: null });
  });

  it('shows the guide when an edge lines up with a neighbor', () => {
    const grid = buildClockGrid(buildEvent({ day: 2, ...parseRange('11:00-12:00') }));

    expect(grid.draw(1, '10:00', '11:00').guideMin).toBe(parseTime('11:00'));
  });

  it('is exact across a zoom boundary', () => {
    const grid = buildGrid(buildTimetable({ zoomRanges: [{ ...parseRange('10:00-12:00'), scale: 3 }] }));

    expect(grid.draw(1, '9:35', '10:25').placement).toMatchObject(parseRange('9:35-10:25'));
  });
});

describe('moving', () => {
  const event = buildEvent();

  it('keeps the duration on another day and time', () => {
    const { placement } = buildClockGrid(event).move(event, 4, '13:31');

    expect(placement).toMatchObject({ day: 4, ...parseRange('13:30-14:30') });
  });

  it('keeps the duration when clamped to the visible hours', () => {
    expect(buildClockGrid(event).move(event, 1, '17:50').placement).toMatchObject(parseRange('17:00-18:00'));
  });

  it('keeps an exact start minute when only the day changes', () => {
    const exact = buildEvent(parseRange('9:27-10:17'));
    const neighbor = buildEvent({ day: 2, ...parseRange('8:00-9:25') });

    const { placement } = buildClockGrid(exact, neighbor).move(exact, 2, '9:30');

    expect(placement).toMatchObject({ day: 2, ...parseRange('9:27-10:17') });
  });

  it('snaps an end that is 3 minutes before a neighbor’s start', () => {
    const outcome = buildClockGrid(event, buildEvent({ day: 2, ...parseRange('14:00-15:00') })).move(event, 2, '12:57');

    expect(outcome).toMatchObject({ placement: parseRange('13:00-14:00'), guideMin: parseTime('14:00') });
  });

  it.each([
    ['12:50', '13:00-14:00'],
    ['12:49', '12:50-13:50'],
  ])('snaps from 10 minutes away and no farther: %s gives %s', (time, expected) => {
    const grid = buildClockGrid(event, buildEvent(parseRange('14:00-16:00')));

    expect(grid.move(event, 1, time).placement).toMatchObject(parseRange(expected));
  });

  it('prefers an edge on the target day to a nearer one beside it', () => {
    const sameDay = buildEvent({ day: 3, ...parseRange('11:00-13:08') });
    const nextDay = buildEvent({ day: 4, ...parseRange('11:00-13:01') });

    expect(buildClockGrid(event, sameDay, nextDay).move(event, 3, '13:00').guideMin).toBe(parseTime('13:08'));
  });

  it('snaps to the nearest edge of the adjacent days', () => {
    const dayBefore = buildEvent({ day: 2, ...parseRange('11:00-13:08') });
    const dayAfter = buildEvent({ day: 4, ...parseRange('11:00-13:03') });

    expect(buildClockGrid(event, dayBefore, dayAfter).move(event, 3, '13:00').guideMin).toBe(parseTime('13:03'));
  });

  it('ignores edges two columns away', () => {
    const distant = buildEvent({ day: 5, ...parseRange('11:00-13:03') });

    expect(buildClockGrid(event, distant).move(event, 3, '13:00').guideMin).toBeNull();
  });

  it('does not snap to the event’s own edges', () => {
    expect(buildClockGrid(event).move(event, 1, '9:06').placement).toMatchObject(parseRange('9:05-10:05'));
  });
});

describe('resizing', () => {
  const event = buildEvent(parseRange('9:27-10:17'));

  it('changes only the dragged edge', () => {
    expect(buildClockGrid(event).resizeEnd(event, '11:01').placement).toMatchObject(parseRange('9:27-11:00'));
  });

  it('stops 5 minutes before the other edge', () => {
    expect(buildClockGrid(event).resizeStart(event, '12:00').placement).toMatchObject(parseRange('10:12-10:17'));
  });

  it('snaps to a neighbor', () => {
    const grid = buildClockGrid(event, buildEvent(parseRange('11:02-12:00')));

    expect(grid.resizeEnd(event, '10:55').placement).toMatchObject(parseRange('9:27-11:02'));
  });
});

describe('in the clock display of a period timetable', () => {
  const lesson = buildLesson(1, 1);
  const grid = buildGrid(buildPeriodTimetable({ showPeriods: false, events: [lesson] }));

  it('keeps a lesson bound when it snaps onto another period', () => {
    expect(grid.move(lesson, 1, '9:47').placement).toMatchObject({ startPeriod: 3, endPeriod: 3 });
  });

  it('unbinds a lesson whose edge leaves the period edges', () => {
    const { placement } = grid.resizeEnd(lesson, '9:15');

    expect(placement).toMatchObject({ ...parseRange('8:00-9:15'), startPeriod: null, endPeriod: null });
  });
});
