import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';

type Options<Input, Output> = {
  /** The name under which diagnostics record a failure, such as `backup.share`. */
  operation: string;
  /** Shown when `run` rejects. */
  failureText: string;
  /** Must resolve when the user cancels or denies a permission: only a failure rejects. */
  run: (input: Input) => Promise<Output>;
  onSuccess?: (output: Output, input: Input) => void;
};

export type OutputAction<Input> = {
  /** Does nothing while the action is pending. */
  start: (input: Input) => void;
  isPending: boolean;
};

/** An action that hands data to the device or takes it from there: print, save, share, export or import. */
export const useOutputAction = <Input = void, Output = void>({
  operation,
  failureText,
  run,
  onSuccess,
}: Options<Input, Output>): OutputAction<Input> => {
  const { diagnosticsService } = useServices();
  const { showSnackbar } = useSnackbar();
  // `isPending` changes only with the next render, and a second tap can arrive before it.
  const isRunningRef = useRef(false);

  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => run(input),
    onSuccess: (output, input) => onSuccess?.(output, input),
    onError: (error) => {
      diagnosticsService.recordError(operation, error);
      showSnackbar({ text: failureText });
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  const start = (input: Input) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  };

  return { start, isPending };
};
