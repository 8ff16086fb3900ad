import { type ReactElement, useState } from 'react';

import type { WeekView } from '../../../../entities/weekView';
import { ToolbarButton } from '../ToolbarButton';
import { ZoomSheet } from '.';

export const ZoomButton = ({ view }: { view: WeekView }): ReactElement => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isZoomed = view.timetable.zoomRanges.length > 0;

  return (
    <>
      <ToolbarButton
        icon="zoom"
        label="Zoom"
        isActive={isZoomed}
        valueText={isZoomed ? 'On' : 'Off'}
        onPress={() => setIsSheetOpen(true)}
      />
      <ZoomSheet isOpen={isSheetOpen} view={view} onClose={() => setIsSheetOpen(false)} />
    </>
  );
};
