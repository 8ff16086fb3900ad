import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { DAY_HEADER_HEIGHT } from '../src/app/components/WeekGrid/DayHeader';
import type { Point } from '../src/entities/worklets/gridGeometry';
import { parseTime } from './builders';

/** One point a minute for the default hours, 8:00–18:00. */
const GRID_HEIGHT = 600;

/** Jest computes no layout, so this reports the grid's size. It does nothing while no grid is shown. */
export const layoutGrid = (height = GRID_HEIGHT, width = 390) => {
  const viewport = screen.queryByTestId('grid-viewport');
  const layout = { x: 0, y: 0, width, height: height + DAY_HEADER_HEIGHT };
  if (viewport) fireEvent(viewport, 'layout', { nativeEvent: { layout } });
};

/** The point at `y` in the middle of a day's column. */
export const getColumnPoint = (day: number, y: number): Point => {
  const { left, width } = StyleSheet.flatten(screen.getByTestId(`day-column-${day}`).props.style);
  return { x: left + width / 2, y };
};

/** The point of `time` in a clock grid with the default hours. */
export const getGridPoint = (day: number, time: string) => getColumnPoint(day, parseTime(time) - parseTime('8:00'));

/** Callbacks scheduled from worklets run in a later task. */
const runGestureStep = (step: () => void) =>
  act(async () => {
    step();
    await new Promise((resolve) => setTimeout(resolve));
  });

/** Puts a finger down at `origin` and holds it until a drag starts. */
export const holdAt = async (origin: Point) => {
  const controller = createGestureController('hold-drag');
  await runGestureStep(() => {
    controller.begin(origin);
    controller.activate(origin);
  });

  return {
    moveTo: (point: Point) => runGestureStep(() => controller.update(point)),
    release: () => runGestureStep(() => controller.end()),
    cancel: () => runGestureStep(() => controller.cancel()),
  };
};

export const dragOnGrid = async (from: Point, to: Point) => {
  const finger = await holdAt(from);
  await finger.moveTo(to);
  await finger.release();
};

export const tapOnGrid = (point: Point) =>
  runGestureStep(() => {
    const controller = createGestureController('tap');
    controller.begin(point);
    controller.activate(point);
    controller.end(point);
  });

/** Performs an accessibility action of the block whose label matches `name`. "activate" opens it. */
export const performBlockAction = (name: string | RegExp, actionName: string) => {
  const block = screen.getByRole('button', { name });
  fireEvent(block, 'accessibilityAction', { currentTarget: block.parent?.instance, nativeEvent: { actionName } });
};
