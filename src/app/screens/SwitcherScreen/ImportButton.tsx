import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../components/Button';
import { useFileImport } from '../../hooks/useFileImport';

export const ImportButton = ({ style }: { style: StyleProp<ViewStyle> }): ReactElement => {
  const navigation = useNavigation();
  const { startImport, isImporting, dialogs } = useFileImport(() => navigation.navigate('ImportPreview'));

  return (
    <>
      <Button variant="card" label="Import file" isBusy={isImporting} onPress={startImport} style={style} />
      {dialogs}
    </>
  );
};
