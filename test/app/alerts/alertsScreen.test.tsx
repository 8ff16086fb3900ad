import { act, screen, userEvent } from '@testing-library/react-native';

import type { Timetable } from '../../../src/entities/timetable';
import { buildAlertEvents, buildAlertTimetable } from '../../alertBuilders';
import { buildAlert, buildEvent, buildTimetable } from '../../builders';
import { pressButton } from '../../editorDriver';
import { createFakeClients } from '../../fakes';
import { launchApp } from '../../renderApp';
import { renderWithPermission } from './alertDriver';

const openAlertsScreen = async (timetable: Timetable) => {
  const app = await renderWithPermission([timetable]);
  await pressButton('Timetable settings');
  await pressButton(/^Alerts, /);
  return app;
};

const events = [buildEvent(), buildEvent({ day: 2, alerts: [buildAlert({ offsetMin: 30 })] })];

test('the switch cancels the alerts of the timetable', async () => {
  const { listPending } = await openAlertsScreen(buildAlertTimetable());

  await userEvent.press(screen.getByRole('switch', { name: 'Send alerts' }));

  expect(listPending()).toEqual([]);
});

test('one alert is applied to all events', async () => {
  await openAlertsScreen(buildTimetable({ events }));

  await pressButton('Alert 1, Mixed');
  await pressButton('Apply');

  expect(screen.getByRole('button', { name: 'Alert 1, 10 min before · Chime' })).toBeOnTheScreen();
  expect(screen.getByText('2 of 64 possible')).toBeOnTheScreen();
});

test("the snackbar's Undo restores each event's own alert", async () => {
  const { getOpenTimetable } = await openAlertsScreen(buildTimetable({ events }));
  await pressButton('Alert 1, Mixed');
  await pressButton('Remove alert');

  await pressButton('Undo');

  expect(getOpenTimetable().events).toEqual(events);
});

test('a locked timetable disables the alerts for all events', async () => {
  await openAlertsScreen(buildTimetable({ events, locked: true }));

  expect(screen.getByRole('button', { name: 'Alert 1, Mixed' })).toBeDisabled();
});

test('the warning on the grid leads to the list of alerts beyond the cap', async () => {
  await renderWithPermission([buildAlertTimetable(), buildTimetable({ events: buildAlertEvents(65) })]);
  expect(screen.getByText('2 alerts not scheduled')).toBeOnTheScreen();

  await pressButton('Review');

  expect(screen.getByText('Class 65')).toBeOnTheScreen();
  expect(screen.getByText('Mon 9:00 · 10 min before · Spring semester')).toBeOnTheScreen();
});

test('Retry schedules a failed alert', async () => {
  const clients = createFakeClients({ timetables: [buildAlertTimetable()] });
  clients.alertScheduler.failures.schedule = true;
  await launchApp(clients);
  await pressButton('Review');
  clients.alertScheduler.failures.schedule = false;

  await pressButton('Retry');

  expect(screen.getByText('1 of 64 possible')).toBeOnTheScreen();
});

describe('the offer to turn on alerts', () => {
  const copy = buildAlertTimetable({}, { alertsEnabled: false });

  test('accepting it schedules them', async () => {
    const { listPending } = await renderWithPermission([copy]);

    await pressButton('Turn on alerts');

    expect(listPending()).toHaveLength(1);
  });

  test('it stays dismissed after a restart', async () => {
    const { clients } = await renderWithPermission([copy]);
    await pressButton('Dismiss');

    screen.unmount();
    await launchApp(clients);

    expect(screen.queryByText('Turn on alerts')).toBeNull();
  });

  test('it is not made to a user who turned them off', async () => {
    const { alertService, getOpenTimetable } = await renderWithPermission([buildAlertTimetable()]);

    await act(async () => alertService.setAlertsEnabled(getOpenTimetable().id, false));

    expect(screen.queryByText('Turn on alerts')).toBeNull();
  });
});
