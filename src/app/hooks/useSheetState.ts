import { useState } from 'react';

type SheetState<Subject> = {
  /** The `key` of the sheet. It changes on each opening, which gives the sheet a new form. */
  key: number;
  isOpen: boolean;
  /** The argument of the last `open` call. It outlives `close`, for the exit animation. */
  subject: Subject | undefined;
  open: (subject?: Subject) => void;
  close: () => void;
};

/** The state of a sheet that edits one `Subject` at a time. */
export const useSheetState = <Subject>(): SheetState<Subject> => {
  const [state, setState] = useState({ key: 0, isOpen: false, subject: undefined as Subject | undefined });

  return {
    ...state,
    open: (subject) => setState(({ key }) => ({ key: key + 1, isOpen: true, subject })),
    close: () => setState((current) => ({ ...current, isOpen: false })),
  };
};
