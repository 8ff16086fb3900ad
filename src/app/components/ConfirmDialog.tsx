import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Typography } from './Typography';

type Props = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A second way to confirm. It stacks the buttons, with the cancel button last. */
  alternative?: { label: string; onPress: () => void };
  onConfirm: () => void;
  onCancel: () => void;
};

export const ConfirmDialog = ({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  alternative,
  onConfirm,
  onCancel,
}: Props): ReactElement => (
  <Dialog isOpen={isOpen} title={title} onDismiss={onCancel}>
    <Typography color="secondaryText">{message}</Typography>
    <View style={[styles.actions, !alternative && styles.inline]}>
      {!alternative && <Button variant="tonal" label={cancelLabel} onPress={onCancel} style={styles.action} />}
      <Button
        variant={isDestructive ? 'danger' : 'filled'}
        label={confirmLabel}
        onPress={onConfirm}
        style={styles.action}
      />
      {alternative && (
        <>
          <Button variant={isDestructive ? 'danger' : 'tonal'} {...alternative} />
          <Button variant="secondaryText" label={cancelLabel} onPress={onCancel} />
        </>
      )}
    </View>
  </Dialog>
);

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.md },
  inline: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
