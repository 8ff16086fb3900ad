import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { findEvent } from '../../../../entities/eventEdits';
import type { Timetable } from '../../../../entities/timetable';
import { useDraftRegistration } from '../../../hooks/useDraftRegistration';
import type { ShownWeek } from '../useShownWeek';
import { DraftView } from './DraftView';
import { useDraftForm } from './useDraftForm';
import type { EditorController, EditorSession } from './useEditorController';

type Props = { timetable: Timetable; week: ShownWeek; session: EditorSession; controller: EditorController };

/** Holds the draft above the frame, so that it survives a switch between the sheet and the pane. */
export const DraftEditor = (props: Props): ReactElement => {
  const { timetable, session, controller } = props;
  const { target, initialDraft, isOpen } = session;
  const { closeEditor, setHasChanges } = controller;
  const event = target.kind === 'existing' ? findEvent(timetable, target.eventId) : undefined;
  const isEventRemoved = target.kind === 'existing' && !event;
  // Following the saved event would render every field of the closing sheet.
  const form = useDraftForm(timetable, initialDraft, isOpen ? event : undefined);
  const { isDirty, isSubmitted, errors } = form.formState;

  useDraftRegistration(isOpen && isDirty, useIsFocused() ? event?.id : null);
  useEffect(() => setHasChanges(isOpen && isDirty), [isOpen, isDirty, setHasChanges]);

  useEffect(() => {
    if (isOpen && isEventRemoved && !isDirty) closeEditor();
  }, [isOpen, isEventRemoved, isDirty, closeEditor]);

  return (
    <DraftView
      {...props}
      event={event}
      form={form}
      // Locking keeps a changed draft on screen.
      isReadOnly={!!event && timetable.locked && !isDirty}
      isEventRemoved={isEventRemoved}
      // The Dates row can be far below the Save button.
      datesError={isSubmitted ? errors.recurrence?.message : undefined}
    />
  );
};
