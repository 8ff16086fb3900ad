import { fireEvent, screen } from '@testing-library/react-native';

import { buildListText } from './csvFiles';
import { createFakeFile } from './fakes/fakeFileSource';
import { renderApp } from './renderApp';

export const LIST_TEXT = buildListText('Math,Mon,9:00,10:00', 'Art,Tue,11:00,12:30', 'Gym,Wed,soon,');

export const pressByRole = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
export const findHeading = (name) => screen.findByRole('heading', { name }, { timeout: 20_000 });

export const pickFile = async (file) => {
  const app = await renderApp();
  app.clients.fileSource.pickFile.mockResolvedValueOnce(file);
  pressByRole('button', 'Import file');
  return app;
};

export const openPreview = async (text = LIST_TEXT) => {
  const app = await pickFile(createFakeFile(text));
  await findHeading('Import preview');
  return app;
};

export const confirmImport = async (name = 'Imported timetable') => {
  pressByRole('button', 'Import');
  await findHeading(name);
};
