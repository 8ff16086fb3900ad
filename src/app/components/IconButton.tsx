import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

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

const IconButtonView = memo(({ icon, label, onPress, size, color, isDisabled }: Props) => (
  <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
    <Icon name={icon} size={size} color={color} />
  </Touchable>
));

/** A new `onPress` alone does not render the button's views. */
export const IconButton = (props: Props): ReactElement => (
  <IconButtonView {...props} onPress={useLatestCallback(props.onPress)} />
);

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
