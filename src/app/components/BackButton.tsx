import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from './IconButton';

export const BackButton = (): ReactElement => {
  const navigation = useNavigation();

  return <IconButton icon="back" label="Back" onPress={navigation.goBack} />;
};
