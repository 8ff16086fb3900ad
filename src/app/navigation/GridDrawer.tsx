import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
  getDrawerStatusFromState,
} from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { GridScreen } from '../screens/GridScreen';
import { radii } from '../styles/theme';
import { DrawerContent } from './DrawerContent';
import type { GridDrawerParamList } from './routes';

const Drawer = createDrawerNavigator<GridDrawerParamList>();

const renderDrawerContent = ({ navigation }: DrawerContentComponentProps) => (
  <DrawerContent onClose={navigation.closeDrawer} />
);

export const GridDrawer = (): ReactElement => {
  const { colors } = useTheme();

  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={({ navigation }) => ({
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.backdrop,
        // A swipe only closes the drawer: opening it from the edge would compete with drawing in the first column.
        swipeEnabled: getDrawerStatusFromState(navigation.getState()) === 'open',
      })}
    >
      <Drawer.Screen name="OpenTimetable" component={GridScreen} />
    </Drawer.Navigator>
  );
};

const styles = StyleSheet.create({
  drawer: { borderTopRightRadius: radii.card, borderBottomRightRadius: radii.card },
});
