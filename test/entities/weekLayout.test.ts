import fc from 'fast-check';

import { updateEvent } from '../../src/entities/eventEdits';
import { layoutColumns } from '../../src/entities/gridLayout';
import { listHiddenEvents } from '../../src/entities/visibleEvents';
import { getInitialScrollOffset, layoutWeek } from '../../src/entities/weekLayout';
import { timetableArbitrary } from '../arbitraries';
import { buildEvent, buildPeriodTimetable, buildTimetable, parseRange } from '../builders';
import { buildGrid } from '../gridGeometry';

const hasIntersection = (first, second) =>
  first.left < second.left + second.width &&
  second.left < first.left + first.width &&
  first.top < second.top + second.height &&
  second.top < first.top + first.height;

it('never lets one block cover another', () => {
  fc.assert(
    fc.property(timetableArbitrary, (timetable) => {
      const { frames } = buildGrid(timetable);

      const covered = frames.filter((frame) =>
        frames.some((other) => other !== frame && hasIntersection(frame, other)),
      );

      expect(covered).toEqual([]);
    }),
  );
});

it('either draws an event with a positive size or counts it as hidden', () => {
  fc.assert(
    fc.property(timetableArbitrary, (timetable) => {
      const drawnIds = buildGrid(timetable)
        .frames.filter((frame) => frame.width > 0 && frame.height > 0)
        .map((frame) => frame.eventId);
      const hiddenIds = listHiddenEvents(timetable).map((event) => event.id);

      expect([...drawnIds, ...hiddenIds].sort()).toEqual(timetable.events.map((event) => event.id).sort());
    }),
  );
});

it('clips an event that starts before the visible hours', () => {
  const event = buildEvent(parseRange('7:00-9:00'));

  expect(buildGrid(buildTimetable({ events: [event] })).getFrame(event)).toMatchObject({ top: 1, height: 58 });
});

it('keeps the blocks of the columns that an edit does not touch', () => {
  const [monday, tuesday] = [buildEvent({ day: 1 }), buildEvent({ day: 2 })];
  const timetable = buildTimetable({ events: [monday, tuesday] });
  const columns = layoutColumns(timetable.days, 0, 500);
  const before = layoutWeek(timetable, columns, 600);

  const after = layoutWeek(updateEvent(timetable, monday.id, { title: 'Art' }), columns, 600, before);

  expect(after.blocksByColumn[0][0].event.title).toBe('Art');
  expect(after.blocksByColumn[1]).toBe(before.blocksByColumn[1]);
});

it('keeps a block that an edit in its column neither changes nor moves', () => {
  const [morning, noon] = [buildEvent(parseRange('9:00-10:00')), buildEvent(parseRange('12:00-13:00'))];
  const timetable = buildTimetable({ events: [morning, noon] });
  const columns = layoutColumns(timetable.days, 0, 500);
  const before = layoutWeek(timetable, columns, 600);

  const after = layoutWeek(updateEvent(timetable, morning.id, { endMin: 660 }), columns, 600, before);

  expect(after.blocksByColumn[0][1]).toBe(before.blocksByColumn[0][1]);
});

it('narrows an unchanged event when an edit makes another overlap it', () => {
  const [morning, noon] = [buildEvent(parseRange('9:00-10:00')), buildEvent(parseRange('12:00-13:00'))];
  const timetable = buildTimetable({ events: [morning, noon] });
  const columns = layoutColumns(timetable.days, 0, 500);
  const before = layoutWeek(timetable, columns, 600);

  const after = layoutWeek(updateEvent(timetable, morning.id, { endMin: 780 }), columns, 600, before);

  expect(after.blocksByColumn[0][1].frame.width).toBe(48);
});

it('keeps the order of a column’s blocks when one moves past another', () => {
  const [morning, noon] = [buildEvent(parseRange('9:00-10:00')), buildEvent(parseRange('12:00-13:00'))];
  const timetable = buildTimetable({ events: [morning, noon] });
  const columns = layoutColumns(timetable.days, 0, 500);
  const before = layoutWeek(timetable, columns, 600);

  const after = layoutWeek(updateEvent(timetable, noon.id, parseRange('8:00-9:00')), columns, 600, before);

  expect(after.blocksByColumn[0].map(({ event }) => event.id)).toEqual([morning.id, noon.id]);
});

it('lays out a new axis when the visible hours change', () => {
  const timetable = buildTimetable();
  const columns = layoutColumns(timetable.days, 0, 500);
  const before = layoutWeek(timetable, columns, 600);

  const after = layoutWeek({ ...timetable, rangeStartMin: 420 }, columns, 600, before);

  expect(after.geometry.axis.rows[0].startMin).toBe(420);
});

it('adds a row when an edit puts an event before the first period', () => {
  const timetable = buildPeriodTimetable();
  const columns = layoutColumns(timetable.days, 0, 500);
  const before = layoutWeek(timetable, columns, 600);

  const after = layoutWeek({ ...timetable, events: [buildEvent(parseRange('6:00-7:00'))] }, columns, 600, before);

  expect(after.geometry.axis.rows[0]).toMatchObject({ kind: 'extra', startMin: 360 });
});

it('gives a widened day 60% of the width and shares the rest equally', () => {
  expect(layoutColumns([1, 2, 3], 0, 500, 2).map((column) => column.width)).toEqual([100, 300, 100]);
});

it('starts scrolled to an hour before today’s next event', () => {
  const events = [buildEvent({ day: 3 }), buildEvent({ day: 3, ...parseRange('15:00-16:00') })];
  const { geometry } = buildGrid(buildTimetable({ events }));

  expect(getInitialScrollOffset(geometry, new Date(2027, 2, 10, 12))).toBe(360);
});
