import { act, screen } from '@testing-library/react-native';

import { buildAlertTimetable } from '../../alertBuilders';
import { enterText, openEvent, pressButton } from '../../editorDriver';
import { createFakeClients } from '../../fakes';
import { launchApp } from '../../renderApp';
import { renderWithPermission } from './alertDriver';

const timetables = [
  buildAlertTimetable({ id: 'math' }, { id: 'school' }),
  buildAlertTimetable({ id: 'swim', title: 'Swim' }, { id: 'family', name: 'Family', sortIndex: 1 }),
];

const renderPressableApp = async () => {
  const app = await renderWithPermission(timetables);
  const pressNotification = (eventId: string) =>
    act(async () =>
      app.scheduler.pressNotification(app.listPending().find((pending) => pending.id.includes(`/${eventId}/`))!.id),
    );
  return { ...app, pressNotification };
};

const renderMathDraft = async () => {
  const app = await renderPressableApp();
  await openEvent(/^Math/);
  await enterText('Title', 'Algebra');
  return app;
};

const expectEditorTitle = (title: string) => expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);

test('the press that launches the app opens its event', async () => {
  const clients = createFakeClients({ timetables });
  clients.alertScheduler.pressNotification('family/swim/1/hash');

  await launchApp(clients);

  expectEditorTitle('Swim');
});

test('a press opens the event in its own timetable', async () => {
  const { getOpenTimetable, pressNotification } = await renderPressableApp();

  await pressNotification('swim');

  expect(getOpenTimetable().name).toBe('Family');
  expectEditorTitle('Swim');
});

test('a press closes the screen that covers the grid', async () => {
  const { pressNotification } = await renderPressableApp();
  await pressButton('Timetable settings');

  await pressNotification('math');

  expect(screen.queryByText('Timetable settings', { includeHiddenElements: true })).toBeNull();
  expectEditorTitle('Math');
});

test('a press opens the event from the switcher', async () => {
  const { pressNotification, timetableService } = await renderPressableApp();
  await act(async () => timetableService.closeTimetable());

  await pressNotification('math');

  expectEditorTitle('Math');
});

test('the event does not open again when the grid is next shown', async () => {
  const { pressNotification, timetableService } = await renderPressableApp();
  await pressNotification('swim');

  await act(async () => timetableService.closeTimetable());
  await act(async () => timetableService.openTimetable('family'));

  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a press for a deleted event says so', async () => {
  const { scheduler } = await renderPressableApp();

  await act(async () => scheduler.pressNotification('school/deleted/1/hash'));

  expect(screen.getByText('This event is no longer available')).toBeOnTheScreen();
});

test('"Keep editing" keeps the draft', async () => {
  const { pressNotification } = await renderMathDraft();
  await pressNotification('swim');

  await pressButton('Keep editing');

  expectEditorTitle('Algebra');
});

test('"Discard" opens the pressed event', async () => {
  const { pressNotification } = await renderMathDraft();
  await pressNotification('swim');

  await pressButton('Discard');

  expectEditorTitle('Swim');
});

test('a press for the event that is being edited keeps the draft without asking', async () => {
  const { pressNotification } = await renderMathDraft();

  await pressNotification('math');

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expectEditorTitle('Algebra');
});

test('unsaved timetable settings are not discarded without asking', async () => {
  const { pressNotification } = await renderPressableApp();
  await pressButton('Timetable settings');
  await enterText('Name', 'Autumn');

  await pressNotification('swim');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});
