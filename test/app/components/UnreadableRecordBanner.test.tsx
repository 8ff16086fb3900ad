import { screen } from '@testing-library/react-native';

import { buildTimetable } from '../../builders';
import { chooseDrawerItem } from '../../drawer';
import { pressButton } from '../../editorDriver';
import { createFakeClients } from '../../fakes';
import { launchApp } from '../../renderApp';

const launchWithCorruptRecord = (key: string) => {
  const clients = createFakeClients({ timetables: [buildTimetable()] });
  clients.keyValueStore.items.set(key, '{');
  return launchApp(clients);
};

it('says on the Settings screen that corrupt settings are not saved', async () => {
  await launchWithCorruptRecord('settings');

  await pressButton('Settings');

  expect(screen.getByRole('alert')).toHaveTextContent(/settings can’t be read, so changes aren’t saved/);
});

it('says on the Presets screen that corrupt presets are not saved', async () => {
  await launchWithCorruptRecord('presets');

  await chooseDrawerItem('Presets');

  expect(screen.getByRole('alert')).toHaveTextContent(/presets can’t be read, so changes aren’t saved/);
});
