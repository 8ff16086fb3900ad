import { toDraft } from '../../../src/entities/eventDraft';
import {
  buildAlert,
  buildDraft,
  buildEvent,
  buildLesson,
  buildPeriodPlan,
  buildTiming,
  parseRange,
} from '../../builders';
import { loadEvents } from './loadEvents';

const GREEN = '#1B8552';
const ALERTS = [buildAlert()];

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
