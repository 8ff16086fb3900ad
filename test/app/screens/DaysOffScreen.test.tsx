import { screen } from '@testing-library/react-native';

import { buildTimetable } from '../../builders';
import { enterText, pressButton } from '../../editorDriver';
import { pickDate } from '../../formDriver';
import { renderApp } from '../../renderApp';

const SPRING_BREAK = { name: 'Spring break', firstDate: '2027-03-22', lastDate: '2027-03-26' };

const openDaysOff = async (overrides = {}) => {
  const app = await renderApp({ timetables: [buildTimetable(overrides)] });
  await pressButton('Timetable settings');
  await pressButton(/^Days off, /);
  return app;
};

const startEntry = async (name, firstDate) => {
  await pressButton('Add days off');
  await enterText('Name', name);
  await pickDate('First day', firstDate);
};

it('has an empty state', async () => {
  await openDaysOff();

  expect(screen.getByRole('heading', { name: 'No days off yet' })).toBeOnTheScreen();
});

it('adds a single date in date order', async () => {
  const { getOpenTimetable } = await openDaysOff({ daysOff: [SPRING_BREAK] });

  await startEntry('Staff day', '5 March');
  await pressButton('Save');

  expect(getOpenTimetable().daysOff).toEqual([
    { name: 'Staff day', firstDate: '2027-03-05', lastDate: '2027-03-05' },
    SPRING_BREAK,
  ]);
});

it('adds a range', async () => {
  await openDaysOff();

  await startEntry('Spring break', '22 March');
  await pickDate('Last day', '26 March');
  await pressButton('Save');

  expect(screen.getByText('22–26 Mar · 5 days')).toBeOnTheScreen();
});

it('keeps the last day of a range when its first day changes', async () => {
  const { getOpenTimetable } = await openDaysOff({ daysOff: [SPRING_BREAK] });

  await pressButton(/^Edit Spring break/);
  await pickDate('First day', '19 March');
  await pressButton('Save');

  expect(getOpenTimetable().daysOff).toEqual([{ ...SPRING_BREAK, firstDate: '2027-03-19' }]);
});

it('requires a name', async () => {
  await openDaysOff();

  await pressButton('Add days off');
  await pressButton('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

it('refuses a last day before the first', async () => {
  await openDaysOff();

  await startEntry('Trip', '22 March');
  await pickDate('Last day', '19 March');

  expect(screen.getByText('End on or after the first day')).toBeOnTheScreen();
});

it('shows the refusal of an entry above the limit and keeps what was typed', async () => {
  await openDaysOff({ daysOff: Array.from({ length: 100 }, () => SPRING_BREAK) });

  await pressButton('Add days off');
  await enterText('Name', 'Trip');
  await pressButton('Save');

  expect(screen.getByText('Add at most 100 days off or breaks')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Trip')).toBeOnTheScreen();
});

it('deletes an entry', async () => {
  const { getOpenTimetable } = await openDaysOff({ daysOff: [SPRING_BREAK] });

  await pressButton('Delete Spring break');

  expect(getOpenTimetable().daysOff).toEqual([]);
});

it('restores a deleted entry with Undo', async () => {
  const { getOpenTimetable } = await openDaysOff({ daysOff: [SPRING_BREAK] });
  await pressButton('Delete Spring break');

  await pressButton('Undo');

  expect(getOpenTimetable().daysOff).toEqual([SPRING_BREAK]);
});

it('says so when deleting a past break changes the current rotation week', async () => {
  await openDaysOff({
    rotationWeekCount: 2,
    rotationStartDate: '2027-02-22',
    pausesRotation: true,
    daysOff: [{ name: 'Ski week', firstDate: '2027-03-01', lastDate: '2027-03-05' }],
  });

  await pressButton('Delete Ski week');

  expect(screen.getByText('“Ski week” deleted. This week is now A')).toBeOnTheScreen();
});

it('is read-only while the timetable is locked', async () => {
  await openDaysOff({ daysOff: [SPRING_BREAK], locked: true });

  expect(screen.getByRole('button', { name: 'Add days off' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Spring break/ })).toBeNull();
});
