import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '../assets/icons';
import { useTheme } from '../contexts/ThemeContext';
import { opacities } from '../styles/theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the control, which gives the switch a full-size touch target. */
export const SwitchRow = ({ label, description, icon, value, onChange, isDisabled }: Props): ReactElement => {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <ListRow
        label={label}
        description={description}
        icon={icon}
        accessory={
          <View aria-hidden pointerEvents="none" style={isDisabled && styles.disabledSwitch}>
            <Switch
              value={value}
              color={colors.switchThumb}
              thumbColor={colors.switchThumb}
              trackColor={{ true: colors.accent, false: colors.control }}
            />
          </View>
        }
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // `description` may explain why the row is disabled, so only the switch dims.
  row: { opacity: 1 },
  disabledSwitch: { opacity: opacities.disabled },
});
