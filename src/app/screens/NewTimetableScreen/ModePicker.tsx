import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../contexts/ThemeContext';
import { useFontScale } from '../../hooks/useFontScale';
import { radii, spacing } from '../../styles/theme';

/** At the default text size. Options that do not fit side by side are stacked. */
const MIN_OPTION_WIDTH = 120;

const OPTIONS = [
  { mode: 'clock', icon: 'clock', label: 'Clock', description: 'Events at any time you choose' },
  { mode: 'period', icon: 'numberedList', label: 'Periods', description: 'Numbered classes with breaks' },
] as const;

export type TimetableMode = (typeof OPTIONS)[number]['mode'];

type Props = { value: TimetableMode; onChange: (mode: TimetableMode) => void };

export const ModePicker = ({ value, onChange }: Props): ReactElement => {
  const { colors } = useTheme();
  const flexBasis = MIN_OPTION_WIDTH * useFontScale();
  const selectedStyle = { backgroundColor: colors.accentTint, borderColor: colors.accent };
  const unselectedStyle = { backgroundColor: colors.field, borderColor: colors.field };

  return (
    <View role="radiogroup" aria-label="Kind of timetable" style={styles.options}>
      {OPTIONS.map(({ mode, icon, label, description }) => (
        <Touchable
          key={mode}
          role="radio"
          aria-label={label}
          accessibilityHint={description}
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          style={[styles.option, { flexBasis }, mode === value ? selectedStyle : unselectedStyle]}
        >
          <View style={styles.icons}>
            <Icon name={icon} color={mode === value ? colors.accent : colors.secondaryText} />
            {mode === value && <Icon name="check" size={20} color={colors.accent} />}
          </View>
          <Typography weight="semiBold">{label}</Typography>
          <Typography variant="caption" color="secondaryText">
            {description}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, gap: 2, padding: spacing.md, borderWidth: 1.5, borderRadius: radii.button },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
});
