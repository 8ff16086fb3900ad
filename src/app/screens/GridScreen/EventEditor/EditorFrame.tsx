import type { ComponentProps, ReactElement } from 'react';

import { Sheet } from '../../../components/Sheet';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { SidePane } from './SidePane';

export const EditorFrame = ({ isOpen, ...frameProps }: ComponentProps<typeof Sheet>): ReactElement | null => {
  const isTablet = useIsTablet();

  if (!isTablet) return <Sheet isOpen={isOpen} {...frameProps} />;
  return isOpen ? <SidePane {...frameProps} /> : null;
};
