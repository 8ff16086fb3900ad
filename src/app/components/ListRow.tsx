import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../assets/icons';
import { useTheme } from '../contexts/ThemeContext';
import { sizes, spacing } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = PropsWithChildren<{
  label: string;
  description?: string;
  icon?: IconName;
  value?: string;
  hasChevron?: boolean;
  isDanger?: boolean;
  isDisabled?: boolean;
  /** Makes the whole row one button. Omit it if `children` contains a control. */
  onPress?: () => void;
}>;

/** `children` are placed at the end of the row. Without a `description`, they move to a second line if space is short. */
export const ListRow = ({
  label,
  description,
  icon,
  value,
  hasChevron,
  isDanger,
  isDisabled,
  onPress,
  children,
}: Props): ReactElement => {
  const { colors } = useTheme();

  const row = (
    <View style={[styles.row, !description && styles.wrapping]}>
      <View style={styles.leading}>
        {icon && <Icon name={icon} size={20} color={isDanger ? colors.danger : colors.secondaryText} />}
        <View style={styles.shrinking}>
          <Typography color={isDanger ? 'danger' : 'text'}>{label}</Typography>
          {!!description && (
            <Typography variant="caption" color="secondaryText">
              {description}
            </Typography>
          )}
        </View>
      </View>
      <View style={styles.trailing}>
        {!!value && (
          <Typography color="secondaryText" isTabular style={styles.shrinking}>
            {value}
          </Typography>
        )}
        {children}
        {hasChevron && <Icon name="chevronRight" size={20} color={colors.secondaryText} />}
      </View>
    </View>
  );

  if (!onPress) return row;

  return (
    <Touchable
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {row}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    minHeight: sizes.row,
    paddingVertical: spacing.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  leading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2, maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
});
