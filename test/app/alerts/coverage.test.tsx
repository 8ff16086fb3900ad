import { screen } from '@testing-library/react-native';

import { buildAlertEvents, buildAlertTimetable } from '../../alertBuilders';
import { buildTimetable } from '../../builders';
import { pressButton } from '../../editorDriver';
import { renderWithPermission } from './alertDriver';

const openSettings = async (timetables, permission = 'granted') => {
  await renderWithPermission(timetables, permission);
  await pressButton('Timetable settings');
};

const denseTerm = buildTimetable({ events: buildAlertEvents(40), termEndDate: '2027-07-16' });

test('a term that fits into the cap is scheduled until its last alert', async () => {
  await openSettings([buildAlertTimetable({}, { termEndDate: '2027-07-16' })]);

  expect(screen.getByText('Alerts scheduled until Mon 12 Jul, 8:50.')).toBeOnTheScreen();
});

test('a term beyond the cap says that more will be added', async () => {
  await openSettings([denseTerm]);

  expect(screen.getByText(/^Alerts scheduled until Thu 18 Mar, 9:50\. Sketchweek keeps adding/)).toBeOnTheScreen();
});

test('a later term that gets no part of the cap says so', async () => {
  await openSettings([buildAlertTimetable({}, { termStartDate: '2027-09-06' }), denseTerm]);

  expect(screen.getByText(/^No alerts scheduled yet/)).toBeOnTheScreen();
});

test('a term that has ended says that no event is coming up', async () => {
  await openSettings([buildAlertTimetable({}, { termEndDate: '2027-03-01' })]);

  expect(screen.getByText(/no event with an alert is coming up/)).toBeOnTheScreen();
});

test('weekly alerts have no end to show', async () => {
  await openSettings([buildAlertTimetable()]);

  expect(screen.queryByText(/alerts scheduled/i)).toBeNull();
});

test('nothing is called scheduled while notifications are off', async () => {
  await openSettings([denseTerm], 'denied');

  expect(screen.queryByText(/alerts scheduled/i)).toBeNull();
});
