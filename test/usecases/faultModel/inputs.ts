import fc from 'fast-check';

import { ALL_DAYS } from '../../../src/entities/day';
import { buildAlert } from '../../builders';

/** The random values from which an operation takes what it needs. */
export const inputArbitrary = fc.noBias(
  fc.record({
    // One operation in 15 happens to the device. Each of those waits for the syncs, which take most of the time.
    isUserOperation: fc.nat(14).map((value) => value > 0),
    operationIndex: fc.nat(),
    index: fc.nat(),
    flag: fc.boolean(),
    count: fc.integer({ min: 1, max: 4 }),
    title: fc.constantFrom('Math', 'Art', '미술 🎨', 'Swim', ''),
    day: fc.constantFrom(...ALL_DAYS),
    range: fc.integer({ min: 0, max: 22 }).map((hour) => ({ startMin: hour * 60, endMin: hour * 60 + 45 })),
    alerts: fc.subarray([buildAlert(), buildAlert({ slot: 2, offsetMin: 1440 })]),
    eventId: fc.uuid(),
  }),
);

export const pickItem = (items, index) => items[index % items.length];
