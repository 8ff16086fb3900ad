import type { ReactElement } from 'react';

import type { Timetable } from '../../../../entities/timetable';
import type { ShownWeek } from '../useShownWeek';
import { DraftEditor } from './DraftEditor';
import type { EditorController } from './useEditorController';

type Props = { timetable: Timetable; week: ShownWeek; controller: EditorController };

/** A sheet on phones and a side pane on tablets, so it belongs at the end of a row that holds the grid. */
export const EventEditor = ({ timetable, week, controller }: Props): ReactElement => {
  const { session, discardDialog } = controller;

  return (
    <>
      {session && (
        <DraftEditor key={session.id} timetable={timetable} week={week} session={session} controller={controller} />
      )}
      {discardDialog}
    </>
  );
};
