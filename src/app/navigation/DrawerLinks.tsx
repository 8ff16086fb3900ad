import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../components/Divider';
import { ListRow } from '../components/ListRow';
import { MaxFontScaleContext } from '../contexts/MaxFontScaleContext';
import { useServices } from '../contexts/ServiceContext';
import { MAX_BAR_FONT_SCALE, spacing } from '../styles/theme';

export const DrawerLinks = ({ onClose }: { onClose: () => void }): ReactElement => {
  const navigation = useNavigation();
  const { timetableService } = useServices();

  const openScreen = (name: 'Presets' | 'Settings') => {
    onClose();
    navigation.navigate(name);
  };

  return (
    <View style={styles.links}>
      <Divider />
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <ListRow icon="timetables" label="All timetables" onPress={timetableService.closeTimetable} />
        <ListRow icon="presets" label="Presets" onPress={() => openScreen('Presets')} />
        <ListRow icon="settings" label="Settings" onPress={() => openScreen('Settings')} />
      </MaxFontScaleContext>
    </View>
  );
};

const styles = StyleSheet.create({
  links: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.sm },
});
