import fc from 'fast-check';

import { ALL_DAYS } from '../../../src/entities/day';
import { toDraft } from '../../../src/entities/eventDraft';
import { buildAlert, buildDraft, buildEvent } from '../../builders';
import { loadEvents } from './loadEvents';

const GREEN = '#1B8552';
const ALERTS = [buildAlert()];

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
