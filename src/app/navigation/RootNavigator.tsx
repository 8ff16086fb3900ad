import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { ModalStackProvider } from '../contexts/ModalStackContext';
import { useServices } from '../contexts/ServiceContext';
import { useTheme } from '../contexts/ThemeContext';
import { useTimetableStore } from '../hooks/useTimetableStore';
import { AboutScreen } from '../screens/AboutScreen';
import { AlertsScreen } from '../screens/AlertsScreen';
import { CalendarExportScreen } from '../screens/CalendarExportScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { CompareChoiceScreen } from '../screens/CompareScreen/CompareChoiceScreen';
import { DaysOffScreen } from '../screens/DaysOffScreen';
import { DiagnosticsScreen } from '../screens/DiagnosticsScreen';
import { ImageScreen } from '../screens/ImageScreen';
import { ImportPreviewScreen } from '../screens/ImportPreviewScreen';
import { NewTimetableScreen } from '../screens/NewTimetableScreen';
import { PeriodBuilderScreen } from '../screens/PeriodBuilderScreen';
import { NewTimetablePeriodsScreen } from '../screens/PeriodBuilderScreen/NewTimetablePeriodsScreen';
import { PresetsScreen } from '../screens/PresetsScreen';
import { PrintScreen } from '../screens/PrintScreen';
import { RotationScreen } from '../screens/RotationScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { SwitcherScreen } from '../screens/SwitcherScreen';
import { TermScreen } from '../screens/TermScreen';
import { TimetableSettingsScreen } from '../screens/TimetableSettingsScreen';
import { WidgetsScreen } from '../screens/WidgetsScreen';
import { createNavigationTheme } from '../styles/navigationTheme';
import { AlertPressHandler } from './AlertPressHandler';
import { GridDrawer } from './GridDrawer';
import { LinkHandler } from './LinkHandler';
import { OpenedFileImporter } from './OpenedFileImporter';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * The store decides the bottom screen: `timetableService.openTimetable` shows the grid and `closeTimetable` the
 * switcher. Neither is a target of `navigate`.
 */
export const RootNavigator = (): ReactElement => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { navigationService } = useServices();
  const navigationKey = useStore(navigationService.store, (state) => state.navigationKey);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();

  const openDestination = () => {
    if (navigationService.takeDestination('widgetSettings')) navigationRef.navigate('Widgets');
    if (navigationService.takeDestination('importPreview')) navigationRef.navigate('ImportPreview');
  };
  const openTimetableId = useTimetableStore((state) => state.openTimetableId);

  return (
    <NavigationContainer
      key={navigationKey}
      ref={navigationRef}
      onReady={openDestination}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <ModalStackProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {openTimetableId !== null ? (
            <Stack.Screen name="Grid" component={GridDrawer} options={{ gestureEnabled: false }} />
          ) : (
            <Stack.Screen name="Switcher" component={SwitcherScreen} options={{ animationTypeForReplace: 'pop' }} />
          )}
          {/* A change of `navigationKey` removes the screens of this group, which belong to the timetable that was open. */}
          <Stack.Group navigationKey={openTimetableId ?? 'switcher'}>
            <Stack.Screen name="NewTimetable" component={NewTimetableScreen} />
            <Stack.Screen name="NewTimetablePeriods" component={NewTimetablePeriodsScreen} />
            <Stack.Screen name="TimetableSettings" component={TimetableSettingsScreen} />
            <Stack.Screen name="PeriodBuilder" component={PeriodBuilderScreen} />
            <Stack.Screen name="Rotation" component={RotationScreen} />
            <Stack.Screen name="Term" component={TermScreen} />
            <Stack.Screen name="DaysOff" component={DaysOffScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="CompareChoice" component={CompareChoiceScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Presets" component={PresetsScreen} />
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen name="Print" component={PrintScreen} />
            <Stack.Screen name="Image" component={ImageScreen} />
            <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Widgets" component={WidgetsScreen} />
            <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            {/* `getComponent` defers loading the license texts until one of these screens opens. */}
            <Stack.Screen name="Licenses" getComponent={() => require('../screens/LicensesScreen').LicensesScreen} />
            <Stack.Screen
              name="LicenseText"
              getComponent={() => require('../screens/LicensesScreen/LicenseTextScreen').LicenseTextScreen}
            />
            <Stack.Screen name="CalendarExport" component={CalendarExportScreen} />
          </Stack.Group>
        </Stack.Navigator>
        <AlertPressHandler />
        <LinkHandler />
        <OpenedFileImporter />
      </ModalStackProvider>
    </NavigationContainer>
  );
};
