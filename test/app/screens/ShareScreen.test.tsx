import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEvent, buildTimetable } from '../../builders';
import { renderApp } from '../../renderApp';

const getButton = (name) => screen.getByRole('button', { name });

const openShareScreen = async (fields = {}) => {
  const app = await renderApp({ timetables: [buildTimetable({ events: [buildEvent()], ...fields })] });
  fireEvent.press(getButton('Share'));
  return { ...app, shareTextFile: app.clients.fileSharer.shareTextFile };
};

const shareBackup = async () => {
  fireEvent.press(getButton('Backup file'));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  await waitFor(() => expect(getButton('Backup file')).not.toBeBusy());
};

test('the backup of a locked timetable is shared under a safe file name', async () => {
  const { shareTextFile } = await openShareScreen({ name: 'Year 9/B', locked: true });

  await shareBackup();

  expect(shareTextFile).toHaveBeenCalledWith({
    fileName: 'Year 9 B.sketchweek',
    mimeType: 'application/octet-stream',
    text: expect.stringContaining('"title": "Math"'),
  });
});

test('the row is busy and ignores a second tap until the share sheet closes', async () => {
  const { shareTextFile } = await openShareScreen();
  shareTextFile.mockReturnValue(new Promise(() => {}));

  fireEvent.press(getButton('Backup file'));
  fireEvent.press(getButton('Backup file'));

  await waitFor(() => expect(getButton('Backup file')).toBeBusy());
  expect(shareTextFile).toHaveBeenCalledTimes(1);
});

test('a failure is shown and recorded', async () => {
  const { shareTextFile, diagnosticsService } = await openShareScreen();
  shareTextFile.mockRejectedValue(new Error('Disk full'));

  await shareBackup();

  expect(screen.getByText('Couldn’t share the backup file. Try again')).toBeOnTheScreen();
  expect(diagnosticsService.store.getState()).toMatchObject([{ operation: 'backup.share' }]);
});

test('the action can be repeated after a failure', async () => {
  const { shareTextFile } = await openShareScreen();
  shareTextFile.mockRejectedValueOnce(new Error('Disk full'));
  await shareBackup();

  await shareBackup();

  expect(shareTextFile).toHaveBeenCalledTimes(2);
});
