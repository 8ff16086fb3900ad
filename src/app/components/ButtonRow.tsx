import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme';

/** Buttons side by side, or one above the other if their labels need the space. */
export const ButtonRow = ({ children }: PropsWithChildren): ReactElement => (
  <View style={styles.row}>
    {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
