import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '../assets/icons';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { sizes, spacing } from '../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  icon: IconName;
  text: string;
  tone?: 'neutral' | 'danger';
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

export const Banner = ({ icon, text, tone = 'neutral', action, onDismiss, style }: Props): ReactElement => {
  const { colors } = useTheme();
  const isDanger = tone === 'danger';
  useAnnouncement(text);

  return (
    <View style={[styles.banner, { backgroundColor: isDanger ? colors.dangerTint : colors.field }, style]}>
      <Icon name={icon} size={18} color={isDanger ? colors.danger : colors.text} />
      <Typography role={isDanger ? 'alert' : undefined} variant="label" weight="medium" style={styles.text}>
        {text}
      </Typography>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Typography variant="label" weight="semiBold" color={isDanger ? 'danger' : 'accentOnField'}>
            {action.label}
          </Typography>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" size={18} color={colors.secondaryText} onPress={onDismiss} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  text: { flex: 1, padding: spacing.sm },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
