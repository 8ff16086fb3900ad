import type { ComponentProps, ReactElement } from 'react';

import { Sheet } from '../../../components/Sheet';
import { SheetHeader } from '../../../components/SheetHeader';
import { GroupReviewList } from './GroupReviewList';

const TITLE = 'Apply to group';

type Props = ComponentProps<typeof GroupReviewList> & { isOpen: boolean; onClose: () => void };

export const GroupReview = ({ isOpen, onClose, onApply, ...listProps }: Props): ReactElement => {
  // Closing first uncovers the editor, which shows a refusal.
  const applySelection = (selectedIds: string[]) => {
    onClose();
    onApply(selectedIds);
  };

  return (
    <Sheet
      isOpen={isOpen}
      label={TITLE}
      header={<SheetHeader title={TITLE} onCancel={onClose} />}
      onRequestClose={onClose}
    >
      <GroupReviewList {...listProps} onApply={applySelection} />
    </Sheet>
  );
};
