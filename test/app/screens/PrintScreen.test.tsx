import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildEvent, buildManyEvents, buildTimetable } from '../../builders';
import { getButton, pressButton, pressRadio } from '../../editorDriver';
import { createFakeClients } from '../../fakes';
import { launchApp } from '../../renderApp';

const createClients = (overrides = {}, settings = {}) =>
  createFakeClients({ timetables: [buildTimetable({ events: [buildEvent()], ...overrides })], settings });
const getPage = () => screen.getByTestId('timetable-page', { includeHiddenElements: true });
const waitUntilIdle = () => waitFor(() => expect(getButton('Print')).toBeEnabled());

const openPrintScreen = async (clients = createClients()) => {
  const app = await launchApp(clients);
  await pressButton('Share');
  await pressButton('Print');
  return app;
};

const runAction = async (name) => {
  await pressButton(name);
  await waitUntilIdle();
};

test.each([
  ['GB', 'A4'],
  ['US', 'Letter'],
])('in the region %s the paper starts as %s', async (regionCode, paperName) => {
  const clients = createClients();
  clients.deviceSettings.getRegionCode.mockReturnValue(regionCode);

  await openPrintScreen(clients);

  expect(screen.getByRole('radio', { name: paperName })).toBeChecked();
});

test.each([
  ['A4', 'Portrait', [595.28, 841.89], [1984, 2806]],
  ['A4', 'Landscape', [841.89, 595.28], [2806, 1984]],
  ['A5', 'Portrait', [419.53, 595.28], [1398, 1984]],
  ['A5', 'Landscape', [595.28, 419.53], [1984, 1398]],
  ['Letter', 'Portrait', [612, 792], [2040, 2640]],
  ['Letter', 'Landscape', [792, 612], [2640, 2040]],
  ['Legal', 'Portrait', [612, 1008], [2040, 3360]],
  ['Legal', 'Landscape', [1008, 612], [3360, 2040]],
])('%s %s prints a page of that size at 240 dpi', async (paperName, orientation, points, pixels) => {
  const { clients } = await openPrintScreen();
  await pressRadio(paperName);
  await pressRadio(orientation);

  await runAction('Print');

  const [file, pageSetup] = clients.printer.printPdf.mock.calls[0];
  expect(pageSetup).toEqual({ paperName, orientation: orientation.toLowerCase() });
  expect(atob(file.base64)).toContain(`/MediaBox [0 0 ${points.join(' ')}]`);
  expect(atob(file.base64)).toContain(`/Width ${pixels[0]}\n/Height ${pixels[1]}`);
});

test('the page is white in the dark theme', async () => {
  await openPrintScreen(createClients({}, { theme: 'dark' }));

  expect(getPage()).toHaveStyle({ backgroundColor: '#FFFFFF' });
});

test('the page does not mark the current time', async () => {
  await openPrintScreen();

  expect(within(getPage()).queryByTestId('now-line', { includeHiddenElements: true })).toBeNull();
});

test('a locked timetable prints', async () => {
  const { clients } = await openPrintScreen(createClients({ locked: true }));

  await runAction('Print');

  expect(clients.printer.printPdf).toHaveBeenCalled();
});

test('the shared PDF has a safe form of the timetable’s name', async () => {
  const { clients } = await openPrintScreen(createClients({ name: '2027/28' }));

  await runAction('Share PDF');

  expect(clients.fileSharer.shareBinaryFile).toHaveBeenCalledWith({
    fileName: '2027 28.pdf',
    mimeType: 'application/pdf',
    base64: expect.stringMatching(/^JVBER/),
  });
});

test('a second tap on Print is ignored', async () => {
  const { clients } = await openPrintScreen();

  await act(async () => {
    fireEvent.press(getButton('Print'));
    fireEvent.press(getButton('Print'));
  });
  await waitUntilIdle();

  expect(clients.printer.printPdf).toHaveBeenCalledTimes(1);
});

test('during a capture, Print shows progress and the page cannot change', async () => {
  const { clients } = await openPrintScreen();
  clients.viewCapturer.captureView.mockReturnValue(new Promise(() => {}));

  await pressButton('Print');

  expect(await screen.findByRole('button', { name: 'Print', busy: true })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Landscape' })).toBeDisabled();
});

test.each([
  ['Print', 'Couldn’t print. Try again'],
  ['Share PDF', 'Couldn’t share the PDF. Try again'],
])('a failed capture after %s is reported', async (buttonName, message) => {
  const { clients } = await openPrintScreen();
  clients.viewCapturer.captureView.mockRejectedValue(new Error('Out of memory'));

  await runAction(buttonName);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a page too full for every title is announced before printing', async () => {
  await openPrintScreen(createClients({ events: buildManyEvents(200) }));

  expect(screen.getByText(/^This page is too full to show the whole title of \d+ events$/)).toBeOnTheScreen();
});

test('several full pages share one warning', async () => {
  const rotation = { rotationWeekCount: 2, rotationStartDate: '2027-03-01' };
  await openPrintScreen(createClients({ ...rotation, events: buildManyEvents(200) }));

  expect(screen.getByText(/too full/)).toHaveTextContent(/^2 pages are too full/);
});

test.each([1, 2, 4])('with a rotationWeekCount of %i the PDF has that many pages', async (rotationWeekCount) => {
  const { clients } = await openPrintScreen(createClients({ rotationWeekCount, rotationStartDate: '2027-03-01' }));

  await runAction('Print');

  const [file] = clients.printer.printPdf.mock.calls[0];
  expect(atob(file.base64).match(/\/MediaBox/g)).toHaveLength(rotationWeekCount);
});

test('each week of a rotation is previewed', async () => {
  await openPrintScreen(createClients({ rotationWeekCount: 2, rotationStartDate: '2027-03-01' }));

  expect(screen.getByRole('img', { name: /^Preview.*Week A$/ })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Preview.*Week B$/ })).toBeOnTheScreen();
});
