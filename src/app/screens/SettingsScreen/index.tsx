import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { UnreadableRecordBanner } from '../../components/UnreadableRecordBanner';
import { spacing } from '../../styles/theme';
import { AppearanceSection } from './AppearanceSection';
import { AppSection } from './AppSection';
import { WeekAndTimeSection } from './WeekAndTimeSection';
import { WidgetsSection } from './WidgetsSection';

export const SettingsScreen = (): ReactElement => (
  <Screen isGrouped appBar={<AppBar title="Settings" left={<BackButton />} />}>
    <UnreadableRecordBanner kind="settings" />
    <ScrollContent contentStyle={styles.sections}>
      <WeekAndTimeSection />
      <AppearanceSection />
      <WidgetsSection />
      <AppSection />
    </ScrollContent>
  </Screen>
);

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, paddingTop: spacing.screenMargin },
});
