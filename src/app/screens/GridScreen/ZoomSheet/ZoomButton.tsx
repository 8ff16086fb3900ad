import { type ReactElement, useState } from 'react';

import type { Timetable } from '../../../../entities/timetable';
import { ToolbarButton } from '../ToolbarButton';
import { ZoomSheet } from '.';

export const ZoomButton = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isZoomed = timetable.zoomRanges.length > 0;

  return (
    <>
      <ToolbarButton
        icon="zoom"
        label="Zoom"
        isActive={isZoomed}
        valueText={isZoomed ? 'On' : 'Off'}
        onPress={() => setIsSheetOpen(true)}
      />
      <ZoomSheet isOpen={isSheetOpen} timetable={timetable} onClose={() => setIsSheetOpen(false)} />
    </>
  );
};
