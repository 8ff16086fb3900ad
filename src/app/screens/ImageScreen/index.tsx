import { type ReactElement, useMemo, useState } from 'react';

import type { Timetable } from '../../../entities/timetable';
import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { PagePreview } from '../../components/PagePreview';
import { OmittedEventsBanner } from '../../components/PagePreview/OmittedEventsBanner';
import { createPage, getCaptureSource } from '../../components/PagePreview/page';
import { PreviewScreen } from '../../components/PreviewScreen';
import { RotationWeekControl } from '../../components/RotationWeekControl';
import { SegmentedControl } from '../../components/SegmentedControl';
import { layoutPage } from '../../components/TimetablePage/pageLayout';
import { IMAGE_PAGE_SIZE } from '../../components/TimetablePage/pageSize';
import { usePageFormat } from '../../components/TimetablePage/usePageFormat';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useOutputAction } from '../../hooks/useOutputAction';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { PhotoPermissionBanner } from './PhotoPermissionBanner';

const COLOR_SCHEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const ImageContent = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const { pageService } = useServices();
  const { showSnackbar } = useSnackbar();
  const [colorScheme, setColorScheme] = useState(useTheme().colorScheme);
  const [isDenied, setIsDenied] = useState(false);
  const [weekIndex, setWeekIndex] = useState(0);
  const format = usePageFormat();
  const page = useMemo(
    () => createPage(layoutPage(timetable, IMAGE_PAGE_SIZE, format, weekIndex)),
    [timetable, format, weekIndex],
  );
  const { weekName } = page.layout;
  const imageName = weekName ? `${timetable.name} ${weekName}` : timetable.name;

  const saveAction = useOutputAction({
    operation: 'image.save',
    failureText: 'Couldn’t save the image. Try again',
    run: () => pageService.saveImage(getCaptureSource(page), imageName),
    onSuccess: (status) => {
      setIsDenied(status === 'denied');
      if (status === 'saved')
        showSnackbar({ text: weekName ? `Saved ${weekName} to your photos` : 'Saved to your photos' });
    },
  });
  const shareAction = useOutputAction({
    operation: 'image.share',
    failureText: 'Couldn’t share the image. Try again',
    run: () => pageService.shareImage(getCaptureSource(page), imageName),
  });
  const isPending = saveAction.isPending || shareAction.isPending;

  const previewLabel = ['Preview', colorScheme, weekName].filter(Boolean).join(', ');
  return (
    <PreviewScreen
      title="Image"
      subtitle={timetable.name}
      preview={<PagePreview page={page} colorScheme={colorScheme} label={previewLabel} />}
      secondaryOutput={{ icon: 'share', label: 'Share', action: shareAction }}
      primaryOutput={{ icon: 'download', label: isDenied ? 'Try again' : 'Save image', action: saveAction }}
    >
      <OmittedEventsBanner pages={[page]} />
      {isDenied && <PhotoPermissionBanner />}
      <RotationWeekControl
        weekCount={timetable.rotationWeekCount}
        value={weekIndex}
        onChange={setWeekIndex}
        isDisabled={isPending}
      />
      <SegmentedControl
        label="Appearance"
        options={COLOR_SCHEME_OPTIONS}
        value={colorScheme}
        onChange={setColorScheme}
        isDisabled={isPending}
      />
    </PreviewScreen>
  );
};

export const ImageScreen = (): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);

  return timetable ? <ImageContent timetable={timetable} /> : null;
};
