import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme';
import { ListRow } from './ListRow';
import { SegmentedControl } from './SegmentedControl';

type Props<Value> = ComponentProps<typeof SegmentedControl<Value>> & {
  /** Shown at the end of the label's row. */
  example?: string;
};

export const ChoiceRow = <Value,>({ example, ...controlProps }: Props<Value>): ReactElement => (
  <View style={styles.row}>
    <ListRow label={controlProps.label} value={example} />
    <SegmentedControl {...controlProps} />
  </View>
);

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.lg },
});
