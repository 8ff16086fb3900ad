import type { ReactElement } from 'react';

import type { WeekView } from '../../../../entities/weekView';
import { useSheetState } from '../../../hooks/useSheetState';
import { ToolbarButton } from '../ToolbarButton';
import { ZoomSheet } from '.';

export const ZoomButton = ({ view }: { view: WeekView }): ReactElement => {
  const sheet = useSheetState();
  const isZoomed = view.timetable.zoomRanges.length > 0;

  return (
    <>
      <ToolbarButton
        icon="zoom"
        label="Zoom"
        isActive={isZoomed}
        valueText={isZoomed ? 'On' : 'Off'}
        onPress={() => sheet.open()}
      />
      {/* Until the first opening, the form would only delay the grid's first paint. */}
      {sheet.key > 0 && <ZoomSheet isOpen={sheet.isOpen} view={view} onClose={sheet.close} />}
    </>
  );
};
