import fc from 'fast-check';

import { ALL_DAYS } from '../../src/entities/day';
import type { TimetableEvent } from '../../src/entities/event';
import { toDraft } from '../../src/entities/eventDraft';
import type { Timetable } from '../../src/entities/timetable';
import {
  buildDraft,
  buildEvent,
  buildLesson,
  buildPeriodPlan,
  buildTimetable,
  buildTiming,
  parseRange,
} from '../builders';
import { loadServices } from '../loadServices';

const GREEN = '#1B8552';
const ALERTS: TimetableEvent['alerts'] = [{ slot: 1, offsetMin: 10, soundId: 'chime' }];

const loadEvents = async (events: TimetableEvent[] = [], overrides: Partial<Timetable> = {}) => {
  const timetable = buildTimetable({ events, ...overrides });
  const services = await loadServices({ timetables: [timetable] });
  return { ...services, timetableId: timetable.id, listEvents: () => services.getOpenTimetable().events };
};

describe('saveDraft', () => {
  it('stores trimmed values', async () => {
    const { eventService, timetableId, listEvents } = await loadEvents();

    eventService.saveDraft(timetableId, null, buildDraft({ title: ' Art ', location: ' B2 ', color: '#abcdef' }));

    expect(listEvents()).toMatchObject([{ title: 'Art', location: 'B2', color: '#ABCDEF' }]);
  });

  it('adds an event on each day', async () => {
    const { eventService, timetableId, listEvents } = await loadEvents();

    eventService.saveDraft(timetableId, null, buildDraft({ days: [1, 3, 5] }));

    expect(listEvents().map(({ day }) => day)).toEqual([1, 3, 5]);
  });

  it('splits at midnight into two events, with the alerts on the first', async () => {
    const { eventService, timetableId, listEvents } = await loadEvents();
    const timing = buildTiming('22:00-6:00', { isSplit: true });

    eventService.saveDraft(timetableId, null, buildDraft({ days: [6], timing, alerts: ALERTS }));

    expect(listEvents()).toMatchObject([
      { day: 6, ...parseRange('22:00-24:00'), alerts: ALERTS },
      { day: 0, ...parseRange('0:00-6:00'), alerts: [] },
    ]);
  });

  it('adds several days and their splits as one undo step', async () => {
    const { eventService, editService, timetableId, listEvents } = await loadEvents();
    eventService.saveDraft(
      timetableId,
      null,
      buildDraft({ days: [1, 2], timing: buildTiming('22:00-6:00', { isSplit: true }) }),
    );

    editService.undo();

    expect(listEvents()).toEqual([]);
  });

  it('changes only the edited fields of an existing event', async () => {
    const event = buildEvent({ ...parseRange('9:27-10:14'), alerts: ALERTS });
    const { eventService, timetableId, listEvents } = await loadEvents([event]);

    eventService.saveDraft(timetableId, event.id, { ...toDraft(event), notes: 'Quiz' });

    expect(listEvents()).toEqual([{ ...event, notes: 'Quiz' }]);
  });

  it('takes the times of a plan that was rebuilt while the draft was open', async () => {
    const { eventService, timetableId, listEvents } = await loadEvents([], {
      periodPlan: buildPeriodPlan({ classLen: 50 }),
    });

    eventService.saveDraft(timetableId, null, toDraft(buildLesson(2, 2)));

    expect(listEvents()).toMatchObject([parseRange('9:00-9:50')]);
  });

  it('adds no undo step for an unchanged event', async () => {
    const event = buildEvent();
    const { eventService, editService, timetableId } = await loadEvents([event]);

    eventService.saveDraft(timetableId, event.id, toDraft(event));

    expect(editService.undo().ok).toBe(false);
  });

  it('records the title and color as a preset', async () => {
    const { eventService, presetService, timetableId } = await loadEvents();

    eventService.saveDraft(timetableId, null, buildDraft({ title: ' Art ', color: GREEN }));

    expect(presetService.store.getState()).toMatchObject([{ title: 'Art', color: GREEN }]);
  });

  it('records no preset when the timetable is locked', async () => {
    const { eventService, presetService, timetableId } = await loadEvents([], { locked: true });

    const result = eventService.saveDraft(timetableId, null, buildDraft());

    expect(result).toEqual({ ok: false, message: 'Timetable is locked' });
    expect(presetService.store.getState()).toEqual([]);
  });

  it('refuses an invalid draft', async () => {
    const { eventService, timetableId } = await loadEvents();

    expect(eventService.saveDraft(timetableId, null, buildDraft({ title: ' ' }))).toEqual({
      ok: false,
      message: 'Enter a title',
    });
  });
});

