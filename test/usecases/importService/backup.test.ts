import fc from 'fast-check';
import { v4 as createUuid } from 'uuid';

import { findTimetableError } from '../../../src/entities/timetableValidation';
import { writeShareFile } from '../../../src/formats/shareFileWriter';
import { datedTimetableArbitrary } from '../../arbitraries';
import { buildAlert, buildEvent, buildTimetable } from '../../builders';
import { buildReadControl } from '../../csvFiles';
import { createFakeFile } from '../../fakes/fakeFileSource';
import { loadServices } from '../../loadServices';
import { buildShareFileText } from '../../shareFiles';
import { importBackup, importIntoEmptyApp } from './importDriver';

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
    const { result } = await importBackup(buildTimetable({ events: [buildEvent({ alerts: [buildAlert()] })] }));

    expect(result.value).toMatchObject({ alertsEnabled: false, events: [{ alerts: [buildAlert()] }] });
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
    const alerts = [buildAlert(), buildAlert({ slot: 2 })];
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
