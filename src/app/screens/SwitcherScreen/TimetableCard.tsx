import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toIsoDate } from '../../../entities/isoDate';
import { describeWeekStatus } from '../../../entities/termNotice';
import type { Timetable } from '../../../entities/timetable';
import { formatTimetableSummary } from '../../../entities/timetableSummary';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TimetableMiniature } from '../../components/TimetableMiniature';
import { Typography } from '../../components/Typography';
import { useServices } from '../../contexts/ServiceContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useHour24 } from '../../hooks/useHour24';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../styles/theme';
import { Card } from './Card';
import { CardButton } from './CardButton';

type Props = { timetable: Timetable; onOpenMenu: (timetableId: string) => void };

export const TimetableCard = memo(({ timetable, onOpenMenu }: Props): ReactElement => {
  const { clock, timetableService } = useServices();
  const { colors } = useTheme();
  const { weekStart } = useSettings();
  const summary = formatTimetableSummary(timetable, weekStart, useHour24());
  const weekStatus = describeWeekStatus(timetable, toIsoDate(clock.getNow()), weekStart);
  const [miniatureSize, setMiniatureSize] = useState({ width: 0, height: 0 });
  const { id, name, locked } = timetable;

  return (
    <Card>
      <CardButton
        label={[name, locked && 'locked', summary, weekStatus].filter(Boolean).join(', ')}
        onPress={() => timetableService.openTimetable(id)}
        style={styles.content}
      >
        <View style={styles.title}>
          <Typography variant="heading" numberOfLines={2} style={styles.name}>
            {name}
          </Typography>
          {locked && <Icon name="lock" size={18} color={colors.secondaryText} />}
        </View>
        <Typography variant="caption" color="secondaryText" numberOfLines={2}>
          {summary}
        </Typography>
        {weekStatus && (
          <Typography variant="caption" weight="semiBold" color="accent" numberOfLines={2}>
            {weekStatus}
          </Typography>
        )}
        <View
          testID="miniature-area"
          onLayout={({ nativeEvent }) => setMiniatureSize(nativeEvent.layout)}
          style={styles.miniatureArea}
        >
          {/* Out of the layout flow, so that the miniature does not affect the size that it is measured from. */}
          <View style={StyleSheet.absoluteFill}>
            <TimetableMiniature timetable={timetable} width={miniatureSize.width} height={miniatureSize.height} />
          </View>
        </View>
      </CardButton>
      <View style={styles.menuButton}>
        <IconButton icon="more" label={`Options for ${name}`} onPress={() => onOpenMenu(id)} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.xxl, marginBottom: 2 },
  name: { flexShrink: 1 },
  miniatureArea: { flex: 1, marginTop: spacing.md },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
