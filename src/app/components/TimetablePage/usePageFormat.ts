import { useMemo } from 'react';

import { useHour24 } from '../../hooks/useHour24';
import { useSettings } from '../../hooks/useSettings';
import type { PageFormat } from './eventListLayout';

export const usePageFormat = (): PageFormat => {
  const { weekStart } = useSettings();
  const hour24 = useHour24();

  return useMemo(() => ({ weekStart, hour24 }), [weekStart, hour24]);
};
