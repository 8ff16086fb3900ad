import { screen } from '@testing-library/react-native';

import { buildPeriodTimetable, buildTimetable } from '../../../builders';
import { pressButton } from '../../../editorDriver';
import { renderApp } from '../../../renderApp';

it('switches a period timetable to clock display', async () => {
  const { getOpenTimetable } = await renderApp({ timetables: [buildPeriodTimetable()] });

  await pressButton('Clock');

  expect(getOpenTimetable().showPeriods).toBe(false);
});

it('works while the timetable is locked', async () => {
  const { getOpenTimetable } = await renderApp({
    timetables: [buildPeriodTimetable({ locked: true, showPeriods: false })],
  });

  await pressButton('Periods');

  expect(getOpenTimetable().showPeriods).toBe(true);
});

it('leads to the Period Builder without a plan, and saving there shows the periods', async () => {
  await renderApp({ timetables: [buildTimetable()] });

  await pressButton('Periods');
  await pressButton('Save');

  expect(screen.getByText(/^Lunch/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock' })).toBeOnTheScreen();
});

it('stays in clock display when the Period Builder is left without saving', async () => {
  const { getOpenTimetable } = await renderApp({ timetables: [buildTimetable()] });

  await pressButton('Periods');
  await pressButton('Back');

  expect(getOpenTimetable()).toMatchObject({ periodPlan: null, showPeriods: false });
});
