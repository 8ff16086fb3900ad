import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme';
import { Button } from './Button';
import { Typography } from './Typography';

type Props = {
  title: string;
  onCancel: () => void;
  cancelLabel?: string;
  confirm?: { label: string; onPress: () => void; isDisabled?: boolean };
};

/** The header of a sheet or a side pane. It includes its own side margins. */
export const SheetHeader = ({ title, onCancel, cancelLabel = 'Cancel', confirm }: Props): ReactElement => (
  <View style={styles.header}>
    <View style={styles.side}>
      <Button variant="secondaryText" label={cancelLabel} onPress={onCancel} />
    </View>
    <Typography role="heading" weight="semiBold" numberOfLines={2} style={styles.title}>
      {title}
    </Typography>
    <View style={[styles.side, styles.end]}>{confirm && <Button variant="text" {...confirm} />}</View>
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  // Equal minimum widths center the title. With large text the buttons grow and the title shrinks.
  side: { minWidth: '26%', alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
});
