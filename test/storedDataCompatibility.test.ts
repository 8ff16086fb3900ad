// The fixtures are what version 1 of each format holds on users' devices. Never edit them: add a migration instead.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readShareFile } from '../src/formats/shareFileReader';
import { createFakeClients } from './fakes';
import { createFakeKeyValueStore } from './fakes/fakeKeyValueStore';
import diagnosticsRecord from './fixtures/version1/diagnostics.json';
import presetsRecord from './fixtures/version1/presets.json';
import settingsRecord from './fixtures/version1/settings.json';
import timetableRecord from './fixtures/version1/timetable.json';
import { launchServices } from './loadServices';

const launchOnVersion1Records = () => {
  const keyValueStore = createFakeKeyValueStore({
    [`timetable/${timetableRecord.data.id}`]: JSON.stringify(timetableRecord),
    settings: JSON.stringify(settingsRecord),
    presets: JSON.stringify(presetsRecord),
    diagnostics: JSON.stringify(diagnosticsRecord),
  });
  return launchServices({ ...createFakeClients(), keyValueStore });
};

test('a version 1 timetable opens with every field', async () => {
  const { getOpenTimetable } = await launchOnVersion1Records();

  expect(getOpenTimetable()).toMatchObject(timetableRecord.data);
});

test('version 1 settings keep every value', async () => {
  const { settingsService } = await launchOnVersion1Records();

  expect(settingsService.store.getState()).toMatchObject(settingsRecord.data);
});

test('version 1 presets are loaded', async () => {
  const { presetService } = await launchOnVersion1Records();

  expect(presetService.store.getState()).toMatchObject(presetsRecord.data);
});

test('version 1 diagnostics are loaded, and the launch adds no error', async () => {
  const { diagnosticsService } = await launchOnVersion1Records();

  expect(diagnosticsService.store.getState()).toMatchObject(diagnosticsRecord.data);
});

test('a version 1 backup file gives the timetable that it was made from', () => {
  const text = readFileSync(path.join(__dirname, 'fixtures/version1/backup.sketchweek'), 'utf8');

  expect(readShareFile(text)).toMatchObject({ status: 'valid', timetable: timetableRecord.data });
});
