import { screen } from '@testing-library/react-native';

import { getTimetableKey } from '../../../../src/repositories/recordTypes';
import { buildTimetable } from '../../../builders';
import { PHONE_SIZE, pressButton, setWindowSize } from '../../../editorDriver';
import { createFakeClients } from '../../../fakes';
import { launchApp } from '../../../renderApp';

const KEY = getTimetableKey('unreadable');

const launchWithRecord = (rawText: string, key = KEY) => {
  const clients = createFakeClients();
  clients.keyValueStore.items.set(key, rawText);
  return launchApp(clients);
};

const launchWithFailedRead = async () => {
  const clients = createFakeClients({ timetables: [buildTimetable({ id: 'unreadable', name: 'Family' })] });
  clients.keyValueStore.failures.readKeys = [KEY];
  await launchApp(clients);
  return clients.keyValueStore.failures;
};

it('says that a corrupt timetable is damaged', async () => {
  await launchWithRecord('{');

  expect(screen.getByRole('heading', { name: 'A timetable can’t be opened' })).toBeOnTheScreen();
  expect(screen.getByText(/The saved data is damaged/)).toBeOnTheScreen();
});

it('records a corrupt record as an error in the diagnostics', async () => {
  const { diagnosticsService } = await launchWithRecord('{');

  expect(diagnosticsService.store.getState()).toMatchObject([
    { operation: 'storage.timetable.corrupt', errorName: 'Error' },
  ]);
});

it('asks for an update when a newer version saved the record', async () => {
  await launchWithRecord('{"version":99}');

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});

it('warns that unreadable settings are not saved', async () => {
  await launchWithRecord('{', 'settings');

  expect(screen.getByText(/Changes to your settings aren’t saved/)).toBeOnTheScreen();
});

it('shares the raw data', async () => {
  const { clients } = await launchWithRecord('{');

  await pressButton('Share raw data');

  expect(clients.fileSharer.shareTextFile).toHaveBeenCalledWith(expect.objectContaining({ text: '{' }));
});

it('reports a failure to share', async () => {
  const { clients } = await launchWithRecord('{');
  clients.fileSharer.shareTextFile.mockRejectedValue(new Error('shareTextFile failed'));

  await pressButton('Share raw data');

  expect(await screen.findByText('Couldn’t share the data. Try again')).toBeOnTheScreen();
});

it('keeps the record until the deletion is confirmed', async () => {
  const { clients } = await launchWithRecord('{');

  await pressButton('Delete');

  expect(clients.keyValueStore.items.get(KEY)).toBe('{');
});

it('keeps asking about the deletion after a rotation', async () => {
  await launchWithRecord('{');
  await pressButton('Delete');

  setWindowSize(PHONE_SIZE);

  expect(screen.getByRole('heading', { name: 'Delete this data?' })).toBeOnTheScreen();
});

it('deletes the record after confirmation', async () => {
  const { clients } = await launchWithRecord('{');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(clients.keyValueStore.items.has(KEY)).toBe(false);
});

it('shows the timetable when a second read succeeds', async () => {
  const failures = await launchWithFailedRead();

  failures.readKeys = [];
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /^Family,/ })).toBeOnTheScreen();
});

it('says so when a second read fails too', async () => {
  await launchWithFailedRead();

  await pressButton('Try again');

  expect(await screen.findByText('The data still can’t be read')).toBeOnTheScreen();
});
