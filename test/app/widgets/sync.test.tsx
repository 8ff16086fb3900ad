import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildTimetable } from '../../builders';
import { queueCommand } from '../../commandFiles';
import { pressButton } from '../../editorDriver';
import { createFakeClients } from '../../fakes';
import { launchApp, renderApp } from '../../renderApp';

const timetable = buildTimetable({ id: 'semester' });

const changeAppState = (state: string) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

beforeEach(() => AppState.addEventListener.mockClear());

test('the return to the foreground moves the snapshot to the current week', async () => {
  const { clients } = await renderApp({ timetables: [timetable] });
  clients.clock.setNow(new Date(2027, 8, 24, 12));

  await changeAppState('active');

  expect(clients.widgetStorage.readSnapshot().firstDate).toBe('2027-09-13');
});

test('leaving the foreground writes a pending change at once', async () => {
  const { clients, editService } = await renderApp({ timetables: [timetable] });
  await act(async () => editService.setOptions('semester', { locked: true }));

  await changeAppState('background');

  expect(clients.widgetStorage.readSnapshot().timetables).toMatchObject([{ locked: true }]);
});

test('the launch applies a command and announces its event', async () => {
  const clients = createFakeClients({ timetables: [timetable] });
  queueCommand(clients);

  await launchApp(clients);

  expect(await screen.findByText('Added “Dentist” · Thu 14:15–15:00')).toBeOnTheScreen();
});

test('in a rotation, the announcement says that the event runs every week', async () => {
  const rotating = { ...timetable, rotationWeekCount: 2, rotationStartDate: '2027-03-01' };
  const clients = createFakeClients({ timetables: [rotating] });
  queueCommand(clients);

  await launchApp(clients);

  expect(await screen.findByText('Added “Dentist” · Thu 14:15–15:00 · Every week')).toBeOnTheScreen();
});

test('the return to the foreground applies a command', async () => {
  const { clients, getOpenTimetable } = await renderApp({ timetables: [timetable] });
  queueCommand(clients);

  await changeAppState('active');

  expect(getOpenTimetable().events).toHaveLength(1);
});

test('the link that follows a command applies it', async () => {
  const { clients, getOpenTimetable } = await renderApp({ timetables: [timetable] });
  queueCommand(clients);

  await act(async () => clients.linkSource.openUrl('sketchweek://timetable/semester'));

  expect(getOpenTimetable().events).toHaveLength(1);
});

test('a refused command is shown until it is dismissed', async () => {
  const { clients } = await renderApp({ timetables: [{ ...timetable, locked: true }] });
  queueCommand(clients);
  await changeAppState('active');
  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t add “Dentist”. Timetable is locked');

  await pressButton('Dismiss');

  expect(screen.queryByRole('alert')).toBeNull();
});
