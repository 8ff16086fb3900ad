import { screen } from '@testing-library/react-native';

import { buildLesson, buildPeriodPlan, buildPeriodTimetable, parseRange } from '../../builders';
import { enterText, PHONE_SIZE, pressButton, setWindowSize, TABLET_SIZE } from '../../editorDriver';
import { pickTime, toggleCheckbox } from '../../formDriver';
import { renderApp } from '../../renderApp';

const WEDNESDAY = {
  days: [3],
  periods: [
    { index: 1, ...parseRange('9:00-10:00') },
    { index: 6, ...parseRange('13:00-14:00') },
  ],
};
const periodPlan = buildPeriodPlan({ daySchedules: [WEDNESDAY] });

const openBuilder = async (overrides = {}) => {
  const app = await renderApp({ timetables: [buildPeriodTimetable(overrides)] });
  await pressButton('Timetable settings');
  await pressButton(/^Periods, /);
  return app;
};

const startWednesday = async () => {
  await pressButton('Different times on some days');
  await toggleCheckbox('Wednesday');
};

it('lists the times of a new schedule', async () => {
  await openBuilder();

  await startWednesday();
  await pickTime('Period 6 start', '13:56');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Wed, Period 6, 13:56 to 14:41' })).toBeOnTheScreen();
});

it('keeps the sheet and its values when a rotation changes the number of columns', async () => {
  setWindowSize(TABLET_SIZE);
  await openBuilder();
  await startWednesday();

  setWindowSize(PHONE_SIZE);

  expect(screen.getByRole('checkbox', { name: 'Wednesday' })).toBeChecked();
});

it('requires a day', async () => {
  await openBuilder();

  await pressButton('Different times on some days');
  await pressButton('Done');

  expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
});

it('does not offer a day that has its own times already', async () => {
  await openBuilder({ periodPlan });

  await pressButton('Different times on some days');

  expect(screen.queryByRole('checkbox', { name: 'Wednesday' })).toBeNull();
});

it('rejects an overlap, naming the day and the period', async () => {
  await openBuilder();

  await startWednesday();
  await enterText('Length of every period', '90');
  await pressButton('Done');

  expect(screen.getByRole('alert')).toHaveTextContent('Wed: Period 2 starts before period 1 ends');
});

it('counts that day’s events in the rebuild summary', async () => {
  await openBuilder({ events: [buildLesson(1, 1, { day: 3 }), buildLesson(2, 2, { day: 3 }), buildLesson(2, 2)] });
  await startWednesday();
  await toggleCheckbox('Period 2');
  await enterText('Length of every period', '30');
  await pressButton('Done');

  await pressButton('Save');

  expect(screen.getByText(/^1 event moves to its new time\.\s1 event becomes “Unassigned period”/)).toBeOnTheScreen();
});

it('returns a day to the regular times', async () => {
  const { getOpenTimetable } = await openBuilder({ periodPlan });

  await pressButton(/^Times on Wed/);
  await pressButton('Use the regular times');
  await pressButton('Save');

  expect(getOpenTimetable().periodPlan.daySchedules).toEqual([]);
});

describe('a change of the regular period count', () => {
  it('keeps a day’s times for a period that is removed and added again', async () => {
    await openBuilder({ periodPlan });

    await pressButton('Decrease Periods');
    await pressButton('Increase Periods');

    expect(screen.getByRole('button', { name: 'Wed, Period 6, 13:00 to 14:00' })).toBeOnTheScreen();
  });

  it('says that an added period does not run on that day', async () => {
    await openBuilder({ periodPlan });

    await pressButton('Increase Periods');

    expect(screen.getByText('No period 2, 3, 4, 5, 7 on Wed.')).toBeOnTheScreen();
  });

  it('cannot be saved if it leaves that day without periods', async () => {
    await openBuilder({
      periodPlan: buildPeriodPlan({ daySchedules: [{ ...WEDNESDAY, periods: WEDNESDAY.periods.slice(1) }] }),
    });

    await pressButton('Decrease Periods');

    expect(screen.getByRole('alert')).toHaveTextContent('Wed: Keep at least one period');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

it('is read-only while the timetable is locked', async () => {
  await openBuilder({ periodPlan, locked: true });

  expect(screen.getByRole('button', { name: 'Different times on some days' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Wed/ })).toBeNull();
});
