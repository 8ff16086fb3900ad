import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { radii, spacing } from '../styles/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Typography } from './Typography';

type Props = {
  title: string;
  /** From 0 to 1. `null` closes the dialog. */
  fraction: number | null;
  onCancel: () => void;
};

export const ProgressDialog = ({ title, fraction, onCancel }: Props): ReactElement => {
  const { colors } = useTheme();
  const percent = Math.round((fraction ?? 0) * 100);

  return (
    <Dialog isOpen={fraction !== null} title={title} onDismiss={onCancel}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={[styles.track, { backgroundColor: colors.divider }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
        <Typography variant="label" color="secondaryText" isTabular>
          {percent}%
        </Typography>
      </View>
      <Button variant="tonal" label="Cancel" onPress={onCancel} />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingVertical: spacing.sm },
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  bar: { height: 6 },
});
