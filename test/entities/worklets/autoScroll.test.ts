import { getAutoScrollVelocity } from '../../../src/entities/worklets/autoScroll';

const VIEWPORT_HEIGHT = 500;

it('does not scroll in the middle of the viewport', () => {
  expect(getAutoScrollVelocity(250, 100, VIEWPORT_HEIGHT)).toBe(0);
});

it('scrolls up near the top edge', () => {
  expect(getAutoScrollVelocity(10, 250, VIEWPORT_HEIGHT)).toBeLessThan(0);
});

it('scrolls down faster the nearer the finger is to the bottom edge', () => {
  const [farther, nearer] = [470, 495].map((y) => getAutoScrollVelocity(y, 250, VIEWPORT_HEIGHT));

  expect(farther).toBeGreaterThan(0);
  expect(nearer).toBeGreaterThan(farther);
});

it('does not scroll under a hold that began near the edge', () => {
  expect(getAutoScrollVelocity(490, 490, VIEWPORT_HEIGHT)).toBe(0);
});
