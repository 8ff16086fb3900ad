import { screen } from '@testing-library/react-native';

import type { Timetable } from '../../../src/entities/timetable';
import { buildEvent, buildTimetable, parseRange, parseTime } from '../../builders';
import { enterText, pressButton } from '../../editorDriver';
import { pickHour, pickTime, toggleCheckbox } from '../../formDriver';
import { renderApp } from '../../renderApp';

const openSettings = async (overrides: Partial<Timetable> = {}) => {
  const app = await renderApp({ timetables: [buildTimetable(overrides)] });
  await pressButton('Timetable settings');
  return app;
};

const changeAllDetails = async () => {
  await enterText('Name', 'Summer');
  await toggleCheckbox('Saturday');
  await pickHour('Start', '7:00');
  await pressButton('Save');
};

it('saves the name, the days and the hours, and returns to the grid', async () => {
  const { getOpenTimetable } = await openSettings();

  await changeAllDetails();

  expect(screen.getByRole('heading', { name: 'Summer' })).toBeOnTheScreen();
  expect(getOpenTimetable()).toMatchObject({ days: [1, 2, 3, 4, 5, 6], rangeStartMin: parseTime('7:00') });
});

it('makes all changes one undo step', async () => {
  const { getOpenTimetable } = await openSettings();
  const original = getOpenTimetable();
  await changeAllDetails();

  await pressButton('Undo');

  expect(getOpenTimetable()).toEqual(original);
});

it('counts the events that a narrower view leaves outside', async () => {
  await openSettings({ events: [buildEvent({ day: 5 }), buildEvent(parseRange('16:00-17:00')), buildEvent()] });

  await toggleCheckbox('Friday');
  await pickHour('End', '15:00');

  expect(screen.getByText('This view leaves 2 events outside. Nothing is deleted.')).toBeOnTheScreen();
});

it('keeps the events outside a narrower view', async () => {
  const events = [buildEvent({ day: 5 })];
  const { getOpenTimetable } = await openSettings({ events });

  await toggleCheckbox('Friday');
  await pressButton('Save');

  expect(getOpenTimetable()).toMatchObject({ days: [1, 2, 3, 4], events });
});

describe('after a visit to the Period Builder', () => {
  const saveEarlyPeriods = async () => {
    await pressButton('Periods, Not set up');
    await pickTime('First period starts', '7:00');
    await pressButton('Save');
  };

  it('shows the extended hours beside the typed name', async () => {
    await openSettings();
    await enterText('Name', 'Summer');

    await saveEarlyPeriods();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Summer');
    expect(screen.getByRole('button', { name: 'Start, 7:00' })).toBeOnTheScreen();
  });

  it('still asks before discarding the typed name', async () => {
    await openSettings();
    await enterText('Name', 'Summer');
    await saveEarlyPeriods();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('a locked timetable', () => {
  it('is read-only', async () => {
    await openSettings({ locked: true });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeDisabled();
  });

  it('can be edited after Unlock', async () => {
    const { getOpenTimetable } = await openSettings({ locked: true });

    await pressButton('Unlock');
    await changeAllDetails();

    expect(getOpenTimetable().name).toBe('Summer');
  });
});
