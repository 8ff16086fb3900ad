import { screen } from '@testing-library/react-native';

import { buildEvent, buildTimetable } from '../../builders';
import { chooseDrawerItem, getDrawerItem } from '../../drawer';
import { openEvent, PHONE_SIZE, pressButton, setWindowSize } from '../../editorDriver';
import { renderApp } from '../../renderApp';

const timetables = [buildTimetable({ name: 'School' }), buildTimetable({ name: 'Family', sortIndex: 1 })];

beforeEach(() => setWindowSize(PHONE_SIZE));

it('mounts no rows before its first opening', async () => {
  await renderApp({ timetables });

  expect(screen.queryByLabelText('Family', { includeHiddenElements: true })).toBeNull();
});

it('checks only the open timetable', async () => {
  await renderApp({ timetables });

  await pressButton('Menu');

  expect(getDrawerItem('School')).toBeChecked();
  expect(getDrawerItem('Family')).not.toBeChecked();
});

it('opens the chosen timetable', async () => {
  await renderApp({ timetables });

  await chooseDrawerItem('Family');

  expect(screen.getByRole('heading', { name: 'Family' })).toBeOnTheScreen();
});

it('hides the snackbar when it opens', async () => {
  await renderApp({ timetables: [buildTimetable({ events: [buildEvent({ title: 'Math' })] })] });
  await openEvent(/^Math/);
  await pressButton('Delete');

  await pressButton('Menu');

  expect(screen.queryByText('Event deleted')).not.toBeOnTheScreen();
});

it('has its links in a landscape window too', async () => {
  setWindowSize({ width: PHONE_SIZE.height, height: PHONE_SIZE.width });
  await renderApp({ timetables });

  await chooseDrawerItem('Presets');

  expect(screen.getByRole('heading', { name: 'Presets' })).toBeOnTheScreen();
});

it('leads to the switcher', async () => {
  await renderApp({ timetables });

  await chooseDrawerItem('All timetables');

  expect(screen.getByRole('heading', { name: 'Timetables' })).toBeOnTheScreen();
});
