import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useDraftRegistration } from '../hooks/useDraftRegistration';
import { AppBar } from './AppBar';
import { BackButton } from './BackButton';
import { Button } from './Button';
import { Screen } from './Screen';

type Props = PropsWithChildren<{
  title: string;
  confirm: { label: string; onPress: () => void; isDisabled?: boolean };
  /** Makes the Back button, Android's back button and the iOS back swipe ask before leaving. */
  hasChanges: boolean;
  /** Goes back without asking when it becomes true. */
  isSaved?: boolean;
}>;

export const FormScreen = ({ title, confirm, hasChanges, isSaved, children }: Props): ReactElement => {
  const navigation = useNavigation();
  const { requestExit, discardDialog } = useDiscardGuard(hasChanges);
  useDraftRegistration(hasChanges && !isSaved);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => requestExit(() => navigation.dispatch(data.action)));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen appBar={<AppBar title={title} left={<BackButton />} right={<Button variant="text" {...confirm} />} />}>
        {children}
        {discardDialog}
      </Screen>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
