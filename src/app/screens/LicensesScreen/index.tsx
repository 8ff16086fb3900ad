import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import licenses from '../../assets/licenses.json';
import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { contentColumnStyle } from '../../components/ScrollContent';
import { Typography } from '../../components/Typography';
import { spacing } from '../../styles/theme';

export const LicensesScreen = (): ReactElement => {
  const navigation = useNavigation();

  return (
    <Screen appBar={<AppBar title="Licenses" left={<BackButton />} />}>
      <FlatList
        data={licenses.libraries}
        renderItem={({ item }) => (
          <ListRow
            label={item.name}
            description={item.license}
            hasChevron
            onPress={() => navigation.navigate('LicenseText', item)}
          />
        )}
        initialNumToRender={20}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Typography color="secondaryText" style={styles.introduction}>
            Sketchweek is made with this open-source work.
          </Typography>
        }
        contentContainerStyle={contentColumnStyle}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.sm },
});
