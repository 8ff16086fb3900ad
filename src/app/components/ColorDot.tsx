import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '../styles/theme';

export const ColorDot = ({ color, size }: { color: string; size: number }): ReactElement => (
  <View style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor: color }} />
);
