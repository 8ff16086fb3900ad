import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { useTheme } from '../contexts/ThemeContext';
import { radii, spacing } from '../styles/theme';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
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
}: Props): ReactElement => {
  const { colors } = useTheme();

  const renderDialog = (isVisible: boolean) => (
    <Modal
      visible={isVisible}
      onDismiss={onCancel}
      overlayAccessibilityLabel="Close dialog"
      style={styles.frame}
      contentContainerStyle={[styles.dialog, { backgroundColor: colors.background }]}
    >
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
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
      </ScrollView>
    </Modal>
  );

  return <ModalLayer isOpen={isOpen} label={title} onRequestClose={onCancel} renderContent={renderDialog} />;
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', padding: spacing.screenMargin },
  dialog: { width: '100%', maxWidth: 360, maxHeight: '100%', borderRadius: radii.card },
  content: { gap: spacing.sm, padding: spacing.screenMargin },
  actions: { gap: spacing.sm, marginTop: spacing.md },
  inline: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
