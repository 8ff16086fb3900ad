import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../clients/haptics';

export const createNativeHaptics = (): Haptics => ({
  playTick: () => trigger('clockTick'),
  playImpact: () => trigger('impactMedium'),
});
