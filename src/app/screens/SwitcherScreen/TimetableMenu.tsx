import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timetable } from '../../../entities/timetable';
import { formatCount } from '../../../entities/timetableSummary';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { LockedBanner } from '../../components/LockedBanner';
import { Sheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { radii } from '../../styles/theme';
import { RenameSheet } from './RenameSheet';

type Props = { timetable: Timetable; onDuplicated: (copy: Timetable) => void };

/** Opens when it mounts, and stays mounted through its closing animation. Give it a new `key` to open it again. */
export const TimetableMenu = ({ timetable, onDuplicated }: Props): ReactElement => {
  const { timetableService } = useServices();
  const { showSnackbar } = useSnackbar();
  const [openModal, setOpenModal] = useState<'menu' | 'rename' | 'delete' | null>('menu');
  const closeModal = () => setOpenModal(null);
  const { id, name, locked, events } = timetable;

  const duplicateTimetable = () => {
    const result = timetableService.addCopy(timetable);
    closeModal();
    showSnackbar({ text: result.ok ? `Created “${result.value.name}”` : result.message });
    if (result.ok) onDuplicated(result.value);
  };

  const deleteTimetable = () => {
    const result = timetableService.deleteTimetable(id);
    closeModal();
    showSnackbar({ text: result.ok ? `Deleted “${name}”` : result.message });
  };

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
          <ListRow icon="delete" label="Delete" isDanger isDisabled={locked} onPress={() => setOpenModal('delete')} />
        </ListSection>
      </Sheet>
      <RenameSheet isOpen={openModal === 'rename'} timetable={timetable} onClose={closeModal} />
      <ConfirmDialog
        isOpen={openModal === 'delete'}
        title={`Delete “${name}”?`}
        message={`${events.length > 0 ? `Its ${formatCount(events.length, 'event')} will be deleted too. ` : ''}This can’t be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteTimetable}
        onCancel={closeModal}
      />
    </>
  );
};

const styles = StyleSheet.create({
  banner: { borderRadius: radii.field, overflow: 'hidden' },
});
