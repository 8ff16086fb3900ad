import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '../assets/icons';
import { useTheme } from '../contexts/ThemeContext';
import { useFontScale } from '../hooks/useFontScale';
import { sizes, spacing } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const ICON_SIZE = 20;
/** A `description` wraps down to this width, times the font scale, before `value` and `children` move below it. */
const MIN_DESCRIPTION_WIDTH = 72;

/** They describe the control that `onPress` makes of the row. */
type ControlProps = Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'>;

type Props = ControlProps &
  PropsWithChildren<{
    label: string;
    description?: string;
    icon?: IconName;
    /** A color dot or a check mark, in the position of `icon`. */
    marker?: ReactNode;
    value?: string;
    /** A switch, a check mark or an icon. It stays at the end of the row at every text size. */
    accessory?: ReactNode;
    hasChevron?: boolean;
    isDanger?: boolean;
    /** Shows a spinner and disables `onPress`. */
    isBusy?: boolean;
    isDisabled?: boolean;
    /** Makes the whole row one button. Omit it if `children` or `accessory` contains a control. */
    onPress?: () => void;
  }>;

/** `value` and `children` are placed at the end of the row, or below `label` if they do not fit beside it. */
export const ListRow = ({
  label,
  description,
  icon,
  marker,
  value,
  accessory,
  hasChevron,
  isDanger,
  isBusy,
  isDisabled,
  onPress,
  children,
  ...controlProps
}: Props): ReactElement => {
  const { colors } = useTheme();
  const minDescriptionWidth = MIN_DESCRIPTION_WIDTH * useFontScale();
  const iconColor = isDanger ? colors.danger : colors.secondaryText;
  const accessibilityLabel = [label, description, value].filter(Boolean).join(', ');
  const isTextGroup = !!(value || description) && !onPress && !children && !accessory;

  const row = (
    <View accessible={isTextGroup} aria-label={isTextGroup ? accessibilityLabel : undefined} style={styles.row}>
      {(icon || marker) && (
        <View style={styles.leading}>{icon ? <Icon name={icon} size={ICON_SIZE} color={iconColor} /> : marker}</View>
      )}
      <View style={styles.content}>
        <View style={[styles.labels, !!description && { flexBasis: minDescriptionWidth }]}>
          <Typography color={isDanger ? 'danger' : 'text'} style={styles.text}>
            {label}
          </Typography>
          {!!description && (
            <Typography variant="caption" color="secondaryText" style={styles.text}>
              {description}
            </Typography>
          )}
        </View>
        {!!value && (
          <Typography color="secondaryText" isTabular style={styles.value}>
            {value}
          </Typography>
        )}
        {!!children && <View style={styles.controls}>{children}</View>}
      </View>
      {accessory}
      {isBusy && <ActivityIndicator aria-hidden color={iconColor} />}
      {hasChevron && !isDisabled && <Icon name="chevronRight" size={ICON_SIZE} color={colors.secondaryText} />}
    </View>
  );

  if (!onPress) return row;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={(isBusy || (isDisabled && !!value)) && styles.fullContrast}
      {...controlProps}
    >
      {row}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minHeight: sizes.row,
    paddingVertical: spacing.xs,
  },
  // A value or a spinner is still information, so its row keeps its contrast while it is disabled.
  fullContrast: { opacity: 1 },
  leading: { alignItems: 'center', minWidth: ICON_SIZE, marginRight: spacing.xs + 2 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  text: { textAlign: 'left' },
  value: { flexShrink: 1, paddingVertical: spacing.xs },
  // Without `flexShrink`, `labels` is the only flexible child. Yoga gives such a child a basis of 0, so nothing wraps.
  controls: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
