import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../contexts/MaxFontScaleContext';
import { MAX_BAR_FONT_SCALE, spacing } from '../styles/theme';
import { Button } from './Button';
import { FocusedHeading } from './FocusedHeading';

type Props = {
  title: string;
  onCancel: () => void;
  cancelLabel?: string;
  confirm?: { label: string; onPress: () => void; isDisabled?: boolean };
};

/** The header of a sheet or a side pane. It includes its own side margins. */
export const SheetHeader = ({ title, onCancel, cancelLabel = 'Cancel', confirm }: Props): ReactElement => (
  <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
    <View style={styles.header}>
      <View style={styles.side}>
        <Button variant="secondaryText" label={cancelLabel} onPress={onCancel} />
      </View>
      <FocusedHeading weight="semiBold" numberOfLines={2} style={styles.title}>
        {title}
      </FocusedHeading>
      <View style={[styles.side, styles.end]}>{confirm && <Button variant="text" {...confirm} />}</View>
    </View>
  </MaxFontScaleContext>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  // Equal minimum widths center the title. With large text the buttons grow and the title shrinks.
  side: { minWidth: '26%', alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
});
