import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import licenses from '../../assets/licenses.json';
import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { Screen } from '../../components/Screen';
import { contentColumnStyle } from '../../components/ScrollContent';
import { Typography } from '../../components/Typography';
import type { RootStackParamList } from '../../navigation/routes';
import { spacing } from '../../styles/theme';

export const LicenseTextScreen = ({
  route,
}: NativeStackScreenProps<RootStackParamList, 'LicenseText'>): ReactElement => {
  const { name, license, paragraphIndices } = route.params;

  return (
    <Screen appBar={<AppBar title={name} subtitle={license} left={<BackButton />} />}>
      <FlatList
        data={paragraphIndices}
        renderItem={({ item }) => <Typography selectable>{licenses.paragraphs[item]}</Typography>}
        contentContainerStyle={[contentColumnStyle, styles.paragraphs]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, paddingTop: spacing.md },
});
