import fc from 'fast-check';

import { addEvents, removeEvent, updateEvent } from '../../src/entities/eventEdits';
import { applyPeriodPlan } from '../../src/entities/periodBinding';
import { eventArbitrary, periodPlanArbitrary, timeRangeArbitrary, timetableArbitrary } from '../arbitraries';
import { buildEvent, buildTimetable, parseRange } from '../builders';
import { loadServices } from '../loadServices';

const setUp = async (timetable = buildTimetable()) => {
  const services = await loadServices({ timetables: [timetable] });
  const applyEdit = (edit) => services.editService.applyEdit(timetable.id, 'Edit', edit);
  const setOptions = (options) => services.editService.setOptions(timetable.id, options);
  const rename = (name) => applyEdit((current) => ({ ...current, name }));
  return { ...services, ...services.editService, applyEdit, setOptions, rename };
};

const pickEventId = (timetable, index) => timetable.events[index % timetable.events.length]?.id;

const editArbitrary = fc.oneof(
  eventArbitrary.map((event) => (timetable) => addEvents(timetable, [event])),
  fc.nat().map((index) => (timetable) => removeEvent(timetable, pickEventId(timetable, index))),
  fc.tuple(fc.nat(), timeRangeArbitrary).map(
    ([index, times]) =>
      (timetable) =>
        updateEvent(timetable, pickEventId(timetable, index), times),
  ),
  periodPlanArbitrary.map((plan) => (timetable) => applyPeriodPlan(timetable, plan)),
  fc.string().map((name) => (timetable) => ({ ...timetable, name })),
);

describe('undo and redo', () => {
  it('restores the start after any sequence of edits is fully undone', async () => {
    await fc.assert(
      fc.asyncProperty(timetableArbitrary, fc.array(editArbitrary, { maxLength: 50 }), async (timetable, edits) => {
        const { applyEdit, undo, getOpenTimetable } = await setUp(timetable);

        edits.forEach(applyEdit);
        edits.forEach(() => undo());

        expect(getOpenTimetable()).toEqual(timetable);
      }),
    );
  });

  it('redoes an undone edit', async () => {
    const { rename, undo, redo, getOpenTimetable } = await setUp();
    rename('Autumn');
    undo();

    redo();

    expect(getOpenTimetable().name).toBe('Autumn');
  });

  it('has nothing to redo after a new edit', async () => {
    const { rename, undo, redo } = await setUp();
    rename('Autumn');
    undo();
    rename('Winter');

    expect(redo()).toEqual({ ok: false, message: 'Nothing to redo' });
  });

  it('keeps the last 50 steps', async () => {
    const { rename, undo, getOpenTimetable } = await setUp();
    for (let step = 1; step <= 60; step++) rename(`Step ${step}`);

    for (let step = 1; step <= 60; step++) undo();

    expect(getOpenTimetable().name).toBe('Step 10');
  });

  it('adds no step for an edit that changes nothing', async () => {
    const event = buildEvent();
    const { applyEdit, undo } = await setUp(buildTimetable({ events: [event] }));

    applyEdit((timetable) => updateEvent(timetable, event.id, { day: event.day }));

    expect(undo().ok).toBe(false);
  });

  it('leaves zoom, display and the alerts switch as they are', async () => {
    const { rename, setOptions, undo, getOpenTimetable } = await setUp();
    const options = {
      zoomRanges: [{ ...parseRange('9:00-10:00'), scale: 2 }],
      showPeriods: true,
      alertsEnabled: false,
    };
    rename('Autumn');
    setOptions(options);

    undo();

    expect(getOpenTimetable()).toMatchObject({ name: 'Spring semester', ...options });
  });
});

describe('a locked timetable', () => {
  const refusal = { ok: false, message: 'Timetable is locked' };

  it('refuses an edit', async () => {
    const { rename, getOpenTimetable } = await setUp(buildTimetable({ locked: true }));

    expect(rename('Autumn')).toEqual(refusal);
    expect(getOpenTimetable().name).toBe('Spring semester');
  });

  it('refuses undo and redo', async () => {
    const { rename, setOptions, undo, redo } = await setUp();
    rename('Autumn');
    rename('Winter');
    undo();
    setOptions({ locked: true });

    expect([undo(), redo()]).toEqual([refusal, refusal]);
  });

  it('still changes its display', async () => {
    const { setOptions, getOpenTimetable } = await setUp(buildTimetable({ locked: true }));

    setOptions({ showPeriods: true });

    expect(getOpenTimetable().showPeriods).toBe(true);
  });
});

describe('validation', () => {
  const buildEvents = (count, overrides = {}) => Array.from({ length: count }, () => buildEvent(overrides));

  it.each([
    ['an event under 5 minutes', buildEvents(1, parseRange('9:00-9:04')), 'End at least 5 minutes after the start'],
    ['1,001 events', buildEvents(1001), 'A timetable can hold up to 1,000 events'],
    ['over 1.5 MB of UTF-8', buildEvents(500, { notes: '한'.repeat(1000) }), expect.stringContaining('1.5 MB')],
    ['a repeated event id', buildEvents(2, { id: 'same' }), 'Two events share an id'],
  ])('refuses %s and changes nothing', async (_input, events, message) => {
    const { applyEdit, getOpenTimetable } = await setUp();

    expect(applyEdit((timetable) => addEvents(timetable, events))).toEqual({ ok: false, message });
    expect(getOpenTimetable().events).toEqual([]);
  });

  it('accepts 1,000 events', async () => {
    const { applyEdit } = await setUp();

    expect(applyEdit((timetable) => addEvents(timetable, buildEvents(1000))).ok).toBe(true);
  });
});
