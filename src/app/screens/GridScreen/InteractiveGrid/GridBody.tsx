import { type ReactElement, useEffect, useEffectEvent } from 'react';

import type { Timetable } from '../../../../entities/timetable';
import { findBlock, getInitialScrollOffset } from '../../../../entities/weekLayout';
import type { WeekView } from '../../../../entities/weekView';
import type { Column } from '../../../../entities/worklets/gridGeometry';
import { BlocksLayer } from '../../../components/WeekGrid/BlocksLayer';
import type { EditorTarget } from '../editorTarget';
import { useScopeDialog } from '../useScopeDialog';
import { DraftLayer } from './DraftLayer';
import { DragLayer } from './DragLayer';
import { FrameLayers } from './FrameLayers';
import { GridHints } from './GridHints';
import { GridSurface } from './GridSurface';
import { SelectionLayer } from './SelectionLayer';
import { useBlockOptions } from './useBlockOptions';
import { useDragSession } from './useDragSession';
import { useGridActions } from './useGridActions';
import { useGridScroll } from './useGridScroll';
import { useHoldHintDismissal } from './useHoldHintDismissal';
import { useUiValue } from './useUiValue';
import { useWeekLayout } from './useWeekLayout';

type Props = {
  timetable: Timetable;
  view: WeekView;
  columns: Column[];
  height: number;
  /** `null` outside the current week. */
  now: Date | null;
  hour24: boolean;
  fontScale: number;
  editorTarget: EditorTarget | null;
  onOpenEditor: (target: EditorTarget) => void;
};

/** The scrolling area below the day header: the layers, and the gestures that act on them. */
export const GridBody = (props: Props): ReactElement => {
  const { timetable, view, columns, height, now, hour24, fontScale, editorTarget, onOpenEditor } = props;
  const isLocked = timetable.locked;
  const layout = useWeekLayout(timetable, columns, height);
  const { geometry } = layout;
  const { axis } = geometry;

  const { requestScope, pendingPlacement, scopeDialog } = useScopeDialog(timetable, view.firstDate);
  const draftPlacement = pendingPlacement ?? (editorTarget?.kind === 'new' ? editorTarget.placement : undefined);
  const { droppedEventId, handleTap, handleDrop, openEvent, adjustEvent } = useGridActions(timetable, geometry, {
    onOpenEditor,
    requestScope,
  });
  const editedEventId = editorTarget?.kind === 'existing' ? editorTarget.eventId : null;
  const selectedFrame = findBlock(layout, droppedEventId ?? editedEventId)?.frame ?? null;

  const session = useDragSession(geometry, handleDrop);
  const scroll = useGridScroll(axis.height, height, session);
  const selectedUiFrame = useUiValue(selectedFrame);
  const blockOptions = useBlockOptions(timetable, { hour24, fontScale, onOpen: openEvent, onAdjust: adjustEvent });
  const { activeTarget, outcome } = session;
  useHoldHintDismissal(scroll.isScrollable && activeTarget?.kind === 'empty');

  const scrollToInitialOffset = useEffectEvent(() => {
    if (scroll.isScrollable)
      scroll.scrollViewRef.current?.scrollTo({ y: getInitialScrollOffset(geometry, now), animated: false });
  });
  useEffect(() => scrollToInitialOffset(), []);

  return (
    <>
      <GridSurface
        height={height}
        contentHeight={axis.height}
        geometry={session.geometry}
        worklets={session.worklets}
        selectedFrame={selectedUiFrame}
        isLocked={isLocked}
        scroll={scroll}
        isScrollEnabled={scroll.isScrollable && !activeTarget}
        onTap={handleTap}
      >
        <FrameLayers axis={axis} columns={columns} now={now} hour24={hour24} fontScale={fontScale} />
        <BlocksLayer
          columns={columns}
          blocksByColumn={layout.blocksByColumn}
          inactiveEventIds={view.inactiveEventIds}
          options={blockOptions}
        />
        {draftPlacement && <DraftLayer axis={axis} columns={columns} placement={draftPlacement} />}
        {selectedFrame && !activeTarget && (
          <SelectionLayer frame={selectedFrame} gridHeight={axis.height} hasHandles={!isLocked} />
        )}
        {activeTarget && (
          <DragLayer
            axis={axis}
            columns={columns}
            block={activeTarget.kind === 'empty' ? undefined : findBlock(layout, activeTarget.frame.eventId)}
            outcome={outcome}
            hour24={hour24}
            fontScale={fontScale}
          />
        )}
      </GridSurface>
      {!isLocked && !activeTarget && !editorTarget && (
        <GridHints
          height={height}
          gutterWidth={columns[0]?.left ?? 0}
          hasRotation={timetable.rotationWeekCount > 1}
          isEmpty={timetable.events.length === 0}
          isScrollable={scroll.isScrollable}
        />
      )}
      {scopeDialog}
    </>
  );
};
