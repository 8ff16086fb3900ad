import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { hasAlerts } from '../../../entities/alertPlan';
import type { Timetable } from '../../../entities/timetable';
import { formatCount } from '../../../entities/timetableSummary';
import type { AlertBlocker } from '../../../usecases/alertBlocker';
import { Banner } from '../../components/Banner';
import { useServices } from '../../contexts/ServiceContext';
import { useAlertBlocker } from '../../hooks/useAlertBlocker';
import { useSettings } from '../../hooks/useSettings';

const BLOCKER_TEXTS: Record<AlertBlocker, { text: string; label: string }> = {
  off: { text: 'Alerts are off', label: 'Turn on alerts' },
  denied: { text: 'Notifications are off', label: 'Open Settings' },
  undetermined: { text: 'Alerts need notifications', label: 'Allow' },
  inexact: { text: 'Alerts may arrive late', label: 'Allow alarms' },
};

type Props = { timetable: Timetable; style: StyleProp<ViewStyle> };

/** Says why alerts do not fire. A dismissal lasts while the timetable is open, and for good if its alerts are off. */
export const AlertBanner = ({ timetable, style }: Props): ReactElement | null => {
  const navigation = useNavigation();
  const { alertService } = useServices();
  const { dismissedAlertOfferIds } = useSettings();
  const [dismissedText, setDismissedText] = useState<string | null>(null);
  const isRelevant = hasAlerts(timetable);
  const { blocker, resolveBlocker } = useAlertBlocker(timetable, isRelevant);
  const unscheduledCount = useStore(alertService.store, (state) => state.unscheduledAlerts.length);

  const { text, label } = blocker
    ? BLOCKER_TEXTS[blocker]
    : { text: `${formatCount(unscheduledCount, 'alert')} not scheduled`, label: 'Review' };
  const isDismissed = blocker === 'off' ? dismissedAlertOfferIds.includes(timetable.id) : text === dismissedText;
  if (!isRelevant || isDismissed || (!blocker && unscheduledCount === 0)) return null;

  return (
    <Banner
      icon="alertOff"
      text={text}
      action={{ label, onPress: blocker ? resolveBlocker : () => navigation.navigate('Alerts') }}
      onDismiss={() => (blocker === 'off' ? alertService.dismissAlertOffer(timetable.id) : setDismissedText(text))}
      style={style}
    />
  );
};
