import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getTimetableDetails } from '../../../entities/timetableDetails';
import { formatCount } from '../../../entities/timetableSummary';
import { Banner } from '../../components/Banner';
import { useTimetableEdit } from '../../hooks/useTimetableEdit';
import type { HiddenEvents } from './useHiddenEvents';

const describeHiddenEvents = ({ count, isExpanded }: HiddenEvents): string => {
  const events = formatCount(count, 'event');
  if (isExpanded) return `Showing ${events} outside this view`;
  return `${events} ${count === 1 ? 'is' : 'are'} outside this view`;
};

type Props = { hiddenEvents: HiddenEvents; style: StyleProp<ViewStyle> };

/** "Show" expands the view for now. "Keep" saves its days and hours, which removes the banner. */
export const HiddenEventsBanner = ({ hiddenEvents, style }: Props): ReactElement | null => {
  const { count, isExpanded, toggleExpansion, shownTimetable } = hiddenEvents;
  const applyEdit = useTimetableEdit(shownTimetable.id);
  if (count === 0) return null;

  const saveExpandedView = () =>
    applyEdit(
      'Extend days and hours',
      (current) => ({ ...current, ...getTimetableDetails(shownTimetable) }),
      'View extended',
    );

  return (
    <Banner
      icon="hidden"
      text={describeHiddenEvents(hiddenEvents)}
      action={{ label: isExpanded ? 'Hide' : 'Show', onPress: toggleExpansion }}
      secondaryAction={isExpanded && !shownTimetable.locked ? { label: 'Keep', onPress: saveExpandedView } : undefined}
      style={style}
    />
  );
};
