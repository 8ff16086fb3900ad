import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Typography } from '../../components/Typography';
import { spacing } from '../../styles/theme';
import type { EventSelection } from './useEventSelection';

export const SelectionBar = ({ selection }: { selection: EventSelection }): ReactElement => {
  const { offeredEvents, selectedIds, setAllSelected } = selection;
  const isAllSelected = selectedIds.size === offeredEvents.length;

  return (
    <View style={styles.bar}>
      <Typography aria-live="polite" variant="label" color="secondaryText" isTabular style={styles.count}>
        {selectedIds.size.toLocaleString('en-US')} of {offeredEvents.length.toLocaleString('en-US')} ticked
      </Typography>
      <Button
        variant="text"
        label={isAllSelected ? 'Untick all' : 'Tick all'}
        onPress={() => setAllSelected(!isAllSelected)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  count: { flex: 1 },
});
