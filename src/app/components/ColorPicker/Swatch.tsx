import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTextColor } from '../../../entities/color';
import type { IconName } from '../../assets/icons';
import { radii, sizes } from '../../styles/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export const SWATCH_COLUMN_COUNT = 7;
const DIAMETER = 36;

type Props = ComponentProps<typeof Touchable> & { color: string; icon?: IconName };

export const Swatch = ({ color, icon, ...touchableProps }: Props): ReactElement => (
  <Touchable style={styles.target} {...touchableProps}>
    <View style={[styles.circle, { backgroundColor: color }]}>
      {icon && <Icon name={icon} size={20} color={getTextColor(color)} />}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  // Rounding down keeps the last column from wrapping.
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: `${Math.floor(1000 / SWATCH_COLUMN_COUNT) / 10}%`,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.pill,
  },
});
