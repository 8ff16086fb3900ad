import fc from 'fast-check';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { timetableSchema } from '../../src/entities/timetable';
import { findTimetableError } from '../../src/entities/timetableValidation';
import { writeShareFile } from '../../src/formats/shareFileWriter';
import { createImportPreviewService } from '../../src/usecases/importPreviewService';
import { createImportService } from '../../src/usecases/importService';
import { createSettingsService } from '../../src/usecases/settingsService';
import { createTimetableService } from '../../src/usecases/timetableService';
import { createTimetableStore } from '../../src/usecases/timetableStore';
import { datedTimetableArbitrary } from '../arbitraries';
import { buildEvent, buildTimetable } from '../builders';
import { buildListText, buildReadControl } from '../csvFiles';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeFile, createFakeFileSource } from '../fakes/fakeFileSource';
import { loadServices } from '../loadServices';
import { buildShareFileText } from '../shareFiles';

const ALERT = { slot: 1, offsetMin: 10, soundId: 'chime' };

const importIntoEmptyApp = async (file) => {
  const services = await loadServices();
  const storedKeys = [...services.clients.keyValueStore.items.keys()];
  const result = await services.importService.importFile(file, buildReadControl());
  await services.storageService.waitUntilSaved();
  const writtenKeys = [...services.clients.keyValueStore.items.keys()].filter((key) => !storedKeys.includes(key));
  return { ...services, result, writtenKeys };
};

/** Without storage, alerts and widgets, which would dominate the run time of a property. They all follow the store. */
const importIntoEmptyStore = async (text) => {
  const timetableStore = createTimetableStore();
  const timetableService = createTimetableService({
    timetableStore,
    settingsService: createSettingsService(),
    storageService: { store: createStore(() => ({ unreadableRecords: [] })) },
    clock: createFakeClock(),
  });
  const importPreviewService = createImportPreviewService({
    clock: createFakeClock(),
    deviceSettings: { getTimeZone: () => 'UTC' },
  });
  const importService = createImportService({
    fileSource: createFakeFileSource(),
    timetableService,
    importPreviewService,
  });
  const result = await importService.importFile(createFakeFile(text), buildReadControl());
  return { result, timetables: timetableStore.getState().timetables };
};

const importBackup = (timetable) => importIntoEmptyStore(writeShareFile(timetable));

