import { screen } from '@testing-library/react-native';

import { buildTimetable } from '../../builders';
import { chooseDrawerItem, getDrawerItem } from '../../drawer';
import { renderApp } from '../../renderApp';

const timetables = [buildTimetable({ name: 'School' }), buildTimetable({ name: 'Family', sortIndex: 1 })];

it('checks only the open timetable', async () => {
  await renderApp({ timetables });

  expect(getDrawerItem('School')).toBeChecked();
  expect(getDrawerItem('Family')).not.toBeChecked();
});

it('opens the chosen timetable', async () => {
  await renderApp({ timetables });

  await chooseDrawerItem('Family');

  expect(screen.getByRole('heading', { name: 'Family' })).toBeOnTheScreen();
});

it('leads to the switcher', async () => {
  await renderApp({ timetables });

  await chooseDrawerItem('All timetables');

  expect(screen.getByRole('heading', { name: 'Timetables' })).toBeOnTheScreen();
});
