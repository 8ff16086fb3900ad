import { useMemo } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import type { Adjustment } from '../../../../entities/adjustment';
import type { TimetableEvent } from '../../../../entities/event';
import { describeEvent } from '../../../../entities/eventDescription';
import { isPeriodDisplay, type Timetable } from '../../../../entities/timetable';
import type { BlockOptions } from '../../../components/WeekGrid/EventBlock';

const ADJUSTMENT_ACTIONS: { name: Adjustment; label: string }[] = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
  { name: 'moveToPreviousDay', label: 'Move to previous day' },
  { name: 'moveToNextDay', label: 'Move to next day' },
  { name: 'lengthen', label: 'Make longer' },
  { name: 'shorten', label: 'Make shorter' },
];
const READ_ONLY_ACTIONS = [{ name: 'activate', label: 'Open' }];
const EDITING_ACTIONS = [...READ_ONLY_ACTIONS, ...ADJUSTMENT_ACTIONS];

type Options = {
  hour24: boolean;
  fontScale: number;
  // Both callbacks must keep their identity.
  onOpen: (eventId: string) => void;
  onAdjust: (event: TimetableEvent, adjustment: Adjustment) => void;
};

/** Makes each block a button that a screen reader can open, move and resize. */
export const useBlockOptions = (
  timetable: Timetable,
  { hour24, fontScale, onOpen, onAdjust }: Options,
): BlockOptions => {
  const { periodPlan, locked } = timetable;
  const hasPeriodRows = isPeriodDisplay(timetable);

  return useMemo(
    () => ({
      hour24,
      fontScale,
      periodPlan,
      isPeriodDisplay: hasPeriodRows,
      getViewProps: ({ event }, isInactive) => ({
        accessible: true,
        role: 'button',
        'aria-label': describeEvent(event, periodPlan, hour24) + (isInactive ? ', Not on this date' : ''),
        // iOS does not perform the `activate` action on a double tap.
        onAccessibilityTap: () => onOpen(event.id),
        accessibilityActions: locked ? READ_ONLY_ACTIONS : EDITING_ACTIONS,
        onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
          const adjustment = ADJUSTMENT_ACTIONS.find((action) => action.name === nativeEvent.actionName)?.name;
          if (adjustment) onAdjust(event, adjustment);
          else onOpen(event.id);
        },
      }),
    }),
    [hour24, fontScale, periodPlan, hasPeriodRows, locked, onOpen, onAdjust],
  );
};
