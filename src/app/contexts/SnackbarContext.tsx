import { createContext, type PropsWithChildren, type ReactElement, useContext, useMemo, useState } from 'react';

import { type SnackbarMessage, SnackbarView } from '../components/SnackbarView';

type SnackbarControls = {
  /** Replaces the current message. */
  showSnackbar: (message: SnackbarMessage) => void;
  /** Call it when the action of the current message no longer applies. */
  hideSnackbar: () => void;
};

const SnackbarContext = createContext<SnackbarControls | null>(null);

export const SnackbarProvider = ({ children }: PropsWithChildren): ReactElement => {
  const [current, setCurrent] = useState<{ id: number; message: SnackbarMessage } | null>(null);
  const controls = useMemo<SnackbarControls>(
    () => ({
      showSnackbar: (message) => setCurrent((previous) => ({ id: (previous?.id ?? 0) + 1, message })),
      hideSnackbar: () => setCurrent(null),
    }),
    [],
  );

  // Paper dismisses after running the action, by which time the action may have shown another message.
  const dismissMessage = () => setCurrent((latest) => (latest === current ? null : latest));

  return (
    <SnackbarContext value={controls}>
      {children}
      {/* A new key restarts the timeout. */}
      {current && <SnackbarView key={current.id} {...current.message} onDismiss={dismissMessage} />}
    </SnackbarContext>
  );
};

export const useSnackbar = (): SnackbarControls => {
  const controls = useContext(SnackbarContext);
  if (!controls) throw new Error('useSnackbar requires a SnackbarProvider ancestor.');

  return controls;
};
