import { buildDraft, buildEvent } from '../../builders';
import { loadEvents } from './loadEvents';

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
