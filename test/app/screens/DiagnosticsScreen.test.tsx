import { act, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../editorDriver';
import { renderApp } from '../../renderApp';

const openDiagnostics = async (operations: string[] = []) => {
  const app = await renderApp();
  await act(async () => operations.forEach((operation) => app.diagnosticsService.recordError(operation, new Error())));
  await pressButton('Settings');
  await pressButton('Diagnostics, On');
  return app;
};

it('shows an empty state without entries', async () => {
  await openDiagnostics();

  expect(screen.getByRole('heading', { name: 'No errors recorded' })).toBeOnTheScreen();
});

it('lists the newest entry first', async () => {
  await openDiagnostics(['storage.write', 'storage.listKeys']);

  expect(screen.getAllByText(/^storage\./)[0]).toHaveTextContent('storage.listKeys');
});

it('shows the stack frames of an expanded entry', async () => {
  await openDiagnostics(['render']);

  await pressButton(/render/);

  expect(screen.getByText(/DiagnosticsScreen\.test/)).toBeOnTheScreen();
});

it('shares the entries as a file', async () => {
  const { clients } = await openDiagnostics(['render']);

  await pressButton('Share');

  expect(clients.fileSharer.shareTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ text: expect.stringContaining('"operation": "render"') }),
  );
});

it('reports a failure to share', async () => {
  const { clients } = await openDiagnostics(['render']);
  clients.fileSharer.shareTextFile.mockRejectedValue(new Error('writeFile failed'));

  await pressButton('Share');

  expect(await screen.findByRole('alert')).toHaveTextContent('The list couldn’t be shared. Try again.');
});

it('clears the entries after a confirmation', async () => {
  await openDiagnostics(['render']);

  await pressButton('Clear');
  await pressButton('Clear');

  expect(screen.getByRole('heading', { name: 'No errors recorded' })).toBeOnTheScreen();
});

it('replaces the entries with the opted-out state when the switch is turned off', async () => {
  await openDiagnostics(['render']);

  await userEvent.press(screen.getByRole('switch', { name: 'Record errors' }));

  expect(screen.getByRole('heading', { name: 'Diagnostics are off' })).toBeOnTheScreen();
});
