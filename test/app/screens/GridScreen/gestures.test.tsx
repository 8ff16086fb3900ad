import { fireEvent, screen, within } from '@testing-library/react-native';

import { changeAppState } from '../../../appState';
import { buildEvent, buildLesson, buildPeriodTimetable, buildTimetable, parseRange } from '../../../builders';
import { getButton, pressButton } from '../../../editorDriver';
import {
  dragOnGrid,
  getColumnPoint,
  getGridPoint,
  holdAt,
  layoutGrid,
  performBlockAction,
  tapOnGrid,
} from '../../../gridDriver';
import { renderApp } from '../../../renderApp';

const AT_START = 'Math, Monday, 9:00 to 10:00';
const renderGrid = (overrides = {}) =>
  renderApp({ timetables: [buildTimetable({ events: [buildEvent()], ...overrides })] });
const getHidden = (testId) => screen.queryByTestId(testId, { includeHiddenElements: true });

const startMove = async () => {
  const finger = await holdAt(getGridPoint(1, '9:30'));
  await finger.moveTo(getGridPoint(3, '14:30'));
  return finger;
};

it('moves a held block to another day and time', async () => {
  await renderGrid();

  await (await startMove()).release();

  expect(getButton('Math, Wednesday, 14:00 to 15:00')).toBeOnTheScreen();
});

it('snaps the end of a moved block to a neighbor’s start 3 minutes later', async () => {
  const neighbors = ['9:00-10:00', '14:00-15:00'].map((range) =>
    buildEvent({ title: 'Art', day: 2, ...parseRange(range) }),
  );
  await renderGrid({ events: [buildEvent(), ...neighbors] });

  await dragOnGrid(getGridPoint(1, '9:30'), getGridPoint(2, '13:27'));

  expect(getButton('Math, Tuesday, 13:00 to 14:00')).toBeOnTheScreen();
});

it('undoes and redoes a move', async () => {
  await renderGrid();
  await (await startMove()).release();

  await pressButton('Undo');
  expect(getButton(AT_START)).toBeOnTheScreen();
  await pressButton('Redo');
  expect(getButton('Math, Wednesday, 14:00 to 15:00')).toBeOnTheScreen();
});

it('resizes a dropped block by its handle', async () => {
  await renderGrid();
  await (await holdAt(getGridPoint(1, '9:30'))).release();

  await dragOnGrid(getGridPoint(1, '10:00'), getGridPoint(1, '11:15'));

  expect(getButton('Math, Monday, 9:00 to 11:15')).toBeOnTheScreen();
});

it('only deselects on a tap elsewhere', async () => {
  await renderGrid();
  await (await holdAt(getGridPoint(1, '9:30'))).release();
  expect(getHidden('end-handle')).toBeOnTheScreen();

  await tapOnGrid(getGridPoint(4, '15:00'));

  expect(getHidden('end-handle')).toBeNull();
  expect(screen.queryByText('New event')).toBeNull();
});

it('adds no undo step for a move that ends where it began', async () => {
  await renderGrid();
  const finger = await startMove();

  await finger.moveTo(getGridPoint(1, '9:30'));
  await finger.release();

  expect(getButton('Undo')).toBeDisabled();
});

it('moves nothing while locked', async () => {
  await renderGrid();
  await pressButton('Lock');

  await (await startMove()).release();

  expect(getButton(AT_START)).toBeOnTheScreen();
  expect(screen.getByText('Timetable locked')).toBeOnTheScreen();
});

describe('a drag changes nothing when', () => {
  it('the system cancels it', async () => {
    await renderGrid();

    await (await startMove()).cancel();

    expect(getButton(AT_START)).toBeOnTheScreen();
  });

  it('the device rotates', async () => {
    await renderGrid();
    const finger = await startMove();

    layoutGrid(320, 844);
    await finger.release();

    expect(getButton(AT_START)).toBeOnTheScreen();
  });

  it('the app leaves the foreground', async () => {
    await renderGrid();
    const finger = await startMove();

    await changeAppState('background');
    await finger.release();

    expect(getButton(AT_START)).toBeOnTheScreen();
  });
});

describe('haptics', () => {
  it('tick once for each changed step', async () => {
    const { haptics } = (await renderGrid()).clients;
    const finger = await holdAt(getGridPoint(4, '12:00'));
    haptics.playTick.mockClear();

    for (const time of ['12:10', '12:11', '12:15', '12:16']) await finger.moveTo(getGridPoint(4, time));

    expect(haptics.playTick).toHaveBeenCalledTimes(2);
  });

  it('tick once for each period boundary', async () => {
    const { haptics } = (await renderApp({ timetables: [buildPeriodTimetable()] })).clients;
    const finger = await holdAt(getColumnPoint(1, 20));
    haptics.playTick.mockClear();

    for (const y of [50, 110, 150, 200]) await finger.moveTo(getColumnPoint(1, y));

    expect(haptics.playTick).toHaveBeenCalledTimes(2);
  });

  it('are stronger on lift and on snap', async () => {
    const events = [buildEvent(), buildEvent(parseRange('14:00-16:00'))];
    const { haptics } = (await renderGrid({ events })).clients;

    const finger = await holdAt(getGridPoint(1, '9:30'));
    expect(haptics.playImpact).toHaveBeenCalledTimes(1);
    await finger.moveTo(getGridPoint(1, '13:25'));
    expect(haptics.playImpact).toHaveBeenCalledTimes(2);
  });
});

it('moves a lesson by period', async () => {
  await renderApp({ timetables: [buildPeriodTimetable({ events: [buildLesson(1, 1)] })] });

  await dragOnGrid(getColumnPoint(1, 40), getColumnPoint(2, 140));

  expect(getButton('Math, Tuesday, 8:55 to 9:40')).toBeOnTheScreen();
});

it('moves a block through its accessibility action', async () => {
  await renderGrid();

  performBlockAction(AT_START, 'moveLater');

  expect(getButton('Math, Monday, 9:15 to 10:15')).toBeOnTheScreen();
});

it('opens a block on a double tap with VoiceOver', async () => {
  await renderGrid();

  fireEvent(getButton(AT_START), 'accessibilityTap');

  expect(await screen.findByText('Edit event')).toBeOnTheScreen();
});

it('wraps the title of a lifted block as it does at rest', async () => {
  await renderGrid({ events: [buildEvent({ title: 'Linear Algebra' })] });

  await holdAt(getGridPoint(1, '9:30'));

  const title = within(getHidden('drag-block')).getByText('Linear Algebra', { includeHiddenElements: true });
  expect(title).toHaveProp('numberOfLines', 2);
});
