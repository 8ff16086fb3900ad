import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toIsoDate } from '../../../entities/isoDate';
import type { DaysOff } from '../../../entities/schoolYear';
import type { Timetable } from '../../../entities/timetable';
import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListSection } from '../../components/ListSection';
import { LockedBanner } from '../../components/LockedBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useNow } from '../../hooks/useNow';
import { useSheetState } from '../../hooks/useSheetState';
import { spacing } from '../../styles/theme';
import { DaysOffRow } from './DaysOffRow';
import { DaysOffSheet } from './DaysOffSheet';
import { useDaysOffActions } from './useDaysOffActions';

export const DaysOffList = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const { daysOff, locked, name } = timetable;
  const today = toIsoDate(useNow());
  const { saveEntry, deleteEntry } = useDaysOffActions(timetable, today);
  const sheet = useSheetState<DaysOff>();

  const renderSection = (title: string, entries: DaysOff[]) =>
    entries.length > 0 && (
      <ListSection title={title}>
        {entries.map((entry, index) => (
          <DaysOffRow
            key={index}
            entry={entry}
            today={today}
            isLocked={locked}
            onEdit={() => sheet.open(entry)}
            onDelete={() => deleteEntry(entry)}
          />
        ))}
      </ListSection>
    );

  const addButton = daysOff.length > 0 && (
    <IconButton icon="add" label="Add days off" isDisabled={locked} onPress={sheet.open} />
  );

  return (
    <Screen appBar={<AppBar title="Days off" subtitle={name} left={<BackButton />} right={addButton} />}>
      <LockedBanner timetable={timetable} />
      <ScrollContent contentStyle={styles.content}>
        {daysOff.length === 0 && (
          <EmptyState
            icon="daysOff"
            title="No days off yet"
            message="Add holidays and breaks. Nothing runs on those days, and alerts stay silent."
          >
            <Button icon="add" label="Add days off" isDisabled={locked} onPress={sheet.open} />
          </EmptyState>
        )}
        {renderSection(
          'Coming up',
          daysOff.filter(({ lastDate }) => lastDate >= today),
        )}
        {renderSection(
          'Past',
          daysOff.filter(({ lastDate }) => lastDate < today),
        )}
      </ScrollContent>
      <DaysOffSheet
        key={sheet.key}
        isOpen={sheet.isOpen}
        entry={sheet.subject}
        today={today}
        onSubmit={(saved) => saveEntry(saved, sheet.subject) && sheet.close()}
        onClose={sheet.close}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.md },
});
