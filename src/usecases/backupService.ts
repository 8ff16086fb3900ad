import type { FileSharer } from '../clients/fileSharer';
import type { Timetable } from '../entities/timetable';
import { getSafeFileName } from '../formats/fileName';
import { writeShareFile } from '../formats/shareFileWriter';

export type BackupService = {
  shareBackup: (timetable: Timetable) => Promise<void>;
};

export const createBackupService = (fileSharer: FileSharer): BackupService => ({
  shareBackup: (timetable) =>
    fileSharer.shareTextFile({
      fileName: getSafeFileName(timetable.name, 'sketchweek'),
      // Given `application/json`, some Android apps append ".json" to the name.
      mimeType: 'application/octet-stream',
      text: writeShareFile(timetable),
    }),
});
