import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimetableEvent } from '../../../../entities/event';
import type { TitleIndex } from '../../../../entities/suggestions';
import type { Timetable } from '../../../../entities/timetable';
import { ListSection } from '../../../components/ListSection';
import { spacing } from '../../../styles/theme';
import { AlertFields } from './AlertFields';
import { ColorField } from './ColorField';
import { DatesField } from './DatesField';
import { DaysField } from './DaysField';
import { LocationField } from './LocationField';
import { NotesField } from './NotesField';
import { TimingField } from './TimingField';
import { TitleField } from './TitleField';
import type { Prefill } from './usePrefill';
import { WeeksField } from './WeeksField';

type Props = {
  timetable: Timetable;
  weekFirstDate: string;
  event: TimetableEvent | undefined;
  titleIndex: TitleIndex;
  prefill: Prefill;
};

/** Each field subscribes to its own value, so a change of the form's state need not render them all. */
export const DraftFields = memo(({ timetable, weekFirstDate, event, titleIndex, prefill }: Props) => (
  <View style={styles.fields}>
    <TitleField event={event} titleIndex={titleIndex} prefill={prefill} />
    <ColorField onEdit={() => prefill.markAsSet('color')} />
    <DaysField timetable={timetable} weekFirstDate={weekFirstDate} isSingleSelect={!!event} />
    {timetable.rotationWeekCount > 1 && <WeeksField weekCount={timetable.rotationWeekCount} />}
    <ListSection>
      <TimingField periodPlan={timetable.periodPlan} />
      <LocationField onEdit={() => prefill.markAsSet('location')} />
      <AlertFields timetable={timetable} eventId={event?.id} />
      <DatesField weekFirstDate={event ? weekFirstDate : null} />
      <NotesField />
    </ListSection>
  </View>
));

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
