import { useCallback, useSyncExternalStore } from 'react';
import { useFormContext } from 'react-hook-form';

import type { EventDraft } from '../../../../entities/eventDraft';

/** Renders the caller only when the message changes, whereas `fieldState.error` renders every field on each submit. */
export const useFieldError = (name: keyof EventDraft): string | undefined => {
  const { subscribe, getFieldState } = useFormContext<EventDraft>();
  const subscribeToErrors = useCallback(
    (callback: () => void) => subscribe({ formState: { errors: true }, callback }),
    [subscribe],
  );

  return useSyncExternalStore(subscribeToErrors, () => getFieldState(name).error?.message);
};
