import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../contexts/ThemeContext';
import { CommandRefusalBanner } from './CommandRefusalBanner';
import { SaveFailureBanner } from './SaveFailureBanner';

type Props = PropsWithChildren<{
  appBar?: ReactNode;
  /** Uses the grouped background below the app bar. */
  isGrouped?: boolean;
}>;

/**
 * Keeps `children` clear of the system bars. Wrap them in `ScrollContent` if they can overflow. The keyboard does not
 * resize it, so it stays still behind a sheet; a screen with text fields of its own is a `FormScreen`.
 */
export const Screen = ({ appBar, isGrouped, children }: Props): ReactElement => {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sideInsets = { paddingLeft: left, paddingRight: right };
  const backgroundColor = isGrouped ? colors.groupedBackground : colors.background;

  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <View style={[sideInsets, { paddingTop: top, backgroundColor: colors.background }]}>
        {appBar}
        <SaveFailureBanner />
        <CommandRefusalBanner />
      </View>
      <View style={[styles.fill, sideInsets, { paddingBottom: bottom }]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
