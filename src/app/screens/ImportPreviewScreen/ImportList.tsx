import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ImportOmission } from '../../../entities/importedSchedule';
import type { OfferedEvent } from '../../../entities/importedTimetable';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { contentColumnStyle } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../styles/theme';
import { OfferedEventRow } from './OfferedEventRow';
import { SelectionBar } from './SelectionBar';
import type { EventSelection } from './useEventSelection';

type Tab = 'events' | 'omissions';
type Item = OfferedEvent | ImportOmission;
type Props = { selection: EventSelection; omissions: ImportOmission[]; header: ReactNode };

/** The events to tick and, on a second tab, the parts of the file that were left out. */
export const ImportList = ({ selection, omissions, header }: Props): ReactElement => {
  const { offeredEvents, selectedIds, toggleEvent } = selection;
  const [chosenTab, setChosenTab] = useState<Tab | null>(null);
  const defaultTab = offeredEvents.length > 0 ? 'events' : 'omissions';
  const tab = omissions.length > 0 ? (chosenTab ?? defaultTab) : 'events';
  const tabOptions = [
    { value: 'events', label: `Events (${offeredEvents.length.toLocaleString('en-US')})` },
    { value: 'omissions', label: `Left out (${omissions.length.toLocaleString('en-US')})` },
  ] as const;

  const renderItem = ({ item }: { item: Item }) =>
    'event' in item ? (
      <OfferedEventRow offeredEvent={item} isSelected={selectedIds.has(item.event.id)} onToggle={toggleEvent} />
    ) : (
      <ListRow icon="hidden" label={item.source} description={item.reason} />
    );

  return (
    <FlatList<Item>
      data={tab === 'events' ? offeredEvents : omissions}
      renderItem={renderItem}
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      // On Android, clipping detaches the header's text field, which then loses the keyboard.
      removeClippedSubviews={false}
      contentContainerStyle={contentColumnStyle}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.controls}>
            {omissions.length > 0 && (
              <SegmentedControl label="List" options={tabOptions} value={tab} onChange={setChosenTab} />
            )}
            {tab === 'events' && offeredEvents.length > 0 && <SelectionBar selection={selection} />}
          </View>
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
