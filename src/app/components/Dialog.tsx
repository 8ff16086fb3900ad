import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';

import { useTheme } from '../contexts/ThemeContext';
import { useFontScale } from '../hooks/useFontScale';
import { radii, sizes, spacing } from '../styles/theme';
import { FocusedHeading } from './FocusedHeading';
import { ModalLayer } from './ModalLayer';

const BASE_WIDTH = 360;

type Props = PropsWithChildren<{ isOpen: boolean; title: string; onDismiss: () => void }>;

export const Dialog = ({ isOpen, title, onDismiss, children }: Props): ReactElement => {
  const { colors } = useTheme();
  const maxWidth = Math.min(BASE_WIDTH * useFontScale(), sizes.maxContentWidth);

  const renderDialog = (isVisible: boolean) => (
    <Modal
      visible={isVisible}
      onDismiss={onDismiss}
      overlayAccessibilityLabel="Close dialog"
      style={styles.frame}
      contentContainerStyle={[
        styles.dialog,
        { maxWidth, backgroundColor: colors.background, borderColor: colors.divider },
      ]}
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
  // In the dark theme, only the border sets the dialog apart from a dimmed sheet.
  dialog: { width: '100%', maxHeight: '100%', borderWidth: 1, borderRadius: radii.card },
  content: { gap: spacing.sm, padding: spacing.screenMargin },
});
