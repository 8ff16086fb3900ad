import { toDraft } from '../../../src/entities/eventDraft';
import { EVERY_WEEK } from '../../../src/entities/recurrence';
import { buildDraft, buildEvent, buildLesson, buildTiming, parseRange } from '../../builders';
import { buildBlockDayPlan, CURRENT_MONDAY } from '../../weekBuilders';
import { loadEvents } from './loadEvents';

const ROTATION = { rotationWeekCount: 2, rotationStartDate: CURRENT_MONDAY };
const WEEK_A_ONLY = { weekFirstDate: CURRENT_MONDAY, isSingleWeek: true };

const saveNewDraft = async (draftFields, recurrence = {}, timetableFields = ROTATION) => {
  const { eventService, timetableId, listEvents } = await loadEvents([], timetableFields);
  const draft = buildDraft({ recurrence: { ...EVERY_WEEK, ...recurrence }, ...draftFields });
  return { result: eventService.saveDraft(timetableId, null, draft), events: listEvents() };
};

describe('a draft with weeks and dates', () => {
  it('gives each of several days its own skipped dates', async () => {
    const { events } = await saveNewDraft({ days: [1, 3] }, { weeks: [1], skippedDates: ['2027-03-17'] });

    expect(events).toMatchObject([
      { day: 1, weeks: [1], skippedDates: [] },
      { day: 3, weeks: [1], skippedDates: ['2027-03-17'] },
    ]);
  });

  it('shifts the dates of the part after midnight', async () => {
    const timing = buildTiming('22:00-6:00', { isSplit: true });
    const { events } = await saveNewDraft(
      { timing },
      { weeks: [0], lastDate: '2027-04-05', skippedDates: ['2027-03-22'] },
    );

    expect(events[1]).toMatchObject({ day: 2, weeks: [0], lastDate: '2027-04-06', skippedDates: ['2027-03-23'] });
  });

  it('puts the part after the last midnight of week A into week B', async () => {
    const { events } = await saveNewDraft(
      { days: [0], timing: buildTiming('22:00-6:00', { isSplit: true }) },
      { weeks: [0] },
    );

    expect(events.map(({ weeks }) => weeks)).toEqual([[0], [1]]);
  });

  it.each([
    ['hold no such weekday', { firstDate: '2027-03-09', lastDate: '2027-03-14' }, {}],
    ['lie in another rotation week', { weeks: [1], firstDate: '2027-03-08', lastDate: '2027-03-14' }, {}],
    ['skip the only one', { firstDate: '2027-03-08', lastDate: '2027-03-08', skippedDates: ['2027-03-08'] }, {}],
    ['begin after the term', { firstDate: '2027-08-02' }, { termEndDate: '2027-07-23' }],
  ])('is refused if the dates %s', async (_, recurrence, timetableFields) => {
    const { result } = await saveNewDraft({}, recurrence, { ...ROTATION, ...timetableFields });

    expect(result).toEqual({ ok: false, message: 'These dates leave no Monday on which the event runs' });
  });

  it('is refused if the last date is before the first', async () => {
    const { result } = await saveNewDraft({}, { firstDate: '2027-03-15', lastDate: '2027-03-08' });

    expect(result).toEqual({ ok: false, message: 'End on or after the first day' });
  });

  it('can be renamed after a new term has left its dates behind', async () => {
    const event = buildEvent({ lastDate: '2027-03-08' });
    const { eventService, timetableId } = await loadEvents([event], { termStartDate: '2027-09-06' });

    expect(eventService.saveDraft(timetableId, event.id, { ...toDraft(event), title: 'Art' }).ok).toBe(true);
  });
});

describe('a bound draft', () => {
  const saveLesson = (period) =>
    saveNewDraft(
      { days: [1, 3], timing: toDraft(buildLesson(period, period)).timing },
      {},
      { periodPlan: buildBlockDayPlan() },
    );

  it('gets the period times of each day', async () => {
    expect((await saveLesson(1)).events).toMatchObject([parseRange('8:00-8:45'), parseRange('8:30-10:00')]);
  });

  it('is refused if its period does not run on one of the days', async () => {
    expect((await saveLesson(2)).result.message).toMatch(/^Period 2 doesn’t run on Wednesday/);
  });
});

describe('an edit for one rotation week', () => {
  const event = buildEvent();
  const loadRotation = () => loadEvents([event], ROTATION);

  it('duplicates only that week', async () => {
    const { eventService, timetableId, listEvents } = await loadRotation();

    eventService.duplicateEvent(timetableId, event.id, { ...toDraft(event), title: 'Art' }, WEEK_A_ONLY);

    expect(listEvents().map(({ title, weeks }) => [title, weeks])).toEqual([
      ['Art', [0]],
      ['Math', [1]],
      ['Art', [0]],
    ]);
  });

  it('still gives the other weeks the title of the group', async () => {
    const { eventService, timetableId, listEvents } = await loadRotation();
    const draft = { ...toDraft(event), title: 'Art', location: 'Studio' };

    eventService.applyToGroup(timetableId, event, draft, [event.id], WEEK_A_ONLY);

    expect(listEvents()).toMatchObject([
      { title: 'Art', location: 'Studio', weeks: [0] },
      { title: 'Art', location: '', weeks: [1] },
    ]);
  });

  it('restores only the deleted week after a later edit', async () => {
    const { eventService, timetableId, listEvents } = await loadRotation();
    const { restoreEvent } = eventService.deleteEvent(timetableId, event, WEEK_A_ONLY).value;
    eventService.saveDraft(timetableId, null, buildDraft({ title: 'Art' }));

    restoreEvent();

    expect(listEvents().map(({ weeks }) => weeks)).toEqual([[1], null, [0]]);
  });
});
