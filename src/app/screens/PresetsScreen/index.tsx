import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Preset } from '../../../entities/preset';
import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { contentColumnStyle, ScrollContent } from '../../components/ScrollContent';
import { Typography } from '../../components/Typography';
import { UnreadableRecordBanner } from '../../components/UnreadableRecordBanner';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useSheetState } from '../../hooks/useSheetState';
import { spacing } from '../../styles/theme';
import { PresetRow } from './PresetRow';
import { PresetSheet } from './PresetSheet';

export const PresetsScreen = (): ReactElement => {
  const { presetService } = useServices();
  const { showSnackbar } = useSnackbar();
  const presets = useStore(presetService.store);
  const sheet = useSheetState<Preset>();

  const deletePreset = (preset: Preset) => {
    presetService.deletePreset(preset.id);
    showSnackbar({
      text: 'Preset deleted',
      action: { label: 'Undo', onPress: () => presetService.restorePreset(preset) },
    });
  };

  const appBar = (
    <AppBar
      title="Presets"
      left={<BackButton />}
      right={presets.length > 0 && <IconButton icon="add" label="Add preset" onPress={sheet.open} />}
    />
  );

  return (
    <Screen appBar={appBar}>
      <UnreadableRecordBanner kind="presets" />
      {presets.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon="presets"
            title="No presets yet"
            message="Each event you save keeps its title and color here, so the next one takes two taps."
          >
            <Button icon="add" label="Add preset" onPress={sheet.open} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <FlatList
          data={presets}
          renderItem={({ item }) => (
            <PresetRow preset={item} onEdit={() => sheet.open(item)} onDelete={() => deletePreset(item)} />
          )}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <Typography variant="label" color="secondaryText" style={styles.introduction}>
              Suggested as you type a title. Changing a preset leaves your events as they are.
            </Typography>
          }
          contentContainerStyle={contentColumnStyle}
        />
      )}
      <PresetSheet key={sheet.key} isOpen={sheet.isOpen} preset={sheet.subject} onClose={sheet.close} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.sm },
});
