import { hasOverlap, type TimeRange } from './worklets/time';

/** The item covers `laneSpan` of its column's `laneCount` equal lanes, starting at the zero-based `laneIndex`. */
export type LaneAssignment<Item> = { item: Item; laneIndex: number; laneSpan: number; laneCount: number };

/** Splits `sortedItems` into runs that are connected by overlaps. */
const splitIntoClusters = <Item extends TimeRange>(sortedItems: Item[]): Item[][] => {
  const clusters: Item[][] = [];
  let clusterEndMin = -Infinity;
  for (const item of sortedItems) {
    if (item.startMin >= clusterEndMin) clusters.push([]);
    clusters.at(-1)?.push(item);
    clusterEndMin = Math.max(clusterEndMin, item.endMin);
  }
  return clusters;
};

const assignClusterLanes = <Item extends TimeRange>(cluster: Item[]): LaneAssignment<Item>[] => {
  const lanes: Item[][] = [];
  const placedItems = cluster.map((item) => {
    const freeLaneIndex = lanes.findIndex((lane) => (lane.at(-1)?.endMin ?? 0) <= item.startMin);
    const laneIndex = freeLaneIndex === -1 ? lanes.length : freeLaneIndex;
    (lanes[laneIndex] ??= []).push(item);
    return { item, laneIndex };
  });

  return placedItems.map(({ item, laneIndex }) => {
    let laneSpan = 1;
    while (lanes[laneIndex + laneSpan]?.every((other) => !hasOverlap(item, other))) laneSpan++;
    return { item, laneIndex, laneSpan, laneCount: lanes.length };
  });
};

/** Puts overlapping items side by side, and widens each into the free lanes to its right. Keeps their order. */
export const assignLanes = <Item extends TimeRange>(itemsByStart: Item[]): LaneAssignment<Item>[] =>
  splitIntoClusters(itemsByStart).flatMap(assignClusterLanes);
