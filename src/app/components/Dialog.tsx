import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';

import { useTheme } from '../contexts/ThemeContext';
import { radii, spacing } from '../styles/theme';
import { FocusedHeading } from './FocusedHeading';
import { ModalLayer } from './ModalLayer';

type Props = PropsWithChildren<{ isOpen: boolean; title: string; onDismiss: () => void }>;

export const Dialog = ({ isOpen, title, onDismiss, children }: Props): ReactElement => {
  const { colors } = useTheme();

  const renderDialog = (isVisible: boolean) => (
    <Modal
      visible={isVisible}
      onDismiss={onDismiss}
      overlayAccessibilityLabel="Close dialog"
      style={styles.frame}
      contentContainerStyle={[styles.dialog, { backgroundColor: colors.background }]}
    >
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <FocusedHeading variant="heading">{title}</FocusedHeading>
        {children}
      </ScrollView>
    </Modal>
  );

  return <ModalLayer isOpen={isOpen} label={title} onRequestClose={onDismiss} renderContent={renderDialog} />;
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', padding: spacing.screenMargin },
  dialog: { width: '100%', maxWidth: 360, maxHeight: '100%', borderRadius: radii.card },
  content: { gap: spacing.sm, padding: spacing.screenMargin },
});
