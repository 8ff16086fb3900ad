import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { IconName } from '../../assets/icons';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { GridText } from '../../components/WeekGrid/GridText';
import { useTheme } from '../../contexts/ThemeContext';
import { sizes, spacing } from '../../styles/theme';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isActive?: boolean;
  /** The state that screen readers announce, if `label` does not tell it. */
  valueText?: string;
};

const ToolbarButtonView = memo(({ icon, label, onPress, isDisabled, isActive, valueText }: Props) => {
  const color = isActive ? 'accent' : 'text';
  const { colors } = useTheme();

  return (
    <Touchable aria-valuetext={valueText} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color={colors[color]} />
      <GridText variant="micro" weight="medium" color={color}>
        {label}
      </GridText>
    </Touchable>
  );
});

/** Every edit renders the toolbar with new handlers. A new `onPress` alone does not render the button's views. */
export const ToolbarButton = (props: Props): ReactElement => (
  <ToolbarButtonView {...props} onPress={useLatestCallback(props.onPress)} />
);

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.row, gap: spacing.xs / 2 },
});
