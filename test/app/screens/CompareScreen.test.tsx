import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildEvent, buildTimetable, parseRange } from '../../builders';
import { pressButton, pressRadio } from '../../editorDriver';
import { renderApp } from '../../renderApp';

const openSwitcher = (timetables) => renderApp({ timetables, settings: { lastOpenedTimetableId: null } });
const buildTimetables = (count) =>
  Array.from({ length: count }, (_, index) => buildTimetable({ name: `Plan ${index}` }));
const getCheckbox = (name) => screen.getByRole('checkbox', { name });
const getMonday = () => screen.getByTestId('free-time-day-1');

const layoutComparisonGrid = () =>
  fireEvent(screen.getByTestId('comparison-grid'), 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });

const openComparison = async (shiftRange = '13:45-16:00') => {
  const school = buildTimetable({ name: 'School', events: [buildEvent(parseRange('8:00-13:00'))] });
  const shift = buildEvent({ title: 'Shift', ...parseRange(shiftRange), skippedDates: ['2027-03-15'] });
  await openSwitcher([school, buildTimetable({ name: 'Work', events: [shift] })]);
  await pressButton('Compare');
  await pressButton('Find free time');
};

it('is not offered for a single timetable', async () => {
  await openSwitcher(buildTimetables(1));

  expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
});

it('needs two timetables', async () => {
  await openSwitcher(buildTimetables(3));
  await pressButton('Compare');

  await userEvent.press(getCheckbox('Plan 0'));

  expect(screen.getByRole('button', { name: 'Find free time' })).toBeDisabled();
});

it('takes at most four timetables', async () => {
  await openSwitcher(buildTimetables(5));
  await pressButton('Compare');

  for (const index of [0, 1, 2, 3]) await userEvent.press(getCheckbox(`Plan ${index}`));

  expect(getCheckbox('Plan 4')).toBeDisabled();
});

it('lists the shared free time by day', async () => {
  await openComparison();

  expect(getMonday()).toHaveTextContent(/13:00–13:45.*16:00–18:00/);
});

it('filters free time by its length', async () => {
  await openComparison();

  await pressRadio('1 h');

  expect(getMonday()).not.toHaveTextContent(/13:00/);
});

it('resolves another week by its dates', async () => {
  await openComparison();

  await pressButton('Next week');

  expect(getMonday()).toHaveTextContent(/15 Mar.*13:00–18:00/);
});

it('names the timetable of each block', async () => {
  await openComparison();

  layoutComparisonGrid();

  expect(screen.getByRole('img', { name: 'Work: Shift, Monday, 13:45 to 16:00' })).toBeOnTheScreen();
});

it('scrolls past the early hours that a night shift adds', async () => {
  await openComparison('0:00-6:00');
  layoutComparisonGrid();

  fireEvent(screen.getByTestId('comparison-hours'), 'contentSizeChange');

  // 8:00, at the minimum of 32 points an hour.
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 8 * 32, animated: false });
});
