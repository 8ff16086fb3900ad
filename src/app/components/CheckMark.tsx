import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTextColor } from '../../entities/color';
import { useTheme } from '../contexts/ThemeContext';
import { radii } from '../styles/theme';
import { Icon } from './Icon';

type Props = { isChecked: boolean; color?: string };

/** The picture of a checkbox. The enclosing row has the role and the state. */
export const CheckMark = ({ isChecked, color }: Props): ReactElement => {
  const { colors } = useTheme();
  const fillColor = color ?? colors.accent;

  return (
    <View
      style={[
        styles.mark,
        isChecked ? { backgroundColor: fillColor, borderColor: fillColor } : { borderColor: colors.secondaryText },
      ]}
    >
      {isChecked && <Icon name="check" size={16} color={getTextColor(fillColor)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
