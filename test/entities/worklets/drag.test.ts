import fc from 'fast-check';

import { eventSchema } from '../../../src/entities/event';
import { getTapPlacement, resolveDrag } from '../../../src/entities/worklets/drag';
import { timetableArbitrary } from '../../arbitraries';
import { buildEvent, buildPeriodTimetable, buildTimetable, parseRange } from '../../builders';
import { buildGrid } from '../../gridGeometry';

const coordinateArbitrary = fc.integer({ min: -2000, max: 9000 }).map((tenths) => tenths / 10);
const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });

/** A grid, and a drag of each kind on it. */
const dragArbitrary = fc
  .tuple(timetableArbitrary, fc.constantFrom('empty', 'block', 'startHandle', 'endHandle'), fc.nat(), pointArbitrary)
  .map(([timetable, kind, frameIndex, origin]) => {
    const { geometry, frames } = buildGrid(timetable);
    const frame = frames[frameIndex % frames.length];
    return {
      timetable,
      geometry,
      drag: { origin, target: frame && kind !== 'empty' ? { kind, frame } : { kind: 'empty' } },
    };
  });

it('turns any gesture into a valid event on a visible day, or into none', () => {
  fc.assert(
    fc.property(dragArbitrary, pointArbitrary, ({ timetable, geometry, drag }, point) => {
      const placement = resolveDrag(geometry, drag, point)?.placement ?? getTapPlacement(geometry, point);
      fc.pre(placement !== null);

      expect(eventSchema.safeParse(buildEvent(placement)).error).toBeUndefined();
      expect(timetable.days).toContain(placement.day);
    }),
    { numRuns: 2000 },
  );
});

it('keeps the duration of any unbound event that is moved in clock display', () => {
  fc.assert(
    fc.property(dragArbitrary, pointArbitrary, ({ geometry, drag }, point) => {
      fc.pre(drag.target.kind === 'block' && drag.target.frame.startPeriod === null && !geometry.axis.isPeriodDisplay);
      const { frame } = drag.target;

      const { placement } = resolveDrag(geometry, drag, point);

      expect(placement.endMin - placement.startMin).toBe(frame.endMin - frame.startMin);
    }),
  );
});

it('keeps a drawing in the column where it began', () => {
  const { geometry, getPoint } = buildGrid(buildTimetable());

  const outcome = resolveDrag(
    geometry,
    { origin: getPoint(2, '9:00'), target: { kind: 'empty' } },
    getPoint(5, '10:00'),
  );

  expect(outcome.placement.day).toBe(2);
});

it('clamps a drawing that leaves the grid to the visible hours', () => {
  const { geometry, getPoint } = buildGrid(buildTimetable());

  const outcome = resolveDrag(
    geometry,
    { origin: getPoint(2, '17:00'), target: { kind: 'empty' } },
    { x: 150, y: 900 },
  );

  expect(outcome.placement).toMatchObject(parseRange('17:00-18:00'));
});

describe('a tap', () => {
  const tap = (timetable, time) => {
    const { geometry, getPoint } = buildGrid(timetable);
    return getTapPlacement(geometry, getPoint(1, time));
  };

  it('adds the hour that it is in', () => {
    expect(tap(buildTimetable(), '9:40')).toMatchObject(parseRange('9:00-10:00'));
  });

  it('starts where the event above ends', () => {
    const timetable = buildTimetable({ events: [buildEvent(parseRange('9:00-10:30'))] });

    expect(tap(timetable, '10:50')).toMatchObject(parseRange('10:30-11:30'));
  });

  it('adds one period in period display', () => {
    expect(tap(buildPeriodTimetable(), '9:20')).toMatchObject({ startPeriod: 2, endPeriod: 2 });
  });
});
