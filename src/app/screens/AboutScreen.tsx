import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import Mark from '../assets/mark.svg';
import { AppBar } from '../components/AppBar';
import { BackButton } from '../components/BackButton';
import { ListRow } from '../components/ListRow';
import { ListSection } from '../components/ListSection';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { Typography } from '../components/Typography';
import { spacing } from '../styles/theme';

const MARK_SIZE = 88;

export const AboutScreen = (): ReactElement => {
  const navigation = useNavigation();

  return (
    <Screen isGrouped appBar={<AppBar title="About" left={<BackButton />} />}>
      <ScrollContent>
        <View style={styles.identity}>
          <Mark width={MARK_SIZE} height={MARK_SIZE} aria-hidden />
          <Typography role="heading" variant="title" style={styles.name}>
            Sketchweek
          </Typography>
          <Typography color="secondaryText" isTabular selectable>
            Version {version}
          </Typography>
          <Typography style={styles.privacy}>
            No account, no tracking. Your timetables stay on this device and in its backups.
          </Typography>
        </View>
        <ListSection isCard>
          <ListRow icon="document" label="Licenses" hasChevron onPress={() => navigation.navigate('Licenses')} />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xxl },
  privacy: { marginTop: spacing.lg, textAlign: 'center' },
  name: { marginTop: spacing.md },
});
