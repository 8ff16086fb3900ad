import { type ReactElement, useState } from 'react';

import { getDefaultPaperName, type Orientation, PAPER_NAMES } from '../../entities/paper';
import type { Timetable } from '../../entities/timetable';
import { selectOpenTimetable } from '../../usecases/timetableStore';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { PagePreview } from '../components/PagePreview';
import { OmittedEventsBanner } from '../components/PagePreview/OmittedEventsBanner';
import { usePageCapture } from '../components/PagePreview/usePageCapture';
import { PreviewScreen } from '../components/PreviewScreen';
import { SegmentedControl } from '../components/SegmentedControl';
import { getPaperPageSize } from '../components/TimetablePage/pageSize';
import { usePageLayout } from '../components/TimetablePage/usePageLayout';
import { useServices } from '../contexts/ServiceContext';
import { useOutputAction } from '../hooks/useOutputAction';
import { useTimetableStore } from '../hooks/useTimetableStore';

const PAPER_OPTIONS = PAPER_NAMES.map((name) => ({ value: name, label: name }));
const ORIENTATION_OPTIONS = [
  { value: 'portrait', label: 'Portrait' },
  { value: 'landscape', label: 'Landscape' },
] as const;

const PrintContent = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const { deviceSettings, pageService } = useServices();
  const [paperName, setPaperName] = useState(() => getDefaultPaperName(deviceSettings.getRegionCode()));
  const [orientation, setOrientation] = useState<Orientation>('portrait');
  const pageSetup = { paperName, orientation };
  const layout = usePageLayout(timetable, getPaperPageSize(pageSetup));
  const { captureRef, getCaptureSource } = usePageCapture(layout.size);

  const printAction = useOutputAction({
    operation: 'pdf.print',
    failureText: 'Couldn’t print. Try again',
    run: () => pageService.printPdf(getCaptureSource(), timetable.name, pageSetup),
  });
  const shareAction = useOutputAction({
    operation: 'pdf.share',
    failureText: 'Couldn’t share the PDF. Try again',
    run: () => pageService.sharePdf(getCaptureSource(), timetable.name, pageSetup),
  });
  const isPending = printAction.isPending || shareAction.isPending;

  const previewLabel = `Preview, ${paperName}, ${orientation}`;
  return (
    <PreviewScreen
      title="Print"
      subtitle={timetable.name}
      preview={<PagePreview layout={layout} colorScheme="light" label={previewLabel} captureRef={captureRef} />}
    >
      <OmittedEventsBanner layout={layout} />
      <SegmentedControl
        label="Paper"
        options={PAPER_OPTIONS}
        value={paperName}
        onChange={setPaperName}
        isDisabled={isPending}
      />
      <SegmentedControl
        label="Orientation"
        options={ORIENTATION_OPTIONS}
        value={orientation}
        onChange={setOrientation}
        isDisabled={isPending}
      />
      <ButtonRow>
        <Button
          variant="tonal"
          icon="share"
          label="Share PDF"
          isBusy={shareAction.isPending}
          isDisabled={isPending}
          onPress={shareAction.start}
        />
        <Button
          icon="print"
          label="Print"
          isBusy={printAction.isPending}
          isDisabled={isPending}
          onPress={printAction.start}
        />
      </ButtonRow>
    </PreviewScreen>
  );
};

export const PrintScreen = (): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);

  return timetable ? <PrintContent timetable={timetable} /> : null;
};
