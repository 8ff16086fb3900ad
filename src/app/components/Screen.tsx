import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../contexts/ThemeContext';
import { SaveFailureBanner } from './SaveFailureBanner';

type Props = PropsWithChildren<{
  appBar?: ReactNode;
  /** Uses the grouped background below the app bar. */
  isGrouped?: boolean;
}>;

/** Keeps `children` clear of the system bars and the keyboard. Wrap them in `ScrollContent` if they can overflow. */
export const Screen = ({ appBar, isGrouped, children }: Props): ReactElement => {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sideInsets = { paddingLeft: left, paddingRight: right };
  const backgroundColor = isGrouped ? colors.groupedBackground : colors.background;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <View style={[sideInsets, { paddingTop: top, backgroundColor: colors.background }]}>
        {appBar}
        <SaveFailureBanner />
      </View>
      <View style={[styles.fill, sideInsets, { paddingBottom: bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
