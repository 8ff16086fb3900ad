import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '../assets/icons';
import { useTheme } from '../contexts/ThemeContext';
import { type ColorToken, radii, sizes, spacing } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  filled: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'field', foreground: 'text' },
  /** The tonal button of a grouped screen, where `tonal` has the color of the page. */
  card: { background: 'card', foreground: 'text' },
  danger: { background: 'field', foreground: 'danger' },
  text: { background: null, foreground: 'accent' },
  /** A text button that dismisses, such as Cancel. */
  secondaryText: { background: null, foreground: 'secondaryText' },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy,
  isDisabled,
  style,
}: Props): ReactElement => {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.solid, { backgroundColor: colors[background] }],
        isBusy && styles.busy,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={colors[foreground]} />}
      <Typography color={foreground} weight={variant === 'secondaryText' ? 'regular' : 'semiBold'} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  solid: { minHeight: 50, paddingHorizontal: spacing.screenMargin, borderRadius: radii.button },
  // A busy button reports progress, so it keeps its contrast while it is disabled.
  busy: { opacity: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
