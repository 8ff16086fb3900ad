import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getComparisonColor, MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '../../../entities/comparison';
import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { contentColumnStyle } from '../../components/ScrollContent';
import { Typography } from '../../components/Typography';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { spacing } from '../../styles/theme';
import { TimetableChoiceRow } from './TimetableChoiceRow';

export const CompareChoiceScreen = (): ReactElement => {
  const navigation = useNavigation();
  const timetables = useTimetableStore((state) => state.timetables);
  const [timetableIds, setTimetableIds] = useState(
    timetables.length === MIN_COMPARED_COUNT ? timetables.map(({ id }) => id) : [],
  );

  const toggleTimetable = (id: string) =>
    setTimetableIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  return (
    <Screen appBar={<AppBar title="Compare" left={<BackButton />} />}>
      <FlatList
        data={timetables}
        extraData={timetableIds}
        contentContainerStyle={contentColumnStyle}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Typography color="secondaryText" style={styles.introduction}>
            Choose two to four timetables to see when everyone is free.
          </Typography>
        }
        renderItem={({ item }) => {
          const index = timetableIds.indexOf(item.id);
          return (
            <TimetableChoiceRow
              timetable={item}
              color={index === -1 ? null : getComparisonColor(index)}
              isDisabled={index === -1 && timetableIds.length === MAX_COMPARED_COUNT}
              onPress={() => toggleTimetable(item.id)}
            />
          );
        }}
      />
      <View style={[contentColumnStyle, styles.footer]}>
        <Button
          label="Find free time"
          isDisabled={timetableIds.length < MIN_COMPARED_COUNT}
          onPress={() => navigation.navigate('Compare', { timetableIds })}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.sm },
  footer: { flexGrow: 0, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
