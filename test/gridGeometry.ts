import { sortDays } from '../src/entities/day';
import { layoutColumns } from '../src/entities/gridLayout';
import type { Timetable } from '../src/entities/timetable';
import { layoutWeek } from '../src/entities/weekLayout';
import { resolveDrag } from '../src/entities/worklets/drag';
import type { Point } from '../src/entities/worklets/gridGeometry';
import type { TouchTarget } from '../src/entities/worklets/hitTest';
import { getOffset } from '../src/entities/worklets/timeAxis';
import { parseTime } from './builders';

const COLUMN_WIDTH = 100;

/** Lays `timetable` out in columns of 100 points, and resolves drags on it without rendering. */
export const buildGrid = (timetable: Timetable, height = 600) => {
  const columns = layoutColumns(sortDays(timetable.days, 1), 0, timetable.days.length * COLUMN_WIDTH);
  const { geometry } = layoutWeek(timetable, columns, height);
  const frames = geometry.framesByColumn.flat();

  const getPoint = (day, time: string): Point => ({
    x: columns.find((column) => column.day === day)!.left + COLUMN_WIDTH / 2,
    y: getOffset(geometry.axis, day, parseTime(time)),
  });
  const getFrame = (event) => frames.find((frame) => frame.eventId === event.id)!;
  const resolve = (target: TouchTarget, origin: Point, point: Point) =>
    resolveDrag(geometry, { origin, target }, point);
  const getEdgePoint = (event, edge) => ({
    x: getFrame(event).left,
    y: getOffset(geometry.axis, event.day, event[edge]),
  });

  return {
    geometry,
    frames,
    getPoint,
    getFrame,
    draw: (day, from: string, to: string) => resolve({ kind: 'empty' }, getPoint(day, from), getPoint(day, to)),
    /** Grabs the block at its top edge and takes that edge to `time` on `day`. */
    move: (event, day, time: string) =>
      resolve({ kind: 'block', frame: getFrame(event) }, getEdgePoint(event, 'startMin'), getPoint(day, time))!,
    resizeStart: (event, time: string) =>
      resolve(
        { kind: 'startHandle', frame: getFrame(event) },
        getEdgePoint(event, 'startMin'),
        getPoint(event.day, time),
      )!,
    resizeEnd: (event, time: string) =>
      resolve({ kind: 'endHandle', frame: getFrame(event) }, getEdgePoint(event, 'endMin'), getPoint(event.day, time))!,
  };
};
