import { getTimetableKey } from '../../src/repositories/recordTypes';
import { buildEvent, buildTimetable } from '../builders';
import { createFakeClients } from '../fakes';
import { launchServices, loadServices } from '../loadServices';

describe('a copy', () => {
  it('is unlocked and has new ids', async () => {
    const source = buildTimetable({ locked: true, events: [buildEvent()] });
    const { timetableService } = await loadServices({ timetables: [source] });

    const { value: copy } = timetableService.addCopy(source);

    expect(copy).toMatchObject({ name: 'Spring semester (copy)', locked: false, events: [{ title: 'Math' }] });
    expect([copy.id, copy.events[0].id]).toEqual([
      expect.not.stringMatching(source.id),
      expect.not.stringMatching(source.events[0].id),
    ]);
  });

  it('starts with alerts off if it holds any', async () => {
    const events = [buildEvent({ alerts: [{ slot: 1, offsetMin: 10, soundId: 'chime' }] })];
    const { timetableService } = await loadServices();

    expect(timetableService.addCopy(buildTimetable({ events })).value.alertsEnabled).toBe(false);
  });
});

it('refuses to delete a locked timetable', async () => {
  const timetable = buildTimetable({ locked: true });
  const { timetableService, listTimetables } = await loadServices({ timetables: [timetable] });

  expect(timetableService.deleteTimetable(timetable.id)).toEqual({ ok: false, message: 'Timetable is locked' });
  expect(listTimetables()).toEqual([timetable]);
});

it('clears the history when another timetable is opened', async () => {
  const [first, second] = [buildTimetable(), buildTimetable()];
  const { timetableService, editService } = await loadServices({ timetables: [first, second] });
  editService.applyEdit(first.id, 'Rename', (timetable) => ({ ...timetable, name: 'Autumn' }));

  timetableService.openTimetable(second.id);
  timetableService.openTimetable(first.id);

  expect(editService.undo().ok).toBe(false);
});

it('leaves the widgets to an unreadable timetable when another is added', async () => {
  const unreadable = buildTimetable();
  const widgetTimetable = { week: unreadable.id, today: unreadable.id, lock: unreadable.id };
  const clients = createFakeClients({ timetables: [unreadable], settings: { widgetTimetable } });
  clients.keyValueStore.failures.readKeys = [getTimetableKey(unreadable.id)];
  const { timetableService, settingsService } = await launchServices(clients);

  timetableService.addCopy(buildTimetable());

  expect(settingsService.store.getState().widgetTimetable).toEqual(widgetTimetable);
});
