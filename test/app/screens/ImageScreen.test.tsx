import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTimetable } from '../../builders';
import { PNG_BASE64 } from '../../fakes/fakeViewCapturer';
import { renderApp } from '../../renderApp';

const DENIAL_TEXT = 'Allow access to your photos to save the image';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getPage = () => screen.getByTestId('timetable-page', { includeHiddenElements: true });

const openImageScreen = async (settings = {}) => {
  const { clients } = await renderApp({ timetables: [buildTimetable({ name: 'Family' })], settings });
  pressButton('Share');
  pressButton('Image');
  return clients;
};

const denyFirstSave = async ({ photoLibrary }) => {
  photoLibrary.saveImage.mockResolvedValueOnce('denied');
  pressButton('Save image');
  await screen.findByRole('button', { name: 'Try again', disabled: false });
};

test('the image starts in the app’s theme', async () => {
  await openImageScreen({ theme: 'dark' });

  expect(getPage()).toHaveStyle({ backgroundColor: '#1E1E20' });
});

test('the image can be light in the dark theme', async () => {
  await openImageScreen({ theme: 'dark' });

  fireEvent.press(screen.getByRole('radio', { name: 'Light' }));

  expect(getPage()).toHaveStyle({ backgroundColor: '#FFFFFF' });
});

test('Save image adds a PNG with a timestamp in its name to the photo library', async () => {
  const { photoLibrary } = await openImageScreen();

  pressButton('Save image');

  expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  expect(photoLibrary.saveImage).toHaveBeenCalledWith({
    fileName: 'Family 2027-03-10 09.41.00.png',
    mimeType: 'image/png',
    base64: PNG_BASE64,
  });
});

test('Share passes the PNG to the share sheet', async () => {
  const { fileSharer } = await openImageScreen();

  pressButton('Share');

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
    pressButton('Save image');
    pressButton('Save image');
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

  pressButton('Open Settings');

  await waitFor(() => expect(clients.photoLibrary.openSettings).toHaveBeenCalled());
});

test('a successful retry removes the prompt', async () => {
  await denyFirstSave(await openImageScreen());

  pressButton('Try again');

  await screen.findByText('Saved to your photos');
  expect(screen.queryByText(DENIAL_TEXT)).toBeNull();
});

test('a failed save is reported', async () => {
  const { photoLibrary } = await openImageScreen();
  photoLibrary.saveImage.mockRejectedValue(new Error('Disk full'));

  pressButton('Save image');

  expect(await screen.findByText('Couldn’t save the image. Try again')).toBeOnTheScreen();
});
