import { type ReactElement, useMemo, useState } from 'react';

import { getDefaultPaperName, type Orientation, PAPER_NAMES } from '../../../entities/paper';
import { listRotationWeeks } from '../../../entities/rotation';
import type { Timetable } from '../../../entities/timetable';
import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { OmittedEventsBanner } from '../../components/PagePreview/OmittedEventsBanner';
import { createPage, getCaptureSource } from '../../components/PagePreview/page';
import { PreviewScreen } from '../../components/PreviewScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { layoutPage } from '../../components/TimetablePage/pageLayout';
import { getPaperPageSize } from '../../components/TimetablePage/pageSize';
import { usePageFormat } from '../../components/TimetablePage/usePageFormat';
import { useServices } from '../../contexts/ServiceContext';
import { useOutputAction } from '../../hooks/useOutputAction';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { PagesPreview } from './PagesPreview';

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
  const format = usePageFormat();
  const pages = useMemo(() => {
    const size = getPaperPageSize({ paperName, orientation });
    return listRotationWeeks(timetable.rotationWeekCount).map((weekIndex) =>
      createPage(layoutPage(timetable, size, format, weekIndex)),
    );
  }, [timetable, paperName, orientation, format]);

  const printAction = useOutputAction({
    operation: 'pdf.print',
    failureText: 'Couldn’t print. Try again',
    run: () => pageService.printPdf(pages.map(getCaptureSource), timetable.name, pageSetup),
  });
  const shareAction = useOutputAction({
    operation: 'pdf.share',
    failureText: 'Couldn’t share the PDF. Try again',
    run: () => pageService.sharePdf(pages.map(getCaptureSource), timetable.name, pageSetup),
  });
  const isPending = printAction.isPending || shareAction.isPending;

  const previewLabel = `Preview, ${paperName}, ${orientation}`;
  return (
    <PreviewScreen
      title="Print"
      subtitle={timetable.name}
      preview={<PagesPreview pages={pages} label={previewLabel} />}
      secondaryOutput={{ icon: 'share', label: 'Share PDF', action: shareAction }}
      primaryOutput={{ icon: 'print', label: 'Print', action: printAction }}
    >
      <OmittedEventsBanner pages={pages} />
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
    </PreviewScreen>
  );
};

export const PrintScreen = (): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);

  return timetable ? <PrintContent timetable={timetable} /> : null;
};
