import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { expandToAllEvents, listHiddenEvents } from '../../../entities/visibleEvents';
import { Banner } from '../../components/Banner';
import type { EditorTarget } from './editorTarget';
import { InteractiveGrid } from './InteractiveGrid';
import type { ShownWeek } from './useShownWeek';

const describeHiddenEvents = (count: number, isExpanded: boolean): string => {
  if (isExpanded) return `Showing ${count === 1 ? '1 event' : `${count} events`} outside this view`;
  return `${count === 1 ? '1 event is' : `${count} events are`} outside this view`;
};

type Props = { week: ShownWeek; editorTarget: EditorTarget | null; onOpenEditor: (target: EditorTarget) => void };

/** Fills the free space with the grid. "Show" extends the view without editing the timetable, so it works when locked. */
export const GridViewport = ({ week, editorTarget, onOpenEditor }: Props): ReactElement => {
  const { timetable } = week.view;
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = listHiddenEvents(timetable).length;
  if (isExpanded && hiddenCount === 0) setIsExpanded(false);
  const shownTimetable = useMemo(
    () => (isExpanded ? expandToAllEvents(timetable) : timetable),
    [timetable, isExpanded],
  );

  return (
    <>
      {hiddenCount > 0 && (
        <Banner
          icon="hidden"
          text={describeHiddenEvents(hiddenCount, isExpanded)}
          action={{ label: isExpanded ? 'Hide' : 'Show', onPress: () => setIsExpanded(!isExpanded) }}
        />
      )}
      <View
        testID="grid-viewport"
        style={styles.viewport}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
      >
        {size && (
          <InteractiveGrid
            timetable={shownTimetable}
            week={week}
            width={size.width}
            height={size.height}
            editorTarget={editorTarget}
            onOpenEditor={onOpenEditor}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
