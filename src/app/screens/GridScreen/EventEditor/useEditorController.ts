import { type ReactElement, useRef, useState } from 'react';

import { createDraft, type EventDraft, toDraft } from '../../../../entities/eventDraft';
import { findEvent } from '../../../../entities/eventEdits';
import type { Timetable } from '../../../../entities/timetable';
import { getSingleWeek } from '../../../../entities/weekScope';
import { selectOpenTimetable } from '../../../../usecases/timetableStore';
import { useServices } from '../../../contexts/ServiceContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { EditorTarget } from '../editorTarget';

/** One opening of the editor. It outlives `isOpen` for the sheet's exit animation. */
export type EditorSession = {
  id: number;
  target: EditorTarget;
  initialDraft: EventDraft;
  isCopy: boolean;
  isOpen: boolean;
};

export type EditorController = {
  session: EditorSession | null;
  /** `null` while the editor is closed. */
  target: EditorTarget | null;
  /** Both ask before they discard changes. `onClosed` runs unless the user keeps editing. */
  requestOpen: (target: EditorTarget) => void;
  requestClose: (onClosed?: () => void) => void;
  /** Neither asks, so they are for use after a save. */
  openCopy: (eventId: string) => void;
  closeEditor: () => void;
  setHasChanges: (hasChanges: boolean) => void;
  discardDialog: ReactElement;
};

const createInitialDraft = (
  timetable: Timetable,
  weekFirstDate: string,
  target: EditorTarget,
): EventDraft | undefined => {
  if (target.kind === 'new') {
    const { placement } = target;
    return createDraft(placement, timetable.events, getSingleWeek(timetable, weekFirstDate, placement.day));
  }
  const event = findEvent(timetable, target.eventId);
  return event && toDraft(event);
};

/** Decides what the editor shows. The draft is not part of this state, so typing does not render the caller. */
export const useEditorController = (weekFirstDate: string): EditorController => {
  const { timetableStore } = useServices();
  const [session, setSession] = useState<EditorSession | null>(null);
  const hasChangesRef = useRef(false);
  const target = session?.isOpen ? session.target : null;
  const { requestExit, discardDialog } = useDiscardGuard(target !== null);

  const openEditor = (nextTarget: EditorTarget, isCopy = false) => {
    const timetable = selectOpenTimetable(timetableStore.getState());
    const initialDraft = timetable && createInitialDraft(timetable, weekFirstDate, nextTarget);
    if (!initialDraft) return;
    setSession((previous) => ({ id: (previous?.id ?? 0) + 1, target: nextTarget, initialDraft, isCopy, isOpen: true }));
  };

  const closeEditor = () => setSession((previous) => previous && { ...previous, isOpen: false });

  const confirmDiscard = (exit: () => void) => (hasChangesRef.current ? requestExit(exit) : exit());

  return {
    session,
    target,
    openCopy: (eventId) => openEditor({ kind: 'existing', eventId }, true),
    closeEditor,
    requestOpen: (nextTarget) => {
      const isSameEvent =
        target?.kind === 'existing' && nextTarget.kind === 'existing' && target.eventId === nextTarget.eventId;
      if (!isSameEvent) confirmDiscard(() => openEditor(nextTarget));
    },
    requestClose: (onClosed) =>
      confirmDiscard(() => {
        closeEditor();
        onClosed?.();
      }),
    setHasChanges: (hasChanges) => {
      hasChangesRef.current = hasChanges;
    },
    discardDialog,
  };
};
