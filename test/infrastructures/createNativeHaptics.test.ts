import { trigger } from 'react-native-haptic-feedback';

import { createNativeHaptics } from '../../src/infrastructures/createNativeHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('playTick triggers the clock tick feedback', () => {
  createNativeHaptics().playTick();

  expect(trigger).toHaveBeenLastCalledWith('clockTick');
});

test('playImpact triggers the medium impact feedback', () => {
  createNativeHaptics().playImpact();

  expect(trigger).toHaveBeenLastCalledWith('impactMedium');
});
