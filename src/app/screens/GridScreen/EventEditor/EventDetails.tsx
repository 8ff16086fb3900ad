import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeAlert } from '../../../../entities/alert';
import { formatDay } from '../../../../entities/day';
import type { TimetableEvent } from '../../../../entities/event';
import { isUnassigned } from '../../../../entities/periodBinding';
import { listPeriodsOnDay, type PeriodPlan } from '../../../../entities/periodPlan';
import type { Timetable } from '../../../../entities/timetable';
import { preventTimeWrapping } from '../../../../entities/timeWrapping';
import { describeOwnDates, describeWeeks } from '../../../../entities/weekText';
import { formatTimeRange } from '../../../../entities/worklets/time';
import { ColorDot } from '../../../components/ColorDot';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Typography } from '../../../components/Typography';
import { useHour24 } from '../../../hooks/useHour24';
import { MAX_TITLE_FONT_SCALE, spacing } from '../../../styles/theme';
import { UnassignedBanner } from './UnassignedBanner';

const formatPeriods = ({ day, startPeriod, endPeriod }: TimetableEvent, plan: PeriodPlan): string | undefined => {
  const labels = listPeriodsOnDay(plan, day)
    .filter(({ index }) => index === startPeriod || index === endPeriod)
    .map(({ label }) => label);
  if (labels.length === 0) return undefined;
  return `${labels.length === 1 ? 'Period' : 'Periods'} ${labels.join('–')}`;
};

type Props = { event: TimetableEvent; timetable: Timetable };

/** The read-only view of an event in a locked timetable. */
export const EventDetails = ({ event, timetable }: Props): ReactElement => {
  const { periodPlan, rotationWeekCount } = timetable;
  const hour24 = useHour24();
  const hasMissingPeriod = isUnassigned(event, periodPlan);
  const periodsText = periodPlan && !hasMissingPeriod ? formatPeriods(event, periodPlan) : undefined;

  return (
    <View>
      <View style={styles.titleRow}>
        <ColorDot color={event.color} size={20} />
        <Typography variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} style={styles.title}>
          {event.title}
        </Typography>
      </View>
      {hasMissingPeriod && <UnassignedBanner />}
      <ListSection>
        <ListRow
          icon="calendar"
          label={formatDay(event.day, 'long')}
          description={describeOwnDates(event)}
          value={rotationWeekCount > 1 ? describeWeeks(event.weeks) : undefined}
        />
        <ListRow icon="clock" label={preventTimeWrapping(formatTimeRange(event, hour24))} value={periodsText} />
        {!!event.location && <ListRow icon="location" label={event.location} />}
        {event.alerts.map((alert) => (
          <ListRow key={alert.slot} icon="alert" label={describeAlert(alert)} />
        ))}
        {!!event.notes && <ListRow icon="notes" label={event.notes} />}
      </ListSection>
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.screenMargin,
    paddingBottom: spacing.md,
  },
  title: { flex: 1, textAlign: 'left' },
});
