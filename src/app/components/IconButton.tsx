import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../assets/icons';
import { sizes } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: string;
  isDisabled?: boolean;
};

export const IconButton = ({ icon, label, onPress, size, color, isDisabled }: Props): ReactElement => (
  <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
