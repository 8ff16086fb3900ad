import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { sizes, spacing } from '../../styles/theme';
import { IsInsideSheetContext } from './IsInsideSheetContext';

export const SheetContent = ({ header, children }: PropsWithChildren<{ header?: ReactNode }>): ReactElement => {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const bodyRef = useRef<View>(null);

  // The keyboard shortens a tall sheet, which can leave the focused field below the visible part.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!bodyRef.current) return;

      TextInput.State.currentlyFocusedInput()?.measureLayout(bodyRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - sizes.row) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <IsInsideSheetContext value>
      <BottomSheetScrollView ref={scrollRef} stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
        <View style={{ backgroundColor: colors.background }}>{header}</View>
        <View ref={bodyRef} collapsable={false} style={[styles.body, { paddingBottom: bottom + spacing.lg }]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </IsInsideSheetContext>
  );
};

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.screenMargin },
});
