import { useDrawerStatus } from '@react-navigation/drawer';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Mark from '../assets/mark.svg';
import { FocusedHeading } from '../components/FocusedHeading';
import { useSnackbar } from '../contexts/SnackbarContext';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../styles/theme';
import { DrawerLinks } from './DrawerLinks';
import { DrawerTimetableList } from './DrawerTimetableList';

/** In a shorter window, the links scroll with the timetables, which would otherwise have space for one row. */
const MIN_PINNED_LINKS_HEIGHT = 500;

export const DrawerContent = ({ onClose }: { onClose: () => void }): ReactElement | null => {
  const { top, bottom, left } = useSafeAreaInsets();
  const { hideSnackbar } = useSnackbar();
  const isOpen = useDrawerStatus() === 'open';
  const [hasOpened, setHasOpened] = useState(isOpen);
  const hasPinnedLinks = useWindowDimensions().height >= MIN_PINNED_LINKS_HEIGHT;
  const links = <DrawerLinks onClose={onClose} />;

  // A snackbar would cover the links.
  useEffect(() => {
    if (isOpen) hideSnackbar();
  }, [isOpen, hideSnackbar]);

  // The navigator mounts the closed drawer with the grid, whose first paint the rows would delay.
  if (isOpen && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      collapsable={false}
      style={[styles.drawer, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <View style={styles.header}>
        <Mark width={28} height={28} aria-hidden />
        <FocusedHeading isActive={isOpen} variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Sketchweek
        </FocusedHeading>
      </View>
      <DrawerTimetableList onOpened={onClose} footer={hasPinnedLinks ? null : links} />
      {hasPinnedLinks && links}
    </View>
  );
};

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.appBar,
    paddingHorizontal: spacing.screenMargin,
  },
});
