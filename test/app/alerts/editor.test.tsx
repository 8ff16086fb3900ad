import { screen } from '@testing-library/react-native';

import { buildAlertEvents, buildAlertTimetable } from '../../alertBuilders';
import { changeAppState } from '../../appState';
import { buildAlert, buildTimetable } from '../../builders';
import { openEvent, pressButton, pressRadio } from '../../editorDriver';
import { createFakeClients } from '../../fakes';
import { listPickerOptions, selectPickerOption } from '../../picker';
import { launchApp } from '../../renderApp';
import { renderWithPermission } from './alertDriver';

const DENIED_TEXT = 'Notifications are off – open Settings';

const openMath = async (...[timetables, status]: Parameters<typeof renderWithPermission>) => {
  const app = await renderWithPermission(timetables, status);
  await openEvent(/^Math/);
  return app;
};

const withoutAlerts = [buildAlertTimetable({ alerts: [] })];

const addDefaultAlert = async (slot: number) => {
  await pressButton(`Alert ${slot}, None`);
  await pressButton('Done');
};

test('two alerts are saved and scheduled with their offsets and sounds', async () => {
  const { listPending } = await openMath(withoutAlerts);

  await pressButton('Alert 1, None');
  selectPickerOption('When', '1 day before');
  await pressRadio('Harp');
  await pressButton('Done');
  await addDefaultAlert(2);
  await pressButton('Save');

  expect(listPending()).toMatchObject([
    { title: 'Math in 1 day', soundId: 'harp' },
    { title: 'Math starts now', soundId: 'chime' },
  ]);
});

test('a tap on a sound plays it and marks it', async () => {
  const { clients } = await openMath(withoutAlerts);
  await pressButton('Alert 1, None');

  await pressRadio('Marimba');

  expect(clients.soundPlayer.playSound).toHaveBeenCalledWith('marimba');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Marimba');
});

test('a sound that cannot be played says so', async () => {
  const { clients } = await openMath(withoutAlerts);
  clients.soundPlayer.playSound.mockRejectedValue(new Error('load failed'));
  await pressButton('Alert 1, None');

  await pressRadio('Marimba');

  expect(screen.getByText('Couldn’t play this sound')).toBeOnTheScreen();
});

test('cancelling the picker keeps the alert', async () => {
  await openMath([buildAlertTimetable()]);
  await pressButton(/^Alert 1/);
  await pressRadio('Harp');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Alert 1, 10 min before · Chime' })).toBeOnTheScreen();
});

test('an imported offset is one of the choices', async () => {
  await openMath([buildAlertTimetable({ alerts: [buildAlert({ offsetMin: 7 })] })]);

  await pressButton(/^Alert 1/);

  expect(listPickerOptions('When')).toContain('7 min before');
});

test('a removed alert is cancelled on save', async () => {
  const { listPending } = await openMath([buildAlertTimetable()]);

  await pressButton(/^Alert 1/);
  await pressButton('Remove alert');
  await pressButton('Save');

  expect(listPending()).toEqual([]);
});

test('only the first alert requests permission', async () => {
  const { scheduler } = await openMath(withoutAlerts, 'undetermined');

  await addDefaultAlert(1);
  await addDefaultAlert(2);

  expect(scheduler.calls.promptCount).toBe(1);
});

test('after a denial the warning shows and the alert is still stored (acceptance check 9)', async () => {
  const { scheduler, getOpenTimetable } = await openMath(withoutAlerts, 'undetermined');
  scheduler.permission.promptAnswer = 'denied';

  await addDefaultAlert(1);
  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
  await pressButton('Save');

  expect(getOpenTimetable().events[0].alerts).toEqual([buildAlert()]);
});

test.each([
  ['denied', DENIED_TEXT],
  ['inexact', 'Alerts may arrive late · Allow alarms'],
] as const)('the notice for status %s opens the system settings', async (status, text) => {
  const { scheduler } = await openMath([buildAlertTimetable()], status);

  await pressButton(text);

  expect(scheduler.calls.settingsPages).toEqual([status]);
});

test('returning with permission granted schedules the alerts and removes the warning', async () => {
  const { scheduler, listPending } = await openMath([buildAlertTimetable()], 'denied');

  scheduler.permission.status = 'granted';
  await changeAppState('active');

  expect(listPending()).toHaveLength(1);
  expect(screen.queryByText(DENIED_TEXT)).toBeNull();
});

test('"Alerts are off · Turn on" schedules the alerts', async () => {
  const { listPending } = await openMath([buildAlertTimetable({}, { alertsEnabled: false })]);

  await pressButton('Alerts are off · Turn on');

  expect(listPending()).toHaveLength(1);
});

test('an alert whose scheduling failed is shown as not scheduled', async () => {
  const clients = createFakeClients({ timetables: [buildAlertTimetable()] });
  clients.alertScheduler.failures.schedule = true;
  await launchApp(clients);

  await openEvent(/^Math/);

  expect(screen.getByText(/^Not scheduled yet/)).toBeOnTheScreen();
});

test('an alert beyond the cap is shown as not scheduled', async () => {
  await openMath([buildAlertTimetable(), buildTimetable({ events: buildAlertEvents(64) })]);

  expect(screen.getByText('Not scheduled. This device holds only 64 alerts')).toBeOnTheScreen();
});

test('an event of a locked timetable shows its alerts', async () => {
  await openMath([buildAlertTimetable({}, { locked: true })]);

  expect(screen.getByText('10 min before · Chime')).toBeOnTheScreen();
});
