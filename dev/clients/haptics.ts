import type { Haptics } from '../../src/clients/haptics';

/** Does nothing: Chromium logs an error for `navigator.vibrate` until the page has received a tap. */
export const createBrowserHaptics = (): Haptics => ({ playTick: () => {}, playImpact: () => {} });
