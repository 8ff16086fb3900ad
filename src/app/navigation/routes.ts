import type { TimetableDetails } from '../../entities/timetable';

export type RootStackParamList = {
  Switcher: undefined;
  Grid: undefined;
  NewTimetable: undefined;
  NewTimetablePeriods: { details: TimetableDetails };
  TimetableSettings: undefined;
  PeriodBuilder: undefined;
  Rotation: undefined;
  Term: undefined;
  DaysOff: undefined;
  Alerts: undefined;
  Presets: undefined;
  CompareChoice: undefined;
  Compare: { timetableIds: string[] };
  Share: undefined;
  Print: undefined;
  Image: undefined;
  CalendarExport: undefined;
  ImportPreview: undefined;
  Settings: undefined;
  Widgets: undefined;
  Diagnostics: undefined;
  About: undefined;
  Licenses: undefined;
  LicenseText: { name: string; license: string; paragraphIndices: number[] };
};

export type GridDrawerParamList = {
  OpenTimetable: undefined;
};

// Types `useNavigation()` throughout the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
