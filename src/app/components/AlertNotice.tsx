import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Timetable } from '../../entities/timetable';
import type { AlertBlocker } from '../../usecases/alertBlocker';
import { useTheme } from '../contexts/ThemeContext';
import { useAlertBlocker } from '../hooks/useAlertBlocker';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TEXTS: Record<AlertBlocker, { prefix: string; link: string }> = {
  off: { prefix: 'Alerts are off · ', link: 'Turn on' },
  denied: { prefix: 'Notifications are off – ', link: 'open Settings' },
  undetermined: { prefix: 'Alerts need notifications · ', link: 'Allow' },
  inexact: { prefix: 'Alerts may arrive late · ', link: 'Allow alarms' },
};

type Props = { timetable: Timetable; hasAlerts: boolean };

/** Goes below alert fields. It renders nothing while their alerts can fire. */
export const AlertNotice = ({ timetable, hasAlerts }: Props): ReactElement | null => {
  const { colors } = useTheme();
  const { blocker, resolveBlocker } = useAlertBlocker(timetable, hasAlerts);
  useAnnouncement(blocker ? TEXTS[blocker].prefix + TEXTS[blocker].link : undefined);
  if (!blocker) return null;

  const { prefix, link } = TEXTS[blocker];
  return (
    <Touchable onPress={resolveBlocker} style={[styles.notice, { backgroundColor: colors.field }]}>
      <Icon name="alertOff" size={18} color={colors.text} />
      <Typography variant="label" weight="medium" style={styles.text}>
        {prefix}
        <Typography variant="label" weight="semiBold" color="accentOnField">
          {link}
        </Typography>
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  text: { flex: 1 },
});
