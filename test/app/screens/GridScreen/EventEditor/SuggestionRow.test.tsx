import { screen } from '@testing-library/react-native';

import { buildPreset, buildTimetable } from '../../../../builders';
import { pressButton } from '../../../../editorDriver';
import { renderApp } from '../../../../renderApp';

it('mounts the chips beyond the initial ones too', async () => {
  const presets = Array.from({ length: 12 }, (_, index) => buildPreset({ title: `Class ${index}` }));
  await renderApp({ timetables: [buildTimetable()], presets });

  await pressButton('Add');

  expect(screen.getAllByRole('button', { name: /^Use / })).toHaveLength(12);
});
