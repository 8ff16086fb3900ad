import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../styles/theme';

export const SheetHandle = (): ReactElement => {
  const { colors } = useTheme();

  return (
    <View testID="sheet-handle" style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.control }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  indicator: { width: 36, height: 4, borderRadius: radii.pill },
});
