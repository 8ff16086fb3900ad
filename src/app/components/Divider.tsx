import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

export const Divider = (): ReactElement => {
  const { colors } = useTheme();

  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
};

const styles = StyleSheet.create({
  divider: { height: 1 },
});
