import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useServices } from '../../contexts/ServiceContext';

type Props = {
  /** The storage key of an unreadable record. `null` closes the dialog. */
  recordKey: string | null;
  onClose: () => void;
};

export const DeleteRecordDialog = ({ recordKey, onClose }: Props): ReactElement => {
  const { storageService } = useServices();

  const deleteRecord = () => {
    if (recordKey !== null) storageService.deleteUnreadableRecord(recordKey);
    onClose();
  };

  return (
    <ConfirmDialog
      isOpen={recordKey !== null}
      title="Delete this data?"
      message="It will be removed from this device. This can’t be undone."
      confirmLabel="Delete"
      isDestructive
      onConfirm={deleteRecord}
      onCancel={onClose}
    />
  );
};
