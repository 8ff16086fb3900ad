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

/** `children` are placed at the end of the row, and wrap onto a second line when the text is large. */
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
    <View style={styles.row}>
      {icon && <Icon name={icon} size={20} color={isDanger ? colors.danger : colors.secondaryText} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Typography color={isDanger ? 'danger' : 'text'}>{label}</Typography>
          {!!description && (
            <Typography variant="caption" color="secondaryText">
              {description}
            </Typography>
          )}
        </View>
        {!!value && (
          <Typography color="secondaryText" isTabular>
            {value}
          </Typography>
        )}
        {children}
      </View>
      {hasChevron && <Icon name="chevronRight" size={20} color={colors.secondaryText} />}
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
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  labels: { flexGrow: 1, flexBasis: 0, minWidth: '25%', paddingVertical: spacing.xs },
});
