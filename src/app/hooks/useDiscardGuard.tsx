import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../components/ConfirmDialog';

type DiscardGuard = {
  /** Calls `exit` at once if there are no changes, otherwise after the user agrees to discard them. */
  requestExit: (exit: () => void) => void;
  /** The caller renders it. */
  discardDialog: ReactElement;
};

export const useDiscardGuard = (hasChanges: boolean): DiscardGuard => {
  const [pendingExit, setPendingExit] = useState<(() => void) | null>(null);

  const discardChanges = () => {
    setPendingExit(null);
    pendingExit?.();
  };

  return {
    requestExit: (exit) => (hasChanges ? setPendingExit(() => exit) : exit()),
    discardDialog: (
      <ConfirmDialog
        isOpen={pendingExit !== null}
        title="Discard changes?"
        message="Your changes haven’t been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setPendingExit(null)}
      />
    ),
  };
};
