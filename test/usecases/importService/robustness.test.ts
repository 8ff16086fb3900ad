import fc from 'fast-check';

import { timetableSchema } from '../../../src/entities/timetable';
import { writeShareFile } from '../../../src/formats/shareFileWriter';
import { datedTimetableArbitrary } from '../../arbitraries';
import { buildShareFileText } from '../../shareFiles';
import { importIntoEmptyStore } from './importDriver';

describe('a mutated file either adds a valid timetable or writes nothing', () => {
  const expectValidOrUnwritten = async (text) => {
    const { result, timetables } = await importIntoEmptyStore(text);

    expect(timetables.map((timetable) => timetableSchema.parse(timetable))).toEqual(result.ok ? [result.value] : []);
  };

  /** Every `[container, key]` of a JSON value. */
  const listSlots = (value) =>
    value && typeof value === 'object'
      ? Object.keys(value).flatMap((key) => [[value, key], ...listSlots(value[key])])
      : [];

  test('when a value is replaced or removed', () => {
    const valueArbitrary = fc.oneof(fc.jsonValue(), fc.integer({ min: -2, max: 1442 }), fc.constant(undefined));

    return fc.assert(
      fc.asyncProperty(datedTimetableArbitrary, fc.nat(), valueArbitrary, (timetable, slotIndex, value) => {
        const file = JSON.parse(writeShareFile({ ...timetable, events: timetable.events.slice(-2) }));
        const slots = listSlots(file);
        const [container, key] = slots[slotIndex % slots.length];
        container[key] = value;
        return expectValidOrUnwritten(JSON.stringify(file));
      }),
      { numRuns: 600 },
    );
  });

  test('when characters are replaced', () => {
    const text = buildShareFileText();
    const insertionArbitrary = fc.oneof(fc.string({ unit: 'binary', maxLength: 2 }), fc.nat(99).map(String));

    return fc.assert(
      fc.asyncProperty(fc.nat(text.length), fc.nat(3), insertionArbitrary, (index, deletedCount, insertion) =>
        expectValidOrUnwritten(text.slice(0, index) + insertion + text.slice(index + deletedCount)),
      ),
      { numRuns: 600 },
    );
  });
});
