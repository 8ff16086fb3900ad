export type RootStackParamList = {
  Switcher: undefined;
  Grid: undefined;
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
