import { useDrawerStatus } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Mark from '../assets/mark.svg';
import { Divider } from '../components/Divider';
import { FocusedHeading } from '../components/FocusedHeading';
import { ListRow } from '../components/ListRow';
import { MaxFontScaleContext } from '../contexts/MaxFontScaleContext';
import { useServices } from '../contexts/ServiceContext';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../styles/theme';
import { DrawerTimetableList } from './DrawerTimetableList';

export const DrawerContent = ({ onClose }: { onClose: () => void }): ReactElement => {
  const navigation = useNavigation();
  const { timetableService } = useServices();
  const { top, bottom, left } = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';

  const openScreen = (name: 'Presets' | 'Settings') => {
    onClose();
    navigation.navigate(name);
  };

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      collapsable={false}
      style={[styles.drawer, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <View style={styles.header}>
        <Mark width={28} height={28} aria-hidden />
        <FocusedHeading isActive={isOpen} variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Sketchweek
        </FocusedHeading>
      </View>
      <DrawerTimetableList onOpened={onClose} />
      <View style={styles.links}>
        <Divider />
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <ListRow icon="timetables" label="All timetables" onPress={timetableService.closeTimetable} />
          <ListRow icon="presets" label="Presets" onPress={() => openScreen('Presets')} />
          <ListRow icon="settings" label="Settings" onPress={() => openScreen('Settings')} />
        </MaxFontScaleContext>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.appBar,
    paddingHorizontal: spacing.screenMargin,
  },
  links: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.sm },
});
