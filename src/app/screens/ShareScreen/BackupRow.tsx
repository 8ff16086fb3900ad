import type { ReactElement } from 'react';

import type { Timetable } from '../../../entities/timetable';
import { useServices } from '../../contexts/ServiceContext';
import { useOutputAction } from '../../hooks/useOutputAction';
import { OutputRow } from './OutputRow';

export const BackupRow = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const { backupService } = useServices();
  const shareAction = useOutputAction({
    operation: 'backup.share',
    failureText: 'Couldn’t share the backup file. Try again',
    run: backupService.shareBackup,
  });

  return (
    <OutputRow
      icon="document"
      title="Backup file"
      description="Keep or send an editable copy"
      isBusy={shareAction.isPending}
      onPress={() => shareAction.start(timetable)}
    />
  );
};
