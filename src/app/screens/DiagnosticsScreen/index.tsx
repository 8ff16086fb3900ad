import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { EmptyState } from '../../components/EmptyState';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { contentColumnStyle } from '../../components/ScrollContent';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../contexts/ServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../styles/theme';
import { EntryActions } from './EntryActions';
import { EntryCard } from './EntryCard';

const NO_ERRORS_STATE = {
  icon: 'check',
  title: 'No errors recorded',
  message: 'If something goes wrong, it will be listed here for you to share.',
} as const;

const OPTED_OUT_STATE = {
  icon: 'hidden',
  title: 'Diagnostics are off',
  message: 'Turn on “Record errors” to keep a list of what goes wrong.',
} as const;

export const DiagnosticsScreen = (): ReactElement => {
  const { diagnosticsService, settingsService } = useServices();
  const isRecording = useSettings().diagnostics;
  const entries = useStore(diagnosticsService.store);

  return (
    <Screen isGrouped appBar={<AppBar title="Diagnostics" left={<BackButton />} />}>
      <FlatList
        data={[...entries].reverse()}
        renderItem={({ item }) => <EntryCard key={item.time} entry={item} />}
        contentContainerStyle={[contentColumnStyle, styles.list]}
        ListHeaderComponent={
          <>
            <ListSection
              isCard
              footer="Errors stay on this device unless you share them, and never include titles, notes or locations. Turning this off clears them."
            >
              <SwitchRow
                label="Record errors"
                value={isRecording}
                onChange={(diagnostics) => settingsService.updateSettings({ diagnostics })}
              />
            </ListSection>
            {entries.length > 0 && <EntryActions entryCount={entries.length} />}
          </>
        }
        ListEmptyComponent={<EmptyState {...(isRecording ? NO_ERRORS_STATE : OPTED_OUT_STATE)} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: spacing.screenMargin },
});
