import { act, screen } from '@testing-library/react-native';

import { buildEvent, buildTimetable } from '../../builders';
import { enterText, openEvent, pressButton } from '../../editorDriver';
import { createFakeClients } from '../../fakes';
import { launchApp, renderApp } from '../../renderApp';

const school = buildTimetable({ id: 'school', name: 'School', events: [buildEvent()] });
const family = buildTimetable({ id: 'family', name: 'Family', sortIndex: 1 });
const settings = { widgetTimetable: { week: null, today: 'family', lock: null } };

const renderLinkedApp = async (timetables = [school, family]) => {
  const app = await renderApp({ timetables, settings });
  return { ...app, openUrl: (url: string) => act(async () => app.clients.linkSource.openUrl(url)) };
};

const renderDraft = async () => {
  const app = await renderLinkedApp();
  await openEvent(/^Math/);
  await enterText('Title', 'Algebra');
  return app;
};

test('the link that launches the app opens its timetable', async () => {
  const clients = createFakeClients({ timetables: [school, family] });
  clients.linkSource.openUrl('sketchweek://timetable/family');

  const { getOpenTimetable } = await launchApp(clients);

  expect(getOpenTimetable().name).toBe('Family');
});

test('a link to the open timetable closes the screen that covers it', async () => {
  const { openUrl } = await renderLinkedApp();
  await pressButton('Timetable settings');

  await openUrl('sketchweek://timetable/school');

  expect(screen.queryByText('Timetable settings', { includeHiddenElements: true })).toBeNull();
});

test('a link to a deleted timetable says so', async () => {
  const { openUrl } = await renderLinkedApp();

  await openUrl('sketchweek://timetable/deleted');

  expect(screen.getByText('This timetable no longer exists')).toBeOnTheScreen();
});

test('a widget without a timetable opens the widget settings', async () => {
  const { openUrl } = await renderLinkedApp();

  await openUrl('sketchweek://widgets');

  expect(screen.getByRole('heading', { name: 'Widgets' })).toBeOnTheScreen();
});

test('the Today shortcut opens the timetable of the Today widget', async () => {
  const { openUrl, getOpenTimetable } = await renderLinkedApp();

  await openUrl('sketchweek://today');

  expect(getOpenTimetable().name).toBe('Family');
});

test('the Add event shortcut opens an empty editor and changes no timetable', async () => {
  const { openUrl, listTimetables } = await renderLinkedApp();

  await openUrl('sketchweek://add-event');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(listTimetables()).toEqual([school, family]);
});

test('the Add event shortcut is refused for a locked timetable', async () => {
  const { openUrl } = await renderLinkedApp([school, { ...family, locked: true }]);

  await openUrl('sketchweek://add-event');

  expect(screen.getByText('Timetable is locked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a shortcut without any timetable says what to do', async () => {
  const { openUrl } = await renderLinkedApp([]);

  await openUrl('sketchweek://add-event');

  expect(screen.getByText('Create or open a timetable first')).toBeOnTheScreen();
});

test('"Keep editing" keeps the draft', async () => {
  const { openUrl } = await renderDraft();
  await openUrl('sketchweek://add-event');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Algebra');
});

test('"Discard" follows the link', async () => {
  const { openUrl, getOpenTimetable } = await renderDraft();
  await openUrl('sketchweek://timetable/family');

  await pressButton('Discard');

  expect(getOpenTimetable().name).toBe('Family');
});

test('a link to the timetable that is being edited keeps the draft without asking', async () => {
  const { openUrl } = await renderDraft();

  await openUrl('sketchweek://timetable/school');

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Algebra');
});
