import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DiagnosticEntry } from '../../../entities/diagnostics';
import { getMinuteOfDay } from '../../../entities/minute';
import { formatTime } from '../../../entities/worklets/time';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Typography } from '../../components/Typography';
import { MaxFontScaleContext } from '../../contexts/MaxFontScaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useHour24 } from '../../hooks/useHour24';
import { spacing } from '../../styles/theme';

/** An operation name and a stack frame have no spaces to wrap at. */
const MAX_IDENTIFIER_FONT_SCALE = 1.3;

export const EntryCard = ({ entry }: { entry: DiagnosticEntry }): ReactElement => {
  const { colors } = useTheme();
  const hour24 = useHour24();
  const [isExpanded, setIsExpanded] = useState(false);
  const date = new Date(entry.time);
  const timeText = `${lightFormat(date, 'yyyy-MM-dd')}, ${formatTime(getMinuteOfDay(date), hour24)}`;

  return (
    <MaxFontScaleContext value={MAX_IDENTIFIER_FONT_SCALE}>
      <ListSection isCard>
        <ListRow
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          label={entry.operation}
          description={`${entry.errorName} · ${timeText}`}
          accessory={<Icon name={isExpanded ? 'chevronDown' : 'chevronRight'} size={20} color={colors.secondaryText} />}
        />

        {isExpanded && (
          <Typography variant="caption" color="secondaryText" selectable style={styles.stack}>
            {entry.stackFrames.join('\n') || 'No further details'}
          </Typography>
        )}
      </ListSection>
    </MaxFontScaleContext>
  );
};

const styles = StyleSheet.create({
  stack: { paddingVertical: spacing.md },
});
