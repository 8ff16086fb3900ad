import BottomSheet from '@gorhom/bottom-sheet';
import { memo, type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { ANIMATION_DURATION_MS, radii, sizes, spacing } from '../../styles/theme';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContent } from './SheetContent';
import { SheetHandle } from './SheetHandle';

const ANIMATION = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

type Props = PropsWithChildren<{ isOpen: boolean; header?: ReactNode; onRequestClose: () => void }>;

/** Memoized, because `ModalLayer` renders again whenever any modal opens or closes. */
export const SheetPanel = memo(({ isOpen, header, onRequestClose, children }: Props) => {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const [swipeCount, setSwipeCount] = useState(0);

  useBackButton(isOpen, onRequestClose);

  // A swipe moves the sheet off screen before the owner decides. If the owner keeps it open, it slides back.
  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
    else if (swipeCount > 0) sheetRef.current?.expand();
  }, [isOpen, swipeCount]);

  const handleClose = () => {
    if (!isOpen) return;

    setSwipeCount((count) => count + 1);
    onRequestClose();
  };

  return (
    <>
      <SheetBackdrop animatedIndex={animatedIndex} onPress={onRequestClose} />
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is a single accessibility element, which hides its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        topInset={top + spacing.lg}
        enablePanDownToClose
        // A drag in the content belongs to the controls there, such as picker wheels and color sliders.
        enableContentPanningGesture={false}
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        onClose={handleClose}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={[
          styles.sheet,
          { backgroundColor: colors.background, marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) },
        ]}
      >
        <SheetContent header={header}>{children}</SheetContent>
      </BottomSheet>
    </>
  );
});

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
});
