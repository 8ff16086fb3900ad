import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import { buildTimetable } from '../builders';
import { PHONE_SIZE, pressButton, setWindowSize } from '../editorDriver';
import { renderApp } from '../renderApp';

const KEYBOARD_HEIGHT = 300;

const listAncestors = (element) => (element.parent ? [element.parent, ...listAncestors(element.parent)] : []);

/** Shows the keyboard over full-window ancestors of `element`, and returns whether one of them makes room for it. */
const isResizedByKeyboard = async (element) => {
  const ancestors = listAncestors(element).filter((ancestor) => ancestor.type === 'View');
  const layoutEvent = { persist: () => {}, nativeEvent: { layout: { x: 0, y: 0, ...PHONE_SIZE } } };
  const endCoordinates = { screenY: PHONE_SIZE.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };

  await act(async () => ancestors.forEach((ancestor) => fireEvent(ancestor, 'layout', layoutEvent)));
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));

  return ancestors.some((ancestor) => StyleSheet.flatten(ancestor.props.style)?.paddingBottom === KEYBOARD_HEIGHT);
};

beforeEach(() => setWindowSize(PHONE_SIZE));

it('does not resize the grid behind the editor', async () => {
  await renderApp({ timetables: [buildTimetable()] });
  const viewport = screen.getByTestId('grid-viewport');

  await pressButton('Add');

  expect(await isResizedByKeyboard(viewport)).toBe(false);
});

it('resizes a form screen', async () => {
  await renderApp();

  await pressButton('New timetable');

  expect(await isResizedByKeyboard(screen.getByLabelText('Name'))).toBe(true);
});
