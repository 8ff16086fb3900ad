import { assignLanes } from '../../src/entities/overlapLayout';
import { parseRange } from '../builders';

/** Each item as "first lane+span/lane count". */
const describeLanes = (...ranges) =>
  assignLanes(ranges.map(parseRange)).map(
    ({ laneIndex, laneSpan, laneCount }) => `${laneIndex}+${laneSpan}/${laneCount}`,
  );

it('puts one long and two consecutive events in two lanes', () => {
  expect(describeLanes('9:00-11:00', '9:00-10:00', '10:00-11:00')).toEqual(['0+1/2', '1+1/2', '1+1/2']);
});

it('gives the full column to events that only touch', () => {
  expect(describeLanes('9:00-10:00', '10:00-11:00')).toEqual(['0+1/1', '0+1/1']);
});

it('widens an event into the free lanes beside it', () => {
  expect(describeLanes('9:00-12:00', '9:00-10:00', '9:00-10:00', '10:00-11:00').at(-1)).toBe('1+2/3');
});

it('does not narrow an event for an overlap elsewhere in the day', () => {
  expect(describeLanes('9:00-10:00', '9:00-10:00', '14:00-15:00').at(-1)).toBe('0+1/1');
});
