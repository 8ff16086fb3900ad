import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTimetable } from '../../builders';
import { getButton, pressButton, pressRadio } from '../../editorDriver';
import { PNG_BASE64 } from '../../fakes/fakeViewCapturer';
import { renderApp } from '../../renderApp';

const DENIAL_TEXT = 'Allow access to your photos to save the image';

const getPage = () => screen.getByTestId('timetable-page', { includeHiddenElements: true });

const openImageScreen = async (settings = {}, overrides = {}) => {
  const { clients } = await renderApp({ timetables: [buildTimetable({ name: 'Family', ...overrides })], settings });
  await pressButton('Share');
  await pressButton('Image');
  return clients;
};

const denyFirstSave = async ({ photoLibrary }) => {
  photoLibrary.saveImage.mockResolvedValueOnce('denied');
  await pressButton('Save image');
  await screen.findByRole('button', { name: 'Try again', disabled: false });
};

test('the image starts in the app’s theme', async () => {
  await openImageScreen({ theme: 'dark' });

  expect(getPage()).toHaveStyle({ backgroundColor: '#1E1E20' });
});

test('the image can be light in the dark theme', async () => {
  await openImageScreen({ theme: 'dark' });

  await pressRadio('Light');

  expect(getPage()).toHaveStyle({ backgroundColor: '#FFFFFF' });
});

test('Save image adds a PNG with a timestamp in its name to the photo library', async () => {
  const { photoLibrary } = await openImageScreen();

  await pressButton('Save image');

  expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  expect(photoLibrary.saveImage).toHaveBeenCalledWith({
    fileName: 'Family 2027-03-10 09.41.00.png',
    mimeType: 'image/png',
    base64: PNG_BASE64,
  });
});

test('Share passes the PNG to the share sheet', async () => {
  const { fileSharer } = await openImageScreen();

  await pressButton('Share');

  await waitFor(() =>
    expect(fileSharer.shareBinaryFile).toHaveBeenCalledWith({
      fileName: 'Family.png',
      mimeType: 'image/png',
      base64: PNG_BASE64,
    }),
  );
});

test('a second tap on Save image is ignored', async () => {
  const { photoLibrary } = await openImageScreen();

  await act(async () => {
    fireEvent.press(getButton('Save image'));
    fireEvent.press(getButton('Save image'));
  });
  await screen.findByText('Saved to your photos');

  expect(photoLibrary.saveImage).toHaveBeenCalledTimes(1);
});

test('a denied permission shows the retry prompt', async () => {
  await denyFirstSave(await openImageScreen());

  expect(screen.getByRole('alert')).toHaveTextContent(DENIAL_TEXT);
});

test('the retry prompt opens the system settings', async () => {
  const clients = await openImageScreen();
  await denyFirstSave(clients);

  await pressButton('Open Settings');

  await waitFor(() => expect(clients.photoLibrary.openSettings).toHaveBeenCalled());
});

test('a successful retry removes the prompt', async () => {
  await denyFirstSave(await openImageScreen());

  await pressButton('Try again');

  await screen.findByText('Saved to your photos');
  expect(screen.queryByText(DENIAL_TEXT)).toBeNull();
});

test('a failed save is reported', async () => {
  const { photoLibrary } = await openImageScreen();
  photoLibrary.saveImage.mockRejectedValue(new Error('Disk full'));

  await pressButton('Save image');

  expect(await screen.findByText('Couldn’t save the image. Try again')).toBeOnTheScreen();
});

test('in a rotation, the chosen week is shared under its name', async () => {
  const { fileSharer } = await openImageScreen({}, { rotationWeekCount: 2, rotationStartDate: '2027-03-01' });
  await pressRadio('Week B');

  await pressButton('Share');

  await waitFor(() =>
    expect(fileSharer.shareBinaryFile.mock.calls).toMatchObject([[{ fileName: 'Family Week B.png' }]]),
  );
});

test('without a rotation there is no choice of week', async () => {
  await openImageScreen();

  expect(screen.queryByRole('radio', { name: 'Week A' })).toBeNull();
});
