import { useMemo } from 'react';
import type { AccessibilityActionEvent, NativeSyntheticEvent } from 'react-native';

import type { Adjustment } from '../../../../entities/adjustment';
import type { TimetableEvent } from '../../../../entities/event';
import { describeEvent } from '../../../../entities/eventDescription';
import { isPeriodDisplay, type Timetable } from '../../../../entities/timetable';
import type { BlockOptions } from '../../../components/WeekGrid/EventBlock';
import { useLastPressedRef } from '../../../contexts/FocusScopeContext';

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
  const lastPressedRef = useLastPressedRef();

  return useMemo(() => {
    const openBlock = (eventId: string, trigger?: NativeSyntheticEvent<unknown>): void => {
      lastPressedRef.current = trigger?.currentTarget ?? null;
      onOpen(eventId);
    };

    const getViewProps: BlockOptions['getViewProps'] = ({ event }, isInactive) => ({
      accessible: true,
      role: 'button',
      'aria-label': describeEvent(event, periodPlan, hour24) + (isInactive ? ', Not on this date' : ''),
      // iOS does not perform the `activate` action on a double tap. The prop's type omits the event that it receives.
      onAccessibilityTap: (trigger?: NativeSyntheticEvent<unknown>) => openBlock(event.id, trigger),
      accessibilityActions: locked ? READ_ONLY_ACTIONS : EDITING_ACTIONS,
      onAccessibilityAction: (trigger: AccessibilityActionEvent) => {
        const adjustment = ADJUSTMENT_ACTIONS.find(({ name }) => name === trigger.nativeEvent.actionName)?.name;
        if (adjustment) onAdjust(event, adjustment);
        else openBlock(event.id, trigger);
      },
    });

    return { hour24, fontScale, periodPlan, isPeriodDisplay: hasPeriodRows, getViewProps };
  }, [hour24, fontScale, periodPlan, hasPeriodRows, locked, lastPressedRef, onOpen, onAdjust]);
};
