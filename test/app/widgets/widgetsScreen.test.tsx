import { act, screen, within } from '@testing-library/react-native';

import { assignToAllWidgets } from '../../../src/entities/widgetTimetable';
import { buildEvent, buildTimetable, parseRange } from '../../builders';
import { chooseDrawerItem } from '../../drawer';
import { pressButton } from '../../editorDriver';
import { selectPickerOption } from '../../picker';
import { renderApp } from '../../renderApp';

const family = buildTimetable({
  name: 'Family',
  sortIndex: 1,
  events: [buildEvent({ title: 'Swim', day: 3, ...parseRange('16:00-17:00') })],
});

const renderWidgets = async (events, timetableId = 'school', overrides = {}) => {
  const timetables = [buildTimetable({ id: 'school', name: 'School', events, ...overrides }), family];
  const app = await renderApp({ timetables, settings: { widgetTimetable: assignToAllWidgets(timetableId) } });
  await chooseDrawerItem('Settings');
  await pressButton(/^Widgets/);
  return app;
};

const getPreview = (name: string) => screen.getByLabelText(`${name} preview`);

const chooseTimetable = async (widgetName: string, option: string) => {
  await pressButton(new RegExp(`^${widgetName}, `));
  await act(async () => selectPickerOption(`${widgetName} timetable`, option));
};

test('choosing a timetable changes only the preview of that widget', async () => {
  await renderWidgets([buildEvent()]);

  await chooseTimetable('Next event', 'Family');

  expect(getPreview('Next event')).toHaveTextContent('Next · 16:00Swim');
  expect(getPreview('Today')).toHaveTextContent(/School/);
});

test('choosing None asks for a timetable', async () => {
  await renderWidgets([]);

  await chooseTimetable('Week', 'None');

  expect(getPreview('Week')).toHaveTextContent('Choose a timetable in the app');
});

test('a deleted timetable counts as none', async () => {
  await renderWidgets([], 'deleted');

  expect(screen.getByRole('button', { name: 'Today, None' })).toBeOnTheScreen();
  expect(screen.getAllByText('Choose a timetable in the app')).toHaveLength(3);
});

test('every widget of an empty timetable says "No events today"', async () => {
  await renderWidgets([]);

  expect(screen.getAllByText('No events today')).toHaveLength(3);
});

test('Today marks the running event', async () => {
  await renderWidgets([buildEvent({ day: 3, location: 'B204' })]);

  expect(getPreview('Today')).toHaveTextContent(/MathB204 · until 10:00Now/);
});

test('with nothing left today, Today shows the next event', async () => {
  await renderWidgets([buildEvent({ day: 3, ...parseRange('8:00-9:00') }), buildEvent({ title: 'Art', day: 4 })]);

  expect(getPreview('Today')).toHaveTextContent(/Nothing left todayArtTomorrow 9:00/);
});

test('the week is described to a screen reader', async () => {
  await renderWidgets([buildEvent()]);

  expect(within(getPreview('Week')).getByRole('img', { name: /^Mon: Math 9:00\. Tue: free/ })).toBeOnTheScreen();
});

test('a failed write is shown until Retry succeeds', async () => {
  const { clients } = await renderWidgets([]);
  clients.widgetStorage.writeSnapshot.mockRejectedValueOnce(new Error('The disk is full.'));
  await chooseTimetable('Week', 'Family');
  expect(screen.getByRole('alert')).toHaveTextContent('Your widgets aren’t up to date');

  await pressButton('Retry');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the Week preview names the rotation week', async () => {
  await renderWidgets([buildEvent()], 'school', { rotationWeekCount: 2, rotationStartDate: '2027-03-01' });

  expect(getPreview('Week')).toHaveTextContent(/Week B · Wed/);
});

test.each(['Week', 'Today', 'Next event'])('before the term, the %s preview says when it starts', async (name) => {
  await renderWidgets([buildEvent()], 'school', { termStartDate: '2027-09-07' });

  expect(getPreview(name)).toHaveTextContent(/Term starts 7 Sep/);
});
