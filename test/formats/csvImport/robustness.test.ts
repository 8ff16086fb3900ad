import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { eventSchema } from '../../../src/entities/event';
import { listOfferedEvents } from '../../../src/entities/importedTimetable';
import { buildLongListText, readCsv } from '../../csvFiles';

const FIXTURE_NAMES = ['list.csv', 'dated.csv', 'grid.csv'];

const readFixture = (name) => readFileSync(path.join(__dirname, '../../fixtures/csv', name), 'utf8');

const insertionArbitrary = fc.oneof(
  fc.constantFrom('', '"', ',', ';', '\n', '\r', '-', ':', ' PM', '24:00', '0:00', 'MWF', '0000-01-01', '9999-12-31'),
  fc.string({ unit: 'binary', maxLength: 3 }),
  fc.nat(99).map(String),
);
const mutationsArbitrary = fc.array(fc.tuple(fc.nat(300), fc.nat(12), insertionArbitrary), { maxLength: 5 });

const applyMutation = (text, [index, deletedCount, insertion]) =>
  text.slice(0, index % text.length) + insertion + text.slice((index % text.length) + deletedCount);

test.each(FIXTURE_NAMES)('%s, mutated, is refused or gives only valid events', (name) =>
  fc.assert(
    fc.asyncProperty(mutationsArbitrary, async (mutations) => {
      const result = await readCsv(mutations.reduce(applyMutation, readFixture(name)));
      const offeredEvents = listOfferedEvents(result.schedule?.candidates ?? [], '2027-03-10T00:00:00.000Z');

      expect(offeredEvents.filter(({ event }) => !eventSchema.safeParse(event).success)).toEqual([]);
    }),
    { numRuns: 300 },
  ),
);

test('a long file loses no row at the edges of the parser’s windows', async () => {
  expect((await readCsv(buildLongListText(3000))).schedule.candidates).toHaveLength(3000);
});

test('a 5 MB file can be cancelled at its first progress report', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = await readCsv(buildLongListText(150_000), {}, { signal: controller.signal, onProgress });

  expect(result).toEqual({ status: 'cancelled' });
  expect(onProgress.mock.lastCall[0]).toBeLessThan(1);
});

test('a file full of stray quotation marks is refused with that cause', async () => {
  expect((await readCsv('"a"b,Mon\n'.repeat(600))).message).toMatch('stray quotation mark');
});

test('a file with more events than the preview can list is refused with that cause', async () => {
  expect((await readCsv(buildLongListText(10_001))).message).toMatch('more than 10,000 events');
});
