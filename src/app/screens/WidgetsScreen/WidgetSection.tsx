import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WidgetKind } from '../../../entities/widgetTimetable';
import { PickerRow } from '../../components/PickerRow';
import { Select } from '../../components/Select';
import { MaxFontScaleContext } from '../../contexts/MaxFontScaleContext';
import { useServices } from '../../contexts/ServiceContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useSettings } from '../../hooks/useSettings';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { radii, spacing } from '../../styles/theme';
import { Wallpaper } from './Wallpaper';

/** A widget has a fixed size, so larger text would only be cut off. */
const MAX_WIDGET_FONT_SCALE = 1.3;
const NO_TIMETABLE_OPTION = { value: '', label: 'None' };

/** The choice of a widget's timetable, with `children` as its preview. */
export const WidgetSection = ({
  kind,
  name,
  children,
}: PropsWithChildren<{ kind: WidgetKind; name: string }>): ReactElement => {
  const { colors } = useTheme();
  const { widgetService } = useServices();
  const timetables = useTimetableStore((state) => state.timetables);
  const timetableId = useSettings().widgetTimetable[kind];
  const options = [
    NO_TIMETABLE_OPTION,
    ...timetables.map((timetable) => ({ value: timetable.id, label: timetable.name })),
  ];
  const selectedOption = options.find(({ value }) => value === timetableId) ?? NO_TIMETABLE_OPTION;

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <View style={styles.choice}>
        <PickerRow label={name} text={selectedOption.label}>
          <Select
            label={`${name} timetable`}
            options={options}
            value={selectedOption.value}
            onChange={(value) => widgetService.assignTimetable(kind, value || null)}
          />
        </PickerRow>
      </View>
      <View role="group" aria-label={`${name} preview`} style={styles.preview}>
        <Wallpaper />
        <MaxFontScaleContext value={MAX_WIDGET_FONT_SCALE}>{children}</MaxFontScaleContext>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  choice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  preview: { alignItems: 'center', padding: spacing.lg },
});
