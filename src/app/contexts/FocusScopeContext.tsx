import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useContext,
  useEffect,
  useRef,
} from 'react';
import type { HostInstance, View } from 'react-native';

import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';

const LastPressedContext = createContext<RefObject<HostInstance | null>>({ current: null });

/** Returns the screen reader's focus to the last pressed control in `children` when a modal stops covering them. */
export const FocusScope = ({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactElement => {
  const lastPressedRef = useRef<HostInstance>(null);
  useScreenReaderFocus(lastPressedRef, !isCovered);

  return <LastPressedContext value={lastPressedRef}>{children}</LastPressedContext>;
};

/** A control that calls no hook, such as a block, sets this to its view. */
export const useLastPressedRef = (): RefObject<HostInstance | null> => useContext(LastPressedContext);

/** A control attaches `controlRef` to its view and calls `recordPress` when it is activated. */
export const useFocusReturn = (): { controlRef: RefObject<View | null>; recordPress: () => void } => {
  const lastPressedRef = useLastPressedRef();
  const controlRef = useRef<View>(null);

  useEffect(() => {
    const control = controlRef.current;
    return () => {
      if (lastPressedRef.current === control) lastPressedRef.current = null;
    };
  }, [lastPressedRef]);

  return {
    controlRef,
    recordPress: () => {
      lastPressedRef.current = controlRef.current;
    },
  };
};
