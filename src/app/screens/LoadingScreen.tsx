import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Mark from '../assets/mark.svg';
import { useTheme } from '../contexts/ThemeContext';

const MARK_SIZE = 96;

/** Repeats the launch screen, so that a load of a few frames shows no change. */
export const LoadingScreen = (): ReactElement => {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading your timetables"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <Mark width={MARK_SIZE} height={MARK_SIZE} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
