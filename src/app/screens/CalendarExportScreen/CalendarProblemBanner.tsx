import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useServices } from '../../contexts/ServiceContext';
import { useOutputAction } from '../../hooks/useOutputAction';

export type CalendarProblem = { kind: 'denied' | 'noCalendar' } | { kind: 'incomplete'; text: string };

type Props = { problem: CalendarProblem; onDismiss: () => void };

export const CalendarProblemBanner = ({ problem, onDismiss }: Props): ReactElement => {
  const { calendarService } = useServices();
  const settingsAction = useOutputAction({
    operation: 'calendar.openSettings',
    failureText: 'Couldn’t open Settings',
    run: calendarService.openSettings,
    onSuccess: onDismiss,
  });

  switch (problem.kind) {
    case 'denied':
      return (
        <Banner
          icon="info"
          text="Calendar access is off. You can share a calendar file instead."
          action={{ label: 'Open Settings', onPress: settingsAction.start }}
        />
      );
    case 'noCalendar':
      return (
        <Banner icon="info" text="This device has no calendar to add to. You can share a calendar file instead." />
      );
    case 'incomplete':
      return <Banner icon="warning" tone="danger" text={problem.text} onDismiss={onDismiss} />;
  }
};
