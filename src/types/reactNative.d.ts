/** Provided by React Native, but missing from its type declarations. */
declare function requestIdleCallback(callback: () => void): number;
