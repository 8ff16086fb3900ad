import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScrollContent } from '../../components/ScrollContent';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../styles/theme';

const MIN_COLUMN_WIDTH = 350;

type Props = { fields: ReactNode; list: ReactNode };

/** Puts `list` beside `fields` where both fit, so that it stays in view during an edit, and otherwise below them. */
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
          <ScrollContent contentStyle={styles.listColumn}>{list}</ScrollContent>
        </View>
      </View>
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stack}>
      <View style={styles.stackedFields}>{fields}</View>
      <View style={[styles.stackedList, listBackground]}>{list}</View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  listColumn: { paddingTop: spacing.lg },
  stack: { flexGrow: 1 },
  stackedFields: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.xs },
  stackedList: { flexGrow: 1, padding: spacing.screenMargin, paddingTop: spacing.lg },
});