describe('an imported timetable', () => {
  test('is an unlocked copy with new ids', async () => {
    const { result } = await importIntoEmptyApp(createFakeFile(buildShareFileText()));

    expect(result.value).toMatchObject({ name: 'Year 9 (copy)', locked: false });
    expect(result.value.id).not.toBe('timetable');
    expect(result.value.events[0].id).not.toBe('event');
  });

  test('has a name of at most 40 characters', async () => {
    const { result } = await importBackup(buildTimetable({ name: 'x'.repeat(40) }));

    expect(result.value.name).toBe(`${'x'.repeat(33)} (copy)`);
  });

  test('starts with its alerts off', async () => {
    const { result } = await importBackup(buildTimetable({ events: [buildEvent({ alerts: [ALERT] })] }));

    expect(result.value).toMatchObject({ alertsEnabled: false, events: [{ alerts: [ALERT] }] });
  });

  test('leaves the timetable that it was exported from as it is', async () => {
    const original = buildTimetable({ events: [buildEvent()] });
    const { importService, listTimetables } = await loadServices({ timetables: [original] });

    await importService.importFile(createFakeFile(writeShareFile({ ...original, events: [] })), buildReadControl());

    expect(listTimetables()).toEqual([original, expect.objectContaining({ events: [] })]);
  });

  test('keeps every field except ids, name, lock, alertsEnabled, sortIndex and timestamps', () =>
    fc.assert(
      fc.asyncProperty(datedTimetableArbitrary, async (timetable) => {
        const { value: copy } = (await importBackup(timetable)).result;
        const { id, name, locked, alertsEnabled, sortIndex, createdAt, updatedAt } = copy;
        const events = timetable.events.map((event, index) => ({ ...event, id: copy.events[index].id }));

        expect(copy).toEqual({
          ...timetable,
          id,
          name,
          locked,
          alertsEnabled,
          sortIndex,
          createdAt,
          updatedAt,
          events,
        });
      }),
    ));

  test('keeps its rotation, its term and the weeks of its events', async () => {
    const fields = { rotationWeekCount: 2, rotationStartDate: '2027-01-04', termEndDate: '2027-07-02' };
    const recurrence = { weeks: [1], skippedDates: ['2027-03-15'] };

    const { result } = await importBackup(buildTimetable({ ...fields, events: [buildEvent(recurrence)] }));

    expect(result.value).toMatchObject({ ...fields, events: [recurrence] });
  });

  test('can have 1,000 events and be exactly at the size limit', async () => {
    const alerts = [ALERT, { ...ALERT, slot: 2 }];
    const events = Array.from({ length: 1000 }, () =>
      buildEvent({ id: createUuid(), alerts, notes: '한'.repeat(300) }),
    );
    const timetable = buildTimetable({ id: createUuid(), name: 'A', locked: true, events });
    // Fills the remaining bytes, in steps of 100 and then of 1.
    for (const padding of ['x'.repeat(100), 'x']) {
      for (let index = 0; ; index = (index + 1) % events.length) {
        const paddedEvents = timetable.events.with(index, {
          ...timetable.events[index],
          notes: timetable.events[index].notes + padding,
        });
        if (findTimetableError({ ...timetable, events: paddedEvents }, paddedEvents)) break;
        timetable.events = paddedEvents;
      }
    }

    const { result } = await importBackup(timetable);

    expect(result).toMatchObject({ ok: true, value: { name: 'A (copy)' } });
  });
});

describe('a refused file', () => {
  test('gives the message and the cause, and writes nothing', async () => {
    const { result, writtenKeys } = await importIntoEmptyApp(createFakeFile(''));

    expect(result).toEqual({ ok: false, message: "This file isn't a timetable", cause: 'The file is empty.' });
    expect(writtenKeys).toEqual([]);
  });

  test('of 6 MB is not read', async () => {
    const file = createFakeFile(buildShareFileText(), 6_000_000);

    const { result } = await importIntoEmptyApp(file);

    expect(result.cause).toBe('It’s larger than 5 MB.');
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('that is not text names the encoding', async () => {
    expect((await importIntoEmptyApp(createFakeFile(null))).result.cause).toMatch('UTF-8');
  });

  test('in UTF-16 without a byte order mark says how to save it', async () => {
    const text = Buffer.from(buildListText('Math,Mon,9:00,10:00'), 'utf16le').toString();

    expect((await importIntoEmptyApp(createFakeFile(text))).result.cause).toMatch('save it again as “CSV UTF-8”');
  });

  test('whose timetable exceeds 1.5 MB names that limit', async () => {
    const events = Array.from({ length: 600 }, () => buildEvent({ notes: '한'.repeat(1000) }));

    expect((await importBackup(buildTimetable({ events }))).result.cause).toMatch('up to 1.5 MB');
  });

  test('of a newer version asks for an update', async () => {
    const { result } = await importIntoEmptyApp(createFakeFile(buildShareFileText({ formatVersion: 2 })));

    expect(result.message).toBe('Update Sketchweek to open this file');
  });
});

test('a spreadsheet gives a preview and writes nothing', async () => {
  const { result, writtenKeys } = await importIntoEmptyApp(createFakeFile(buildListText('Math,Mon,9:00,10:00')));

  expect(result.preview.schedule.candidates).toHaveLength(1);
  expect(writtenKeys).toEqual([]);
});

test('the temporary copy is deleted even if reading fails', async () => {
  const file = createFakeFile('{}');
  file.readText.mockRejectedValue(new Error('Read failed'));

  await expect(importIntoEmptyApp(file)).rejects.toThrow('Read failed');
  expect(file.deleteCopy).toHaveBeenCalled();
});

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
