import { colord } from 'colord';
import type { ViewStyle } from 'react-native';

import { radii } from '../../../styles/theme';

/** The look of an event that is not saved yet. */
export const getGhostStyle = (accentColor: string): ViewStyle => ({
  position: 'absolute',
  borderWidth: 2,
  borderRadius: radii.block,
  borderColor: accentColor,
  backgroundColor: colord(accentColor).alpha(0.14).toRgbString(),
});
