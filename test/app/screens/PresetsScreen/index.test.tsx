import { screen } from '@testing-library/react-native';

import type { Preset } from '../../../../src/entities/preset';
import { buildEvent, buildPreset, buildTimetable } from '../../../builders';
import { chooseDrawerItem } from '../../../drawer';
import { enterText, pressButton, pressRadio } from '../../../editorDriver';
import { renderApp } from '../../../renderApp';

const event = buildEvent();

const renderPresets = async (presets: Preset[]) => {
  const app = await renderApp({ timetables: [buildTimetable({ events: [event] })], presets });
  await chooseDrawerItem('Presets');
  return app;
};

it('explains presets when there are none', async () => {
  await renderPresets([]);

  expect(screen.getByRole('heading', { name: 'No presets yet' })).toBeOnTheScreen();
});

it('adds a preset', async () => {
  await renderPresets([]);

  await pressButton('Add preset');
  await enterText('Title', ' Art ');
  await pressRadio('Pink');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Edit Art, Pink' })).toBeOnTheScreen();
});

it('refuses a title and color that another preset has', async () => {
  await renderPresets([buildPreset()]);

  await pressButton('Add preset');
  await enterText('Title', 'math');
  await pressRadio('Blue');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'You already have a preset with this title and color' })).toBeOnTheScreen();
});

it('edits a preset without changing an event', async () => {
  const { getOpenTimetable } = await renderPresets([buildPreset()]);

  await pressButton('Edit Math, Blue');
  await enterText('Title', 'Algebra');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Edit Algebra, Blue' })).toBeOnTheScreen();
  expect(getOpenTimetable().events).toEqual([event]);
});

it('deletes a preset', async () => {
  await renderPresets([buildPreset()]);

  await pressButton('Delete Math, Blue');

  expect(screen.queryByRole('button', { name: 'Edit Math, Blue' })).toBeNull();
});

it('restores a deleted preset in its order on Undo', async () => {
  const presets = [buildPreset({ title: 'Art', lastUsed: '2027-02-01T08:00:00.000Z' }), buildPreset()];
  const { presetService } = await renderPresets(presets);

  await pressButton('Delete Art, Blue');
  await pressButton('Undo');

  expect(presetService.store.getState()).toEqual(presets);
});
