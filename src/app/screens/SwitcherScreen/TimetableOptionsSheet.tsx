import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timetable } from '../../../entities/timetable';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { LockedBanner } from '../../components/LockedBanner';
import { Sheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { radii } from '../../styles/theme';
import { DeleteTimetableDialog } from './DeleteTimetableDialog';
import { RenameSheet } from './RenameSheet';

type Props = { timetable: Timetable; onDuplicated: (copy: Timetable) => void };

/** Opens when it mounts, and stays mounted through its closing animation. Give it a new `key` to open it again. */
export const TimetableOptionsSheet = ({ timetable, onDuplicated }: Props): ReactElement => {
  const { timetableService, calendarService } = useServices();
  const { showSnackbar } = useSnackbar();
  const [openModal, setOpenModal] = useState<'menu' | 'rename' | 'delete' | null>('menu');
  const closeModal = () => setOpenModal(null);
  const { name, locked } = timetable;

  const duplicateTimetable = () => {
    const result = timetableService.addCopy(timetable);
    closeModal();
    showSnackbar({ text: result.ok ? `Created “${result.value.name}”` : result.message });
    if (result.ok) onDuplicated(result.value);
  };

  const exportSearch = useMutation({
    mutationFn: () => calendarService.findExport(timetable),
    // The user can close the menu during the search.
    onSuccess: () => setOpenModal((modal) => (modal === 'menu' ? 'delete' : modal)),
  });

  return (
    <>
      <Sheet
        isOpen={openModal === 'menu'}
        label={name}
        header={<SheetHeader title={name} onCancel={closeModal} />}
        onRequestClose={closeModal}
      >
        <View style={styles.banner}>
          <LockedBanner timetable={timetable} />
        </View>
        <ListSection footer={locked ? 'Unlock this timetable to rename or delete it.' : undefined}>
          <ListRow icon="copy" label="Duplicate" onPress={duplicateTimetable} />
          <ListRow icon="edit" label="Rename" isDisabled={locked} onPress={() => setOpenModal('rename')} />
          <ListRow
            icon="delete"
            label="Delete"
            isDanger
            isDisabled={locked}
            isBusy={exportSearch.isPending}
            onPress={() => exportSearch.mutate()}
          />
        </ListSection>
      </Sheet>
      <RenameSheet isOpen={openModal === 'rename'} timetable={timetable} onClose={closeModal} />
      <DeleteTimetableDialog
        isOpen={openModal === 'delete'}
        timetable={timetable}
        calendarContents={exportSearch.data ?? null}
        onClose={closeModal}
      />
    </>
  );
};

const styles = StyleSheet.create({
  banner: { borderRadius: radii.field, overflow: 'hidden' },
});
