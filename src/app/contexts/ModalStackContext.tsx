import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { FocusScope } from './FocusScopeContext';

const ModalIdsContext = createContext<string[]>([]);
const SetModalIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {});

/**
 * Hosts sheets and dialogs, and hides `children` from screen readers while one is open. `aria-modal` cannot do that:
 * Android ignores it, and iOS applies it only to sibling views.
 */
export const ModalStackProvider = ({ children }: PropsWithChildren): ReactElement => {
  const [modalIds, setModalIds] = useState<string[]>([]);
  const isCovered = modalIds.length > 0;

  return (
    <SetModalIdsContext value={setModalIds}>
      <ModalIdsContext value={modalIds}>
        <Portal.Host>
          <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
            <FocusScope isCovered={isCovered}>{children}</FocusScope>
          </View>
        </Portal.Host>
      </ModalIdsContext>
    </SetModalIdsContext>
  );
};

/** Keeps the calling modal on the stack while `isOpen`, and returns whether it is the topmost one. */
export const useIsTopModal = (isOpen: boolean): boolean => {
  const modalId = useId();
  const setModalIds = useContext(SetModalIdsContext);

  useLayoutEffect(() => {
    if (!isOpen) return;

    setModalIds((ids) => [...ids, modalId]);
    return () => setModalIds((ids) => ids.filter((id) => id !== modalId));
  }, [isOpen, modalId, setModalIds]);

  return useContext(ModalIdsContext).at(-1) === modalId;
};

export const useHasOpenModal = (): boolean => useContext(ModalIdsContext).length > 0;

const styles = StyleSheet.create({
  content: { flex: 1 },
});
