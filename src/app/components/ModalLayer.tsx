import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { FocusScope } from '../contexts/FocusScopeContext';
import { useIsTopModal } from '../contexts/ModalStackContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { ANIMATION_DURATION_MS } from '../styles/theme';

type Props = {
  isOpen: boolean;
  label: string;
  onRequestClose: () => void;
  renderContent: (isOpen: boolean) => ReactElement;
};

/**
 * Draws a modal above everything that was opened before it. After `isOpen` becomes false, the last open content stays
 * mounted and inert for its exit animation. Each opening mounts new content.
 */
export const ModalLayer = ({ isOpen, label, onRequestClose, renderContent }: Props): ReactElement | null => {
  const isTopModal = useIsTopModal(isOpen);
  const { hideSnackbar } = useSnackbar();
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [openCount, setOpenCount] = useState(0);
  const renderLastOpenContent = useRef(renderContent);

  if (isOpen) renderLastOpenContent.current = renderContent;
  if (isOpen && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  }
  if (!isOpen && phase === 'open') setPhase('closing');

  useEffect(() => {
    if (phase !== 'closing') return;

    const timeoutId = setTimeout(() => setPhase('closed'), ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [phase]);

  // The keyboard belongs to a field that the modal covers, or to one that closes with the modal.
  useLayoutEffect(() => {
    if (phase !== 'closed') Keyboard.dismiss();
  }, [phase]);

  // An earlier snackbar would cover the modal's controls.
  useEffect(() => {
    if (isOpen) hideSnackbar();
  }, [isOpen, hideSnackbar]);

  if (phase === 'closed') return null;

  return (
    <Portal key={openCount}>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={!isTopModal}
        onAccessibilityEscape={onRequestClose}
        pointerEvents={isOpen ? 'auto' : 'none'}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <FocusScope isCovered={!isTopModal}>{renderLastOpenContent.current(isOpen)}</FocusScope>
      </View>
    </Portal>
  );
};
