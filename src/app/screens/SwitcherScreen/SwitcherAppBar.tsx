import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Mark from '../../assets/mark.svg';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../styles/theme';

/** In a narrower window, enlarged text needs the width of the mark to show the whole title beside "Compare". */
const MIN_WIDTH_WITH_MARK = 360;

export const SwitcherAppBar = ({ canCompare }: { canCompare: boolean }): ReactElement => {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isCrowded = canCompare && fontScale > 1 && width < MIN_WIDTH_WITH_MARK;

  return (
    <AppBar
      title="Timetables"
      left={
        !isCrowded && (
          <View style={styles.mark}>
            <Mark width={28} height={28} aria-hidden />
          </View>
        )
      }
      right={
        <>
          {canCompare && <Button variant="text" label="Compare" onPress={() => navigation.navigate('CompareChoice')} />}
          <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  mark: { paddingLeft: spacing.md, paddingRight: spacing.xs },
});
