import { findSwipeTarget, findTouchTarget } from '../../../src/entities/worklets/hitTest';
import { buildEvent, buildTimetable, parseRange } from '../../builders';
import { buildGrid } from '../../gridGeometry';

const findTarget = (event, time, { isSelected = false } = {}) => {
  const { geometry, getPoint, getFrame } = buildGrid(buildTimetable({ events: [event] }));
  return findTouchTarget(geometry, isSelected ? getFrame(event) : null, getPoint(1, time)).kind;
};

it('finds the block under the finger', () => {
  expect(findTarget(buildEvent(), '9:30')).toBe('block');
});

it('finds empty space just below a large block', () => {
  expect(findTarget(buildEvent(), '10:02')).toBe('empty');
});

it('finds a small block from a touch near it', () => {
  expect(findTarget(buildEvent(parseRange('9:00-9:05')), '9:12')).toBe('block');
});

it('draws with a swipe from beside a small block', () => {
  const { geometry, getPoint } = buildGrid(buildTimetable({ events: [buildEvent(parseRange('9:00-9:05'))] }));

  expect(findSwipeTarget(geometry, null, getPoint(1, '9:12')).kind).toBe('empty');
});

it.each([
  ['8:50', 'startHandle'],
  ['9:30', 'block'],
  ['10:10', 'endHandle'],
])('at %s of a selected block finds the %s', (time, expectedKind) => {
  expect(findTarget(buildEvent(), time, { isSelected: true })).toBe(expectedKind);
});

it('leaves the middle of a short selected block for moving', () => {
  expect(findTarget(buildEvent(parseRange('9:00-9:10')), '9:05', { isSelected: true })).toBe('block');
});
