import type { PermissionStatus } from '../../../src/clients/alertScheduler';
import { LOCKED_REFUSAL } from '../../../src/usecases/result';
import { buildAlertTimetable } from '../../alertBuilders';
import { launchAndSync, loadAndSync, waitForSyncs } from '../../alertServices';
import { buildAlert, buildEvent, buildTimetable } from '../../builders';
import { createFakeClients } from '../../fakes';

const launchWithPermission = (status: PermissionStatus, timetable = buildAlertTimetable()) => {
  const clients = createFakeClients({ timetables: [timetable] });
  clients.alertScheduler.permission.status = status;
  return launchAndSync(clients);
};

describe('permission', () => {
  test('the launch does not prompt', async () => {
    const { scheduler } = await launchWithPermission('undetermined');

    expect(scheduler.calls.promptCount).toBe(0);
  });

  test('granting the prompt schedules the alerts', async () => {
    const { alertService, listPending } = await launchWithPermission('undetermined');

    await alertService.requestPermission();

    expect(listPending()).toHaveLength(1);
  });

  test('a user who has denied it is not prompted again', async () => {
    const { alertService, scheduler } = await launchWithPermission('denied');

    await alertService.requestPermission();

    expect(scheduler.calls).toMatchObject({ promptCount: 0, scheduled: [] });
  });

  test('alerts are scheduled while exact alarms are not allowed', async () => {
    const { listPending } = await launchWithPermission('inexact');

    expect(listPending()).toHaveLength(1);
  });
});

describe('setAlertsEnabled', () => {
  test('turning alerts off cancels them, also in a locked timetable', async () => {
    const timetable = buildAlertTimetable({}, { locked: true });
    const { alertService, listPending } = await loadAndSync({ timetables: [timetable] });

    alertService.setAlertsEnabled(timetable.id, false);
    await waitForSyncs();

    expect(listPending()).toEqual([]);
  });

  test('turning alerts on requests permission and schedules them', async () => {
    const timetable = buildAlertTimetable({}, { alertsEnabled: false });
    const { alertService, listPending } = await launchWithPermission('undetermined', timetable);

    alertService.setAlertsEnabled(timetable.id, true);
    await waitForSyncs();

    expect(listPending()).toHaveLength(1);
  });
});

describe('setAlertOfAllEvents', () => {
  const secondAlert = buildAlert({ slot: 2, offsetMin: 0 });
  const events = [buildEvent(), buildEvent({ alerts: [buildAlert({ offsetMin: 60 }), secondAlert] })];
  const timetable = buildTimetable({ events });

  test('every event gets the alert and keeps its other slot', async () => {
    const { alertService, getOpenTimetable } = await loadAndSync({ timetables: [timetable] });

    alertService.setAlertOfAllEvents(timetable.id, 1, buildAlert());

    expect(getOpenTimetable().events.map(({ alerts }) => alerts)).toEqual([
      [buildAlert()],
      [buildAlert(), secondAlert],
    ]);
  });

  test('it is one undo step', async () => {
    const { alertService, editService, getOpenTimetable } = await loadAndSync({ timetables: [timetable] });
    alertService.setAlertOfAllEvents(timetable.id, 1, buildAlert());

    editService.undo();

    expect(getOpenTimetable().events).toEqual(events);
  });

  test('undoChange does not undo a later edit', async () => {
    const { alertService, editService, getOpenTimetable } = await loadAndSync({ timetables: [timetable] });
    const result = alertService.setAlertOfAllEvents(timetable.id, 1, buildAlert());
    editService.applyEdit(timetable.id, 'Rename', (current) => ({ ...current, name: 'Autumn' }));

    expect(result.ok && result.value.undoChange()).toEqual({ ok: false, message: 'Use Undo in the toolbar instead' });
    expect(getOpenTimetable().name).toBe('Autumn');
  });

  test('a locked timetable refuses it', async () => {
    const { alertService } = await loadAndSync({ timetables: [{ ...timetable, locked: true }] });

    expect(alertService.setAlertOfAllEvents(timetable.id, 1, buildAlert())).toEqual(LOCKED_REFUSAL);
  });
});
