import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Typography } from '../../components/Typography';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { spacing } from '../../styles/theme';
import type { EventSelection } from './useEventSelection';

export const SelectionBar = ({ selection }: { selection: EventSelection }): ReactElement => {
  const { offeredEvents, selectedIds, setAllSelected } = selection;
  const isAllSelected = selectedIds.size === offeredEvents.length;
  const countText = `${selectedIds.size.toLocaleString('en-US')} of ${offeredEvents.length.toLocaleString('en-US')} ticked`;
  useChangeAnnouncement(countText);

  return (
    <View style={styles.bar}>
      <Typography variant="label" color="secondaryText" isTabular style={styles.count}>
        {countText}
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
