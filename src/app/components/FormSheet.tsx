import type { PropsWithChildren, ReactElement } from 'react';

import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useDraftRegistration } from '../hooks/useDraftRegistration';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';

type Props = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  confirm: { label: string; onPress: () => void };
  /** Makes Cancel, the backdrop, a swipe down and Android's back button ask before calling `onClose`. */
  hasChanges: boolean;
  onClose: () => void;
}>;

export const FormSheet = ({ isOpen, title, confirm, hasChanges, onClose, children }: Props): ReactElement => {
  const { requestExit, discardDialog } = useDiscardGuard(hasChanges);
  useDraftRegistration(isOpen && hasChanges);
  const requestClose = () => requestExit(onClose);

  return (
    <>
      <Sheet
        isOpen={isOpen}
        label={title}
        header={<SheetHeader title={title} onCancel={requestClose} confirm={confirm} />}
        onRequestClose={requestClose}
      >
        {children}
      </Sheet>
      {discardDialog}
    </>
  );
};
