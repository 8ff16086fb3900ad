import { toDraft } from '../../../src/entities/eventDraft';
import { buildAlert, buildEvent } from '../../builders';
import { loadEvents } from './loadEvents';

const ALERTS = [buildAlert()];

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
