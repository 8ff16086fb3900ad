import { toWallClockTime } from '../../../src/entities/wallClock';
import { assignToAllWidgets } from '../../../src/entities/widgetTimetable';
import { findWidgetState } from '../../../src/formats/widgetSnapshot/widgetState';
import { createSystemClock } from '../../../src/infrastructures/createSystemClock';
import { buildDraft, buildEvent, buildTimetable, parseRange, parseTime } from '../../builders';
import { createFakeClients } from '../../fakes';
import { launchServices } from '../../loadServices';

const timetables = [
  buildTimetable({ id: 'a', name: 'A', events: [buildEvent({ day: 3, ...parseRange('11:00-12:00') })] }),
  buildTimetable({
    id: 'b',
    name: 'B',
    sortIndex: 1,
    events: [buildEvent({ title: 'Swim', day: 3, ...parseRange('16:00-17:00') })],
  }),
];

const waitForWrite = () => jest.advanceTimersByTimeAsync(1000);

/** The system clock's timers run on Jest's fake ones, so these tests cover the delays. */
const createClients = (storedData) => {
  const clients = createFakeClients(storedData);
  clients.clock.startTimer = createSystemClock().startTimer;
  return clients;
};

const loadWidgets = async (widgetTimetable = assignToAllWidgets('a')) => {
  const services = await launchServices(createClients({ timetables, settings: { widgetTimetable } }));
  await waitForWrite();
  const { widgetStorage } = services.clients;
  widgetStorage.writeSnapshot.mockClear();

  const findState = (kind) => {
    const snapshot = widgetStorage.readSnapshot();
    return findWidgetState(snapshot, snapshot.timetableIds[kind], toWallClockTime('2027-03-10', parseTime('9:41')));
  };
  const addEvent = (title, timetableId = 'a') =>
    services.eventService.saveDraft(timetableId, null, buildDraft({ title, days: [3] }));
  return { ...services, widgetStorage, findState, addEvent };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the Lock Screen widget shows the next event of the timetable assigned to it', async () => {
  const { widgetService, findState } = await loadWidgets();

  widgetService.assignTimetable('lock', 'b');
  await waitForWrite();

  expect(findState('lock').nextEvent).toMatchObject({ event: { title: 'Swim' }, timeLabel: '16:00' });
  expect(findState('today').timetableName).toBe('A');
});

test('the launch writes the snapshot', async () => {
  const { findState } = await loadWidgets();

  expect(findState('week').timetableName).toBe('A');
});

test('an edit returns before the snapshot is built', async () => {
  const { widgetService, addEvent } = await loadWidgets();
  const { snapshot } = widgetService.store.getState();

  addEvent('Art');

  expect(widgetService.store.getState().snapshot).toBe(snapshot);
});

test('edits in quick succession share one write', async () => {
  const { widgetStorage, addEvent, findState } = await loadWidgets();

  addEvent('Art');
  addEvent('Music');
  await waitForWrite();

  expect(widgetStorage.writeSnapshot).toHaveBeenCalledTimes(1);
  expect(findState('today').todayRows.map(({ event }) => event.title)).toEqual(['Art', 'Music', 'Math']);
});

test('undo updates the snapshot', async () => {
  const { editService, addEvent, findState } = await loadWidgets();
  addEvent('Art');
  await waitForWrite();

  editService.undo();
  await waitForWrite();

  expect(findState('today').todayRows).toHaveLength(1);
});

test('a write waits for the previous one', async () => {
  const { widgetStorage, addEvent } = await loadWidgets();
  let finishWrite;
  widgetStorage.writeSnapshot.mockImplementationOnce(() => new Promise((resolve) => (finishWrite = resolve)));
  addEvent('Art');
  await waitForWrite();

  addEvent('Music');
  await waitForWrite();
  expect(widgetStorage.writeSnapshot).toHaveBeenCalledTimes(1);

  finishWrite();
  await waitForWrite();
  expect(JSON.stringify(widgetStorage.readSnapshot())).toContain('Music');
});

test('an edit of a timetable that no widget shows writes nothing', async () => {
  const { widgetStorage, addEvent } = await loadWidgets();

  addEvent('Art', 'b');
  await waitForWrite();

  expect(widgetStorage.writeSnapshot).not.toHaveBeenCalled();
});

test('the time format applies to the labels', async () => {
  const { settingsService, findState } = await loadWidgets();

  settingsService.updateSettings({ hour24: false });
  await waitForWrite();

  expect(findState('lock').nextEvent.timeLabel).toBe('11:00 AM');
});

test('the first day of the week orders the columns', async () => {
  const { settingsService, findState } = await loadWidgets();

  settingsService.updateSettings({ weekStart: 4 });
  await waitForWrite();

  expect(findState('week').weekColumns.map(({ day }) => day.shortName)).toEqual(['Thu', 'Fri', 'Mon', 'Tue', 'Wed']);
});

test('a deleted timetable leaves the snapshot', async () => {
  const { timetableService, widgetStorage } = await loadWidgets();

  timetableService.deleteTimetable('a');
  await waitForWrite();

  expect(widgetStorage.readSnapshot()).toMatchObject({ timetableIds: assignToAllWidgets(null), timetables: [] });
});

test('voice uses the timetable of the Today widget', async () => {
  const { widgetStorage } = await loadWidgets({ week: 'a', today: 'b', lock: 'a' });

  expect(widgetStorage.readSnapshot().timetableIds.voice).toBe('b');
});

test('without a Today timetable, voice follows the last opened one', async () => {
  const { timetableService, widgetStorage } = await loadWidgets(assignToAllWidgets(null));

  timetableService.openTimetable('b');
  await waitForWrite();

  expect(widgetStorage.readSnapshot().timetableIds.voice).toBe('b');
});

test('a failed write is retried without a further change', async () => {
  const { widgetStorage, addEvent, findState } = await loadWidgets();
  widgetStorage.writeSnapshot.mockRejectedValueOnce(new Error('The disk is full.'));

  addEvent('Art');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(findState('today').todayRows[0].event.title).toBe('Art');
});

test('a series of failed writes is one diagnostics entry', async () => {
  const { widgetStorage, diagnosticsService, addEvent } = await loadWidgets();
  widgetStorage.writeSnapshot.mockRejectedValue(new Error('The disk is full.'));

  addEvent('Art');
  await jest.advanceTimersByTimeAsync(120_000);

  expect(diagnosticsService.store.getState()).toMatchObject([{ operation: 'widgets.write' }]);
});

test('nothing is written after a failed load', async () => {
  const clients = createClients({ timetables });
  clients.keyValueStore.failures.listKeys = true;
  const { widgetService } = await launchServices(clients);

  await widgetService.syncWidgets();
  await waitForWrite();

  expect(clients.widgetStorage.writeSnapshot).not.toHaveBeenCalled();
});
