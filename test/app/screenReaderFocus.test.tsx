import { act } from '@testing-library/react-native';
import { AccessibilityInfo, type HostInstance, TextInput } from 'react-native';

import { buildEvent, buildTimetable } from '../builders';
import { enterText, openEvent, PHONE_SIZE, pressButton, setWindowSize, TABLET_SIZE } from '../editorDriver';
import { renderApp } from '../renderApp';

/** The label or the text of the view that took the screen reader's focus last, after the running transition. */
const getFocusedName = async () => {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  // In Jest, a native view is a class component.
  const view = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall?.[0] as
    { props: { 'aria-label'?: string; accessibilityLabel?: string; children: unknown } } | undefined;
  return view?.props['aria-label'] ?? view?.props.accessibilityLabel ?? view?.props.children;
};

beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  setWindowSize(PHONE_SIZE);
  await renderApp({ timetables: [buildTimetable({ events: [buildEvent({ title: 'Math' })] })] });
});
afterEach(() => jest.useRealTimers());

it('moves to the title of a sheet', async () => {
  await openEvent(/^Math/);

  expect(await getFocusedName()).toBe('Edit event');
});

it('moves to the title of the side pane', async () => {
  setWindowSize(TABLET_SIZE);

  await openEvent(/^Math/);

  expect(await getFocusedName()).toBe('Edit event');
});

it('moves to the title of a dialog', async () => {
  await openEvent(/^Math/);
  await enterText('Title', 'Art');

  await pressButton('Cancel');

  expect(await getFocusedName()).toBe('Discard changes?');
});

it('moves to the title of the drawer', async () => {
  await pressButton('Menu');

  expect(await getFocusedName()).toBe('Sketchweek');
});

it('stays in a text field that a sheet focuses', async () => {
  const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({} as HostInstance);

  await pressButton('Add');

  expect(await getFocusedName()).toBeUndefined();
  getFocusedInput.mockRestore();
});

it('returns to the control that opened a sheet', async () => {
  await openEvent(/^Math/);
  await pressButton(/^Alert 1/);

  await pressButton('Cancel');

  expect(await getFocusedName()).toBe('Alert 1, None');
});

it('returns to the block that opened the editor', async () => {
  await openEvent(/^Math/);

  await pressButton('Cancel');

  expect(await getFocusedName()).toBe('Math, Monday, 9:00 to 10:00');
});
