import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildListText, buildLongListText } from '../../../csvFiles';
import { confirmImport, openPreview, pressByRole } from '../../../importPreviewDriver';

test('nothing is added before the import is confirmed', async () => {
  const { listTimetables } = await openPreview();

  expect(listTimetables()).toEqual([]);
});

test('"Import" opens a timetable with the typed name and the ticked events', async () => {
  const { getOpenTimetable } = await openPreview();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Autumn'));
  pressByRole('checkbox', /^Math/);

  await confirmImport('Autumn');

  expect(getOpenTimetable()).toMatchObject({ days: [2], rangeStartMin: 660, events: [{ title: 'Art' }] });
});

test('a change of the selection is announced', async () => {
  await openPreview();

  pressByRole('button', 'Untick all');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('0 of 2 ticked');
});

test('an empty name is refused beside its field', async () => {
  const { listTimetables } = await openPreview();
  fireEvent.changeText(screen.getByLabelText('Name'), '');

  pressByRole('button', 'Import');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(listTimetables()).toEqual([]);
});

test('a row that was left out is shown with its reason', async () => {
  await openPreview();

  pressByRole('radio', 'Left out (1)');

  expect(screen.getByText('“soon” isn’t a time')).toBeOnTheScreen();
});

test('the summary counts the rows that were left out', async () => {
  await openPreview();

  expect(screen.getByText(/2 events · 1 left out/)).toBeOnTheScreen();
});

test('without a ticked event, "Import" is disabled', async () => {
  await openPreview();

  pressByRole('button', 'Untick all');

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('more than 1,000 ticked events are refused', async () => {
  await openPreview(buildLongListText(1002));

  expect(screen.getByRole('alert')).toHaveTextContent('A timetable can hold up to 1,000 events. Untick at least 2.');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('the answer to a question shows the events', async () => {
  await openPreview(buildListText('Math,05/04/2027,9:00,10:00'));

  pressByRole('radio', 'Month first: Tue 4 May 2027');

  expect(await screen.findByRole('checkbox', { name: /^Math, Tue/ })).toBeChecked();
});

test('an answer stays mounted, which keeps the screen reader’s focus on it', async () => {
  await openPreview(buildListText('Math,05/04/2027,9:00,10:00'));
  const answer = screen.getByRole('radio', { name: /^Month first/ });

  fireEvent.press(answer);

  await screen.findByRole('checkbox', { name: /^Math/ });
  expect(answer).toBeOnTheScreen();
});
