import { format } from 'node:util';

import fc from 'fast-check';
import { Platform, ReactNativeVersion } from 'react-native';

// A fixed seed makes a failing property reproducible. Set FAST_CHECK_SEED to explore other inputs.
fc.configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 1440), numRuns: 200 });

// The official Jest mocks of these libraries.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The preset reports version 1000.0.0, for which the drawer library falls back to the deprecated InteractionManager.
Object.assign(Platform.constants.reactNativeVersion, {
  major: ReactNativeVersion.major,
  minor: ReactNativeVersion.minor,
});

// A console error fails the test. A test that expects one replaces the implementation of `console.error`.
let consoleErrors: string[] = [];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => consoleErrors.push(format(...values)));
});

afterEach(() => {
  if (consoleErrors.length > 0) throw new Error(`console.error was called:\n${consoleErrors.join('\n\n')}`);
});
