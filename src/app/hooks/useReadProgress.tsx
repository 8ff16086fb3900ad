import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { ReadControl } from '../../usecases/importPreviewService';
import { ProgressDialog } from '../components/ProgressDialog';

type ReadProgress = {
  /** Runs `read`. From its first progress report until it settles, the dialog is open and can cancel it. */
  trackRead: <Output>(read: (control: ReadControl) => Promise<Output>) => Promise<Output>;
  /** The caller renders it. */
  progressDialog: ReactElement;
};

export const useReadProgress = (): ReadProgress => {
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const cancelRead = () => controllerRef.current?.abort();

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    trackRead: (read) => {
      controllerRef.current = new AbortController();
      return read({ signal: controllerRef.current.signal, onProgress: setFraction }).finally(() => setFraction(null));
    },
    progressDialog: <ProgressDialog title="Reading the file…" fraction={fraction} onCancel={cancelRead} />,
  };
};
