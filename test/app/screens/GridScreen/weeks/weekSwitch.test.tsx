import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { changeAppState } from '../../../../appState';
import { buildEvent, buildLesson, buildPeriodTimetable, buildTimetable } from '../../../../builders';
import { getButton, PHONE_SIZE, pressButton, setWindowSize } from '../../../../editorDriver';
import { createFakeClients } from '../../../../fakes';
import { launchApp, renderApp } from '../../../../renderApp';
import { buildBlockDayPlan, buildRotatingTimetable } from '../../../../weekBuilders';

const events = [buildEvent({ weeks: [0] }), buildEvent({ id: 'art', title: 'Art', weeks: [1] })];
const settings = { weekStart: 1 };
const renderRotation = (overrides = {}) =>
  renderApp({ timetables: [buildRotatingTimetable({ events, ...overrides })], settings });
const pressTab = (name) => userEvent.press(screen.getByRole('tab', { name }));
const queryButton = (name) => screen.queryByRole('button', { name });

beforeEach(() => setWindowSize(PHONE_SIZE));

it('is absent from a timetable whose weeks are all the same', async () => {
  await renderApp({ timetables: [buildTimetable({ events: [buildEvent()] })] });

  expect(queryButton('Next week')).toBeNull();
});

it('has no rotation tabs if only an event has dates', async () => {
  await renderApp({ timetables: [buildTimetable({ events: [buildEvent({ lastDate: '2027-04-05' })] })] });

  expect(getButton('Next week')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

it('opens on the current week', async () => {
  await renderRotation({ rotationStartDate: '2027-03-01' });

  expect(screen.getByRole('tab', { name: 'Week B' })).toBeSelected();
  expect(getButton('8–12 Mar, This week')).toBeOnTheScreen();
});

it('announces the week that it changes to', async () => {
  await renderRotation({ rotationStartDate: '2027-03-01' });

  await pressButton('Next week');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('15–19 Mar, Week A');
});

describe('before the term', () => {
  it('opens on the first week of the term', async () => {
    await renderRotation({ termStartDate: '2027-03-22' });

    expect(getButton('22–26 Mar, Back to today')).toBeOnTheScreen();
  });

  it('can still show the current week', async () => {
    await renderRotation({ termStartDate: '2027-03-22' });

    await pressButton(/Back to today$/);

    expect(getButton('8–12 Mar, This week')).toBeOnTheScreen();
  });
});

it('shows only the events of the chosen rotation week', async () => {
  await renderRotation();

  await pressTab('Week B');

  expect(getButton(/^Art/)).toBeOnTheScreen();
  expect(queryButton(/^Math/)).toBeNull();
});

it('gives an A-only event its whole column beside a B-only event at the same time', async () => {
  await renderRotation({ events: [...events, buildEvent({ title: 'PE', day: 2 })] });
  const getWidth = (name) => StyleSheet.flatten(getButton(name).props.style).width;

  expect(getWidth(/^Math/)).toBeCloseTo(getWidth(/^PE/));
});

it('returns to the same week after A, B, A', async () => {
  await renderRotation();

  await pressTab('Week B');
  await pressTab('Week A');

  expect(getButton('8–12 Mar, This week')).toBeOnTheScreen();
});

it('marks today and the time only in the current week', async () => {
  await renderRotation();

  await pressButton('Previous week');

  expect(getButton('Wednesday, 3 Mar')).toBeOnTheScreen();
  expect(screen.queryByTestId('now-line')).toBeNull();
});

it('goes back to the current week', async () => {
  await renderRotation();
  await pressButton('Next week');

  await pressButton('15–19 Mar, Back to today');

  expect(getButton('Wednesday, 10 Mar, today')).toBeOnTheScreen();
  expect(screen.getByTestId('now-line')).toBeOnTheScreen();
});

it('stays on the chosen week when the first day of the week changes', async () => {
  const { settingsService } = await renderRotation();
  await pressButton('Next week');

  await act(async () => settingsService.updateSettings({ weekStart: 6 }));

  expect(getButton('15–19 Mar, Back to today')).toBeOnTheScreen();
});

it('follows the current week over midnight', async () => {
  const { clients } = await renderRotation();

  clients.clock.setNow(new Date(2027, 2, 15, 0, 0));
  await changeAppState('active');

  expect(getButton('15–19 Mar, This week')).toBeOnTheScreen();
});

it('shows the week of a pressed notification’s event', async () => {
  const clients = createFakeClients({ timetables: [buildRotatingTimetable({ id: 'school', events })], settings });
  clients.alertScheduler.pressNotification('school/art/1/hash');
  await launchApp(clients);

  await pressButton('Cancel');

  expect(screen.getByRole('tab', { name: 'Week B' })).toBeSelected();
});

it('previews the week shown in the zoom sheet', async () => {
  await renderRotation();
  await pressTab('Week B');

  await pressButton('Zoom');
  const preview = screen.getByTestId('zoom-preview', { includeHiddenElements: true });
  fireEvent(preview, 'layout', { nativeEvent: { layout: { width: 700 } } });

  expect(preview).toHaveTextContent(/Art/);
  expect(preview).not.toHaveTextContent(/Math/);
});

describe('a day off', () => {
  const daysOff = [{ name: 'Ski trip', firstDate: '2027-03-08', lastDate: '2027-03-09' }];

  it('is named above its columns', async () => {
    await renderRotation({ daysOff });

    expect(screen.getByLabelText('Ski trip: Monday, Tuesday')).toHaveTextContent('Ski trip');
  });

  it('dims its events, and says so to a screen reader', async () => {
    await renderRotation({ daysOff });

    expect(getButton('Math, Monday, 9:00 to 10:00, Not on this date')).not.toHaveStyle({
      backgroundColor: events[0].color,
    });
  });
});

it('shows the times of a lesson on a day with its own period times', async () => {
  const periodPlan = buildBlockDayPlan();
  await renderApp({
    timetables: [buildPeriodTimetable({ periodPlan, events: [buildLesson(1, 1, { day: 3 }, periodPlan)] })],
  });

  expect(getButton(/^Math/)).toHaveTextContent(/8:30/);
});
