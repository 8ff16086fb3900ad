import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { type AlertSlot, findAlert, replaceAlert } from '../../../../entities/alert';
import type { EventDraft } from '../../../../entities/eventDraft';
import type { Timetable } from '../../../../entities/timetable';
import { AlertNotice } from '../../../components/AlertNotice';
import { AlertRow } from '../../../components/AlertRow';
import { Divider } from '../../../components/Divider';
import { FieldError } from '../../../components/FieldError';
import { useServices } from '../../../contexts/ServiceContext';

const AlertField = ({ slot, eventId }: { slot: AlertSlot; eventId: string | undefined }): ReactElement => {
  const { alertService } = useServices();
  const { field } = useController<EventDraft, 'alerts'>({ name: 'alerts' });
  const value = findAlert(field.value, slot);
  const reason = useStore(
    alertService.store,
    ({ unscheduledAlerts }) =>
      unscheduledAlerts.find(({ event, alert }) => event.id === eventId && alert.slot === slot)?.reason,
  );
  const messages = {
    failed: 'Not scheduled yet. Sketchweek tries again each time you open it',
    overCap: `Not scheduled. This device holds only ${alertService.maxPendingCount} alerts`,
  };

  return (
    <View>
      <AlertRow
        slot={slot}
        value={value}
        onChange={(alert) => field.onChange(replaceAlert(field.value, slot, alert))}
      />
      <FieldError message={value && reason ? messages[reason] : undefined} />
    </View>
  );
};

type Props = { timetable: Timetable; eventId: string | undefined };

export const AlertFields = ({ timetable, eventId }: Props): ReactElement => {
  const alerts = useWatch<EventDraft, 'alerts'>({ name: 'alerts' });

  return (
    <View>
      <AlertField slot={1} eventId={eventId} />
      <Divider />
      <AlertField slot={2} eventId={eventId} />
      <AlertNotice timetable={timetable} hasAlerts={alerts.length > 0} />
    </View>
  );
};
