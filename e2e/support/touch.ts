import { setTimeout as sleep } from 'node:timers/promises';

import type { CDPSession, Locator } from '@playwright/test';

export type Point = { x: number; y: number };

/** Longer than the hold that starts a drawing or lifts a block. */
const HOLD_DURATION_MS = 600;
/** A finger that lifts while moving starts a fling, and Chromium discards the next tap to stop it. */
const REST_DURATION_MS = 120;
const MOVE_STEP_COUNT = 12;

export const getCenter = async (locator: Locator): Promise<Point> => {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`Expected ${locator} to be visible.`);

  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
};

/** Sends touches through Chromium's input pipeline, so scrolling and gesture recognition apply as for a finger. */
export const createTouchDriver = (session: CDPSession) => {
  let position: Point = { x: 0, y: 0 };

  const dispatchTouch = async (type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', points: Point[]) => {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  };

  const down = (point: Point) => dispatchTouch('touchStart', [(position = point)]);
  const hold = () => sleep(HOLD_DURATION_MS);
  const up = () => dispatchTouch('touchEnd', []);

  const moveInSteps = async (target: Point, stepCount = MOVE_STEP_COUNT) => {
    const start = position;
    for (let step = 1; step <= stepCount; step++) {
      const progress = step / stepCount;
      position = { x: start.x + (target.x - start.x) * progress, y: start.y + (target.y - start.y) * progress };
      await dispatchTouch('touchMove', [position]);
    }
  };

  const moveTo = async (target: Point, stepCount?: number) => {
    await moveInSteps(target, stepCount);
    await sleep(REST_DURATION_MS);
  };

  return {
    down,
    hold,
    moveTo,
    /** Lifts every finger. */
    up,
    /** Interrupts the touch, as an incoming call does. */
    cancel: () => dispatchTouch('touchCancel', []),
    addSecondFinger: (point: Point) => dispatchTouch('touchStart', [position, point]),

    drag: async (from: Point, to: Point) => {
      await down(from);
      await moveTo(to);
      await up();
    },

    /** Lifts the finger while it moves, so a scroll view continues with momentum. */
    swipe: async (from: Point, to: Point) => {
      await down(from);
      await moveInSteps(to);
      await up();
    },

    holdAndDrag: async (from: Point, to: Point) => {
      await down(from);
      await hold();
      await moveTo(to);
      await up();
    },
  };
};

export type TouchDriver = ReturnType<typeof createTouchDriver>;
