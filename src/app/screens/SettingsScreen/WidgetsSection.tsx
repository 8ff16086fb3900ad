import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';

export const WidgetsSection = (): ReactElement => {
  const navigation = useNavigation();

  return (
    <ListSection title="At a glance" isCard>
      <ListRow
        icon="widgets"
        label="Widgets"
        description="Week, Today and Next event"
        hasChevron
        onPress={() => navigation.navigate('Widgets')}
      />
    </ListSection>
  );
};
