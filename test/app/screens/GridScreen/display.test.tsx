import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  buildEvent,
  buildLesson,
  buildPeriodPlan,
  buildPeriodTimetable,
  buildTimetable,
  parseRange,
  parseTime,
} from '../../../builders';
import { pressButton } from '../../../editorDriver';
import { createFakeClients } from '../../../fakes';
import { dragOnGrid, getColumnPoint, layoutGrid } from '../../../gridDriver';
import { launchApp, renderApp } from '../../../renderApp';

const renderGrid = (overrides = {}) => renderApp({ timetables: [buildTimetable(overrides)] });
const HOLD_HINT = 'Swipe to scroll. Hold, then drag to draw.';

it('invites the first event on an empty grid', async () => {
  await renderGrid();

  expect(screen.getByText('Drag on the grid to add your first event')).toBeOnTheScreen();
});

it('keeps its hints clear of the gutter', async () => {
  await renderGrid();

  const { left } = StyleSheet.flatten(screen.getByTestId('day-column-1').props.style);

  expect(screen.getByTestId('grid-hints')).toHaveStyle({ left });
});

it('labels a block with its title, day, times and location', async () => {
  await renderGrid({ events: [buildEvent({ location: 'B204' })] });

  expect(screen.getByRole('button', { name: 'Math, Monday, 9:00 to 10:00, B204' })).toBeOnTheScreen();
});

it('marks today and the current time', async () => {
  await renderGrid();

  expect(screen.getByRole('button', { name: 'Wednesday, today' })).toBeOnTheScreen();
  expect(screen.getByTestId('now-line')).toHaveStyle({ top: 100 });
});

it('says what is on now', async () => {
  await renderGrid({ events: [buildEvent({ day: 3 })] });

  expect(screen.getByText('Now: Math · until 10:00')).toBeOnTheScreen();
});

it('follows the device’s time zone when `Date` does not', async () => {
  const clients = createFakeClients({ timetables: [buildTimetable({ events: [buildEvent({ day: 3 })] })] });
  clients.clock.setNow(new Date('2027-03-10T00:30Z'));
  clients.deviceSettings.getTimeZone.mockReturnValue('Asia/Tokyo');

  await launchApp(clients);

  expect(screen.getByText('Now: Math · until 10:00')).toBeOnTheScreen();
});

it('widens the column of a tapped day', async () => {
  await renderGrid();

  await pressButton('Tuesday');

  expect(StyleSheet.flatten(screen.getByTestId('day-column-2').props.style).width).toBeGreaterThan(390 / 2);
});

describe('events outside the view', () => {
  const events = [buildEvent({ title: 'Hike', day: 6 }), buildEvent({ title: 'Run', ...parseRange('6:00-7:00') })];

  it('are counted in a banner', async () => {
    await renderGrid({ events });

    expect(screen.getByText('2 events are outside this view')).toBeOnTheScreen();
  });

  it('appear on "Show", even in a locked timetable', async () => {
    await renderGrid({ events, locked: true });

    await pressButton('Show');

    expect(screen.getAllByRole('button', { name: /^(Hike|Run),/ })).toHaveLength(2);
  });

  it('are inside the saved days and hours after "Keep"', async () => {
    const app = await renderGrid({ events });

    await pressButton('Show');
    await pressButton('Keep');

    expect(app.getOpenTimetable()).toMatchObject({ days: [1, 2, 3, 4, 5, 6], rangeStartMin: parseTime('6:00') });
  });

  it('are counted again when "Keep" is undone', async () => {
    const app = await renderGrid({ events });
    await pressButton('Show');
    await pressButton('Keep');

    await act(async () => app.editService.undo());

    expect(screen.getByText('2 events are outside this view')).toBeOnTheScreen();
  });

  it('cannot be kept in view in a locked timetable', async () => {
    await renderGrid({ events, locked: true });

    await pressButton('Show');

    expect(screen.queryByRole('button', { name: 'Keep' })).toBeNull();
  });
});

describe('the hint about holding', () => {
  it('is absent while the grid fits', async () => {
    await renderGrid();

    expect(screen.queryByText(HOLD_HINT)).toBeNull();
  });

  it('shows on a grid that scrolls, until it is dismissed', async () => {
    await renderGrid();
    layoutGrid(300);
    expect(screen.getByText(HOLD_HINT)).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.queryByText(HOLD_HINT)).toBeNull();
  });

  it('does not return after the first hold that draws', async () => {
    await renderGrid();
    layoutGrid(300);

    await dragOnGrid(getColumnPoint(1, 64), getColumnPoint(1, 128));
    await pressButton('Cancel');

    expect(screen.queryByText(HOLD_HINT)).toBeNull();
  });
});

describe('in period display', () => {
  it('labels the rows with their number or label, and their times', async () => {
    const periodPlan = buildPeriodPlan({ count: 2, firstNumber: 0, labels: [{ index: 2, label: 'Reg' }] });
    await renderApp({ timetables: [buildPeriodTimetable({ periodPlan })] });

    const labels = screen.getAllByText(/^(\d|Reg|\d:\d\d)$/, { includeHiddenElements: true });

    expect(labels.map((label) => label.props.children)).toEqual(['0', '8:00', '8:45', 'Reg', '8:55', '9:40']);
  });

  it('shows the lunch band', async () => {
    await renderApp({ timetables: [buildPeriodTimetable()] });

    expect(screen.getByText('Lunch · 10:35–11:15')).toBeOnTheScreen();
  });

  it('flags an event whose period no longer exists', async () => {
    const periodPlan = buildPeriodPlan({ count: 5 });
    await renderApp({ timetables: [buildPeriodTimetable({ periodPlan, events: [buildLesson(6, 6)] })] });

    expect(screen.getByRole('button', { name: 'Math, Monday, 13:05 to 13:50, Unassigned period' })).toBeOnTheScreen();
  });
});