describe('duplicateEvent', () => {
  it('saves the draft and adds a copy under the returned id', async () => {
    const event = buildEvent({ alerts: ALERTS });
    const { eventService, timetableId, listEvents } = await loadEvents([event]);

    const result = eventService.duplicateEvent(timetableId, event.id, { ...toDraft(event), notes: 'Quiz' });

    expect(listEvents()).toEqual([
      { ...event, notes: 'Quiz' },
      { ...event, notes: 'Quiz', id: result.ok && result.value, createdAt: expect.any(String) },
    ]);
  });

  it('is one undo step', async () => {
    const event = buildEvent();
    const { eventService, editService, timetableId, listEvents } = await loadEvents([event]);
    eventService.duplicateEvent(timetableId, event.id, { ...toDraft(event), notes: 'Quiz' });

    editService.undo();

    expect(listEvents()).toEqual([event]);
  });
});

describe('applyToGroup', () => {
  it('alters only the title and color of the selected events', async () => {
    const rowArbitrary = fc.record({
      isSelected: fc.boolean(),
      fields: fc.record({
        title: fc.constantFrom('Math', 'MATH', 'Art'),
        day: fc.constantFrom(...ALL_DAYS),
        startMin: fc.integer({ min: 0, max: 595 }),
        location: fc.constantFrom('', 'B2'),
        notes: fc.string(),
        alerts: fc.constantFrom([], ALERTS),
      }),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1 }), async (rows) => {
        const events = rows.map(({ fields }) => buildEvent(fields));
        const selectedIds = events.filter((_, index) => rows[index].isSelected).map(({ id }) => id);
        const change = { title: 'Algebra', color: GREEN };
        const { eventService, timetableId, listEvents } = await loadEvents(events);

        eventService.applyToGroup(timetableId, events[0], { ...toDraft(events[0]), ...change }, selectedIds);

        expect(listEvents()).toEqual(
          events.map((event, index) => (rows[index].isSelected ? { ...event, ...change } : event)),
        );
      }),
    );
  });

  it("saves the edited event's other fields in the same undo step", async () => {
    const events = [buildEvent(), buildEvent({ day: 2 })];
    const { eventService, editService, timetableId, listEvents } = await loadEvents(events);

    eventService.applyToGroup(timetableId, events[0], buildDraft({ color: GREEN, notes: 'Quiz' }), [events[1].id]);
    expect(listEvents()).toEqual([
      { ...events[0], notes: 'Quiz' },
      { ...events[1], color: GREEN },
    ]);

    editService.undo();
    expect(listEvents()).toEqual(events);
  });
});

describe('deleteEvent', () => {
  const loadAfterDeletion = async () => {
    const event = buildEvent();
    const services = await loadEvents([event]);
    const result = services.eventService.deleteEvent(services.timetableId, event);
    if (!result.ok) throw new Error(`deleteEvent was refused: ${result.message}`);
    return { ...services, ...result.value, event };
  };

  it('removes the event', async () => {
    const { listEvents } = await loadAfterDeletion();

    expect(listEvents()).toEqual([]);
  });

  it('restores the event by undoing the deletion', async () => {
    const { restoreEvent, editService, event, listEvents } = await loadAfterDeletion();

    restoreEvent();

    expect(listEvents()).toEqual([event]);
    expect(editService.undo().ok).toBe(false);
  });

  it('keeps a later edit when it restores the event', async () => {
    const { restoreEvent, eventService, timetableId, listEvents } = await loadAfterDeletion();
    eventService.saveDraft(timetableId, null, buildDraft({ title: 'Art' }));

    restoreEvent();

    expect(listEvents().map(({ title }) => title)).toEqual(['Art', 'Math']);
  });

  it('restores nothing after the deletion was undone', async () => {
    const { restoreEvent, editService, event, listEvents } = await loadAfterDeletion();
    editService.undo();

    restoreEvent();

    expect(listEvents()).toEqual([event]);
  });
});
