import { useLayoutEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

/** The latest `value` on the UI thread. A worklet that captured `value` itself would be rebuilt on every change. */
export const useUiValue = <Value>(value: Value): SharedValue<Value> => {
  const sharedValue = useSharedValue(value);
  useLayoutEffect(() => sharedValue.set(value), [sharedValue, value]);

  return sharedValue;
};
