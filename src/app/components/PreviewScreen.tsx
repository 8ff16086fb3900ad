import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { sizes, spacing } from '../styles/theme';
import { AppBar } from './AppBar';
import { BackButton } from './BackButton';
import { Screen } from './Screen';

const SIDE_PANE_WIDTH = 340;

type Props = PropsWithChildren<{ title: string; subtitle: string; preview: ReactNode }>;

/** A preview, with `children` as its controls: beneath it in a tall window, and beside it in a wide one. */
export const PreviewScreen = ({ title, subtitle, preview, children }: Props): ReactElement => {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;

  return (
    <Screen appBar={<AppBar title={title} subtitle={subtitle} left={<BackButton />} />}>
      <View style={[styles.panes, isWide && styles.row]}>
        <View style={[styles.preview, { backgroundColor: colors.groupedBackground }]}>{preview}</View>
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.controlsPane, isWide && styles.sidePane]}
          contentContainerStyle={styles.controls}
        >
          {children}
        </ScrollView>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1 },
  row: { flexDirection: 'row' },
  preview: { flex: 1, minHeight: '30%', padding: spacing.screenMargin },
  controlsPane: { flexGrow: 0 },
  sidePane: { width: SIDE_PANE_WIDTH, maxWidth: '55%' },
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.lg,
  },
});
