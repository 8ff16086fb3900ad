import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '../assets/icons';
import { MaxFontScaleContext } from '../contexts/MaxFontScaleContext';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** `text` wraps down to this width before `action` moves below it. */
const MIN_TEXT_WIDTH = 120;

type Action = { label: string; onPress: () => void };

type Props = {
  icon: IconName;
  text: string;
  tone?: 'neutral' | 'danger';
  action?: Action;
  /** Placed before `action`. */
  secondaryAction?: Action;
  onDismiss?: () => void;
  /** For a banner inside a column of content, as opposed to one that spans the screen. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Banner = ({
  icon,
  text,
  tone = 'neutral',
  action,
  secondaryAction,
  onDismiss,
  isInset,
  style,
}: Props): ReactElement => {
  const { colors } = useTheme();
  const isDanger = tone === 'danger';
  useAnnouncement(text);

  const renderAction = ({ label, onPress }: Action) => (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <Typography variant="label" weight="semiBold" color={isDanger ? 'danger' : 'accentOnField'}>
        {label}
      </Typography>
    </Touchable>
  );

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: isDanger ? colors.dangerTint : colors.field },
        isInset && styles.inset,
        style,
      ]}
    >
      <Icon name={icon} size={18} color={isDanger ? colors.danger : colors.text} />
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <View style={styles.content}>
          <Typography role={isDanger ? 'alert' : undefined} variant="label" weight="medium" style={styles.text}>
            {text}
          </Typography>
          {action && (
            <View style={[styles.actions, !onDismiss && styles.trailingActions]}>
              {secondaryAction && renderAction(secondaryAction)}
              {renderAction(action)}
            </View>
          )}
        </View>
      </MaxFontScaleContext>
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
    // Separates stacked banners.
    marginBottom: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  inset: { borderRadius: radii.field },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, padding: spacing.sm },
  actions: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  action: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
  },
  trailingActions: { paddingRight: spacing.md },
});
