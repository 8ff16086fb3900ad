import { type ComponentProps, type ReactElement, useState } from 'react';

import { Sheet } from '../../../components/Sheet';
import { useHasOpenModal } from '../../../contexts/ModalStackContext';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { SidePane } from './SidePane';

export const EditorFrame = ({ isOpen, ...frameProps }: ComponentProps<typeof Sheet>): ReactElement | null => {
  const isTablet = useIsTablet();
  const hasOpenModal = useHasOpenModal();
  const [isSheet, setIsSheet] = useState(!isTablet);

  if (isSheet && isTablet) setIsSheet(false);
  // When the window narrows, a new sheet would cover the dialog or the review that the pane has opened.
  if (!isSheet && !isTablet && !hasOpenModal) setIsSheet(true);

  if (isSheet) return <Sheet isOpen={isOpen} {...frameProps} />;
  return isOpen && isTablet ? <SidePane {...frameProps} /> : null;
};
