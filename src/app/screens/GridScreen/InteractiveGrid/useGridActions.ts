import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { type Adjustment, adjustPlacement } from '../../../../entities/adjustment';
import type { Placement, TimetableEvent } from '../../../../entities/event';
import { describeEvent } from '../../../../entities/eventDescription';
import { findEvent } from '../../../../entities/eventEdits';
import { hasPlacement } from '../../../../entities/eventMove';
import type { Timetable } from '../../../../entities/timetable';
import type { WeekScope } from '../../../../entities/weekScope';
import { getTapPlacement } from '../../../../entities/worklets/drag';
import type { GridGeometry, Point } from '../../../../entities/worklets/gridGeometry';
import { findTouchTarget, type TouchTarget } from '../../../../entities/worklets/hitTest';
import { useServices } from '../../../contexts/ServiceContext';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useHour24 } from '../../../hooks/useHour24';
import type { EditorTarget } from '../editorTarget';
import type { ScopeRequest } from '../useScopeDialog';

/** The handlers keep their identity. */
type GridActions = {
  /** The block that was dropped last, until a tap deselects it. */
  droppedEventId: string | null;
  handleTap: (point: Point) => void;
  handleDrop: (target: TouchTarget, placement: Placement) => void;
  openEvent: (eventId: string) => void;
  adjustEvent: (event: TimetableEvent, adjustment: Adjustment) => void;
};

type Callbacks = { onOpenEditor: (target: EditorTarget) => void; requestScope: (request: ScopeRequest) => void };

/** Turns gestures and accessibility actions into edits and requests for the editor. */
export const useGridActions = (
  timetable: Timetable,
  geometry: GridGeometry,
  { onOpenEditor, requestScope }: Callbacks,
): GridActions => {
  const { eventService } = useServices();
  const { showSnackbar } = useSnackbar();
  const hour24 = useHour24();
  const [lastDroppedId, setLastDroppedId] = useState<string | null>(null);
  const isSelectable = !timetable.locked && timetable.events.some((event) => event.id === lastDroppedId);
  const droppedEventId = isSelectable ? lastDroppedId : null;

  const openEditor = (target: EditorTarget): void => {
    setLastDroppedId(null);
    onOpenEditor(target);
  };

  const applyPlacement = (
    event: TimetableEvent,
    placement: Placement,
    verb: 'Move' | 'Resize',
    onApplied?: () => void,
  ) => {
    const onChoose = (scope: WeekScope) => {
      const result = eventService.applyPlacement(timetable.id, `${verb} event`, event.id, placement, scope);
      if (result.ok) onApplied?.();
      else showSnackbar({ text: result.message });
    };
    if (!hasPlacement(event, placement)) requestScope({ event, verb, placement, onChoose });
  };

  const openEvent = useLatestCallback((eventId: string) => openEditor({ kind: 'existing', eventId }));

  const handleTap = useLatestCallback((point: Point) => {
    const target = findTouchTarget(geometry, null, point);
    const eventId = target.kind === 'empty' ? null : target.frame.eventId;
    const placement = getTapPlacement(geometry, point);
    if (droppedEventId !== null && eventId !== droppedEventId) setLastDroppedId(null);
    else if (eventId !== null) openEvent(eventId);
    else if (placement && !timetable.locked) openEditor({ kind: 'new', placement });
  });

  const handleDrop = useLatestCallback((target: TouchTarget, placement: Placement) => {
    if (target.kind === 'empty') return openEditor({ kind: 'new', placement });
    setLastDroppedId(target.frame.eventId);
    const event = findEvent(timetable, target.frame.eventId);
    if (event) applyPlacement(event, placement, target.kind === 'block' ? 'Move' : 'Resize');
  });

  const adjustEvent = useLatestCallback((event: TimetableEvent, adjustment: Adjustment) => {
    const placement = adjustPlacement(geometry, event, adjustment);
    if (!placement) return AccessibilityInfo.announceForAccessibility('No room for that change');
    applyPlacement(event, placement, adjustment.startsWith('move') ? 'Move' : 'Resize', () =>
      AccessibilityInfo.announceForAccessibility(
        describeEvent({ ...event, ...placement }, timetable.periodPlan, hour24),
      ),
    );
  });

  return { droppedEventId, handleTap, handleDrop, openEvent, adjustEvent };
};
