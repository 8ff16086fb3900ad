import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useSettings } from '../../hooks/useSettings';

export const AppSection = (): ReactElement => {
  const navigation = useNavigation();
  const { diagnostics } = useSettings();

  return (
    <ListSection title="App" isCard>
      <ListRow
        icon="diagnostics"
        label="Diagnostics"
        value={diagnostics ? 'On' : 'Off'}
        hasChevron
        onPress={() => navigation.navigate('Diagnostics')}
      />
      <ListRow icon="info" label="About" hasChevron onPress={() => navigation.navigate('About')} />
    </ListSection>
  );
};
