import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../assets/icons';
import { useTheme } from '../contexts/ThemeContext';
import { useFontScale } from '../hooks/useFontScale';
import { MAX_TITLE_FONT_SCALE, radii, spacing } from '../styles/theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

const MAX_TEXT_WIDTH = 320;

type Props = PropsWithChildren<{ icon: IconName; title: string; message: string; tone?: 'neutral' | 'danger' }>;

/** An empty or failed state, centered in the available space. `children` are the buttons for the next step. */
export const EmptyState = ({ icon, title, message, tone = 'neutral', children }: Props): ReactElement => {
  const { colors } = useTheme();
  const isDanger = tone === 'danger';
  const textStyle = [styles.text, { maxWidth: MAX_TEXT_WIDTH * useFontScale() }];

  return (
    <View style={styles.container}>
      <View style={[styles.tile, { backgroundColor: isDanger ? colors.dangerTint : colors.accentTint }]}>
        <Icon name={icon} size={36} color={isDanger ? colors.danger : colors.accent} />
      </View>
      <Typography role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} style={textStyle}>
        {title}
      </Typography>
      <Typography color="secondaryText" style={textStyle}>
        {message}
      </Typography>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  tile: { padding: spacing.screenMargin, marginBottom: spacing.md, borderRadius: radii.card },
  text: { textAlign: 'center' },
  actions: { minWidth: 200, gap: spacing.sm, marginTop: spacing.lg },
});
