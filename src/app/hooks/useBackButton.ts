import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button while `isEnabled`. The handler that was enabled last takes precedence. */
export const useBackButton = (isEnabled: boolean, onPress: () => void): void => {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled) return;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
};
