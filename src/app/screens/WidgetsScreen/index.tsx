import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getWallClockTime } from '../../../entities/wallClock';
import type { WidgetKind } from '../../../entities/widgetTimetable';
import { findWidgetState } from '../../../formats/widgetSnapshot/widgetState';
import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../contexts/ServiceContext';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles/theme';
import { HelpSection } from './HelpSection';
import { NextEventPreview } from './NextEventPreview';
import { TodayPreview } from './TodayPreview';
import { WeekPreview } from './WeekPreview';
import { WidgetSection } from './WidgetSection';

export const WidgetsScreen = (): ReactElement => {
  const { deviceSettings, widgetService } = useServices();
  const { snapshot, hasFailedWrite } = useStore(widgetService.store);
  const now = getWallClockTime(useNow().getTime(), deviceSettings.getTimeZone());
  const findState = (kind: WidgetKind) => snapshot && findWidgetState(snapshot, snapshot.timetableIds[kind], now);

  // A link can open this screen before the delayed first snapshot exists.
  useEffect(() => {
    if (!snapshot) void widgetService.syncWidgets();
  }, [snapshot, widgetService]);

  return (
    <Screen isGrouped appBar={<AppBar title="Widgets" left={<BackButton />} />}>
      {hasFailedWrite && (
        <Banner
          tone="danger"
          icon="warning"
          text="Your widgets aren’t up to date"
          action={{ label: 'Retry', onPress: widgetService.syncWidgets }}
        />
      )}
      <ScrollContent contentStyle={styles.sections}>
        <WidgetSection kind="week" name="Week">
          <WeekPreview state={findState('week')} />
        </WidgetSection>
        <WidgetSection kind="today" name="Today">
          <TodayPreview state={findState('today')} />
        </WidgetSection>
        <WidgetSection kind="lock" name="Next event">
          <NextEventPreview state={findState('lock')} />
        </WidgetSection>
        <HelpSection />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, paddingTop: spacing.screenMargin },
});
