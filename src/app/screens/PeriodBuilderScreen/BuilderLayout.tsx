import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { contentColumnStyle, ScrollContent } from '../../components/ScrollContent';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../styles/theme';

const MIN_COLUMN_WIDTH = 350;

type Props = { fields: ReactNode; list: ReactNode };

/**
 * Puts `list` beside `fields` where both fit, so that it stays in view during an edit, and otherwise below them.
 * A rotation can remount both, so they must not hold a sheet or unsaved values.
 */
export const BuilderLayout = ({ fields, list }: Props): ReactElement => {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const listBackground = { backgroundColor: colors.groupedBackground };

  if (width >= 2 * MIN_COLUMN_WIDTH * fontScale) {
    return (
      <View style={styles.columns}>
        <View style={styles.column}>
          <ScrollContent>{fields}</ScrollContent>
        </View>
        <View style={[styles.column, listBackground]}>
          <ScrollContent contentStyle={styles.list}>{list}</ScrollContent>
        </View>
      </View>
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stack}>
      <View style={[contentColumnStyle, styles.stackedFields]}>{fields}</View>
      <View style={[styles.stack, listBackground]}>
        <View style={[contentColumnStyle, styles.list]}>{list}</View>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  list: { paddingTop: spacing.lg },
  stack: { flexGrow: 1 },
  stackedFields: { flexGrow: 0, paddingBottom: spacing.xs },
});
