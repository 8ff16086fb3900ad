import type { ReactElement } from 'react';

import { type Alert, ALERT_SLOTS, type AlertSlot, findSharedAlert } from '../../../entities/alert';
import type { Timetable } from '../../../entities/timetable';
import { formatCount } from '../../../entities/timetableSummary';
import { AlertRow } from '../../components/AlertRow';
import { ListSection } from '../../components/ListSection';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';

export const AllEventsSection = ({ timetable: { id, events, locked } }: { timetable: Timetable }): ReactElement => {
  const { alertService } = useServices();
  const { showSnackbar } = useSnackbar();
  const isEmpty = events.length === 0;

  const applyAlert = (slot: AlertSlot, alert: Alert | null) => {
    const result = alertService.setAlertOfAllEvents(id, slot, alert);
    if (!result.ok) return showSnackbar({ text: result.message });

    const undoChange = () => {
      const undoResult = result.value.undoChange();
      if (!undoResult.ok) showSnackbar({ text: undoResult.message });
    };
    showSnackbar({
      text: `Alert ${slot} ${alert ? 'set for' : 'removed from'} ${formatCount(events.length, 'event')}`,
      action: { label: 'Undo', onPress: undoChange },
    });
  };

  return (
    <ListSection
      title="All events"
      footer={
        isEmpty
          ? 'Add events to this timetable, then give them all an alert here.'
          : 'Replaces that alert on every event in this timetable. To change one event, open it on the grid.'
      }
    >
      {ALERT_SLOTS.map((slot) => (
        <AlertRow
          key={slot}
          slot={slot}
          value={findSharedAlert(events, slot)}
          onChange={(alert) => applyAlert(slot, alert)}
          sheetTexts={{ title: `Alert ${slot} for all events`, confirmLabel: 'Apply' }}
          isDisabled={locked || isEmpty}
        />
      ))}
    </ListSection>
  );
};
