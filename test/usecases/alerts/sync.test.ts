import type { TimetableEvent } from '../../../src/entities/event';
import { updateEvent } from '../../../src/entities/eventEdits';
import { savePeriodPlan } from '../../../src/usecases/savePeriodPlan';
import { buildAlertTimetable } from '../../alertBuilders';
import { launchAndSync, loadAndSync, waitForSyncs } from '../../alertServices';
import { buildAlert, buildLesson, buildPeriodPlan, buildPeriodTimetable, parseTime } from '../../builders';

const loadMath = async () => {
  const timetable = buildAlertTimetable({ id: 'math' });
  const services = await loadAndSync({ timetables: [timetable] });
  const editMath = (changes: Partial<TimetableEvent>) =>
    services.editService.applyEdit(timetable.id, 'Edit event', (current) => updateEvent(current, 'math', changes));
  return { ...services, timetable, editMath };
};

test('the launch schedules the stored alerts', async () => {
  const { listPending } = await loadMath();

  expect(listPending()).toMatchObject([{ trigger: { kind: 'weekly', weekday: 1, minuteOfDay: parseTime('8:50') } }]);
});

test('a restart changes nothing that is already pending', async () => {
  const { clients, scheduler } = await loadMath();

  await launchAndSync(clients);

  expect(scheduler.calls).toMatchObject({ scheduled: { length: 1 }, cancelledIds: [] });
});

test('a restored phone, with no pending notifications, gets them again', async () => {
  const { clients, scheduler } = await loadMath();
  scheduler.pending.clear();

  expect((await launchAndSync(clients)).listPending()).toHaveLength(1);
});

test('an edit replaces the notification', async () => {
  const { editMath, listPending } = await loadMath();

  editMath({ day: 2 });
  await waitForSyncs();

  expect(listPending()).toMatchObject([{ trigger: { weekday: 2 } }]);
});

test('an edit makes no call to the scheduler before it returns', async () => {
  const { editMath, scheduler } = await loadMath();
  const getPermissionStatus = jest.spyOn(scheduler, 'getPermissionStatus');

  editMath({ day: 2 });

  expect(getPermissionStatus).not.toHaveBeenCalled();
});

test('an edit of the notes leaves the notification pending', async () => {
  const { editMath, scheduler } = await loadMath();

  editMath({ notes: 'Bring a ruler' });
  await waitForSyncs();

  expect(scheduler.calls).toMatchObject({ scheduled: { length: 1 }, cancelledIds: [] });
});

test('an edit is not planned until the app is idle', async () => {
  const { clients, editMath } = await loadMath();
  jest.spyOn(clients.clock, 'waitUntilIdle').mockReturnValue(new Promise(() => {}));
  const listPendingIds = jest.spyOn(clients.alertScheduler, 'listPendingIds');

  editMath({ day: 2 });
  await waitForSyncs();

  expect(listPendingIds).not.toHaveBeenCalled();
});

test('an edit that cannot affect an alert starts no sync', async () => {
  const { editMath, scheduler } = await loadMath();
  const getPermissionStatus = jest.spyOn(scheduler, 'getPermissionStatus');

  editMath({ notes: 'Bring a ruler' });
  await waitForSyncs();

  expect(getPermissionStatus).not.toHaveBeenCalled();
});

test('undo restores the notification', async () => {
  const { editMath, editService, listPending } = await loadMath();
  const original = listPending();
  editMath({ alerts: [] });
  await waitForSyncs();

  editService.undo();
  await waitForSyncs();

  expect(listPending()).toEqual(original);
});

test('deleting a timetable cancels its notifications', async () => {
  const { timetable, timetableService, listPending } = await loadMath();

  timetableService.deleteTimetable(timetable.id);
  await waitForSyncs();

  expect(listPending()).toEqual([]);
});

test('a period rebuild moves the notification of a bound event', async () => {
  const timetable = buildPeriodTimetable({ events: [buildLesson(2, 2, { alerts: [buildAlert()] })] });
  const { editService, listPending } = await loadAndSync({ timetables: [timetable] });
  const [original] = listPending();

  savePeriodPlan(editService, timetable, buildPeriodPlan({ firstStartMin: parseTime('8:30') }));
  await waitForSyncs();

  expect(listPending()).toMatchObject([{ trigger: { minuteOfDay: original.trigger.minuteOfDay + 30 } }]);
});

test('the time format setting changes the text', async () => {
  const { settingsService, listPending } = await loadMath();

  settingsService.updateSettings({ hour24: false });
  await waitForSyncs();

  expect(listPending()).toMatchObject([{ body: '9:00 AM–10:00 AM' }]);
});

test('when several timetables have alerts, notifications carry their current names', async () => {
  const timetables = [buildAlertTimetable(), buildAlertTimetable({ day: 2 }, { name: 'Family' })];
  const { editService, listPending } = await loadAndSync({ timetables });

  editService.applyEdit(timetables[1].id, 'Rename', (timetable) => ({ ...timetable, name: 'Home' }));
  await waitForSyncs();

  expect(listPending().map(({ body }) => body)).toEqual(['9:00–10:00 · Spring semester', '9:00–10:00 · Home']);
});

test('a timetable with alerts turned off does not make the others carry their name', async () => {
  const timetables = [buildAlertTimetable(), buildAlertTimetable({}, { alertsEnabled: false })];

  expect((await loadAndSync({ timetables })).listPending()).toMatchObject([{ body: '9:00–10:00' }]);
});

test('edits that arrive during a sync share one later sync', async () => {
  const { editMath, scheduler, listPending } = await loadMath();
  const { schedule } = scheduler;
  let resumeSync = () => {};
  jest.spyOn(scheduler, 'schedule').mockImplementationOnce(async (notification) => {
    await new Promise<void>((resolve) => (resumeSync = resolve));
    return schedule(notification);
  });

  for (const day of [2, 3, 4] as const) {
    editMath({ day });
    await waitForSyncs();
  }
  resumeSync();
  await waitForSyncs();

  expect(scheduler.calls.scheduled.map(({ trigger }) => trigger.weekday)).toEqual([1, 2, 4]);
  expect(listPending()).toMatchObject([{ trigger: { weekday: 4 } }]);
});
