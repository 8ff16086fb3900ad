import { type ReactElement, useState } from 'react';

import type { Timetable } from '../../../entities/timetable';
import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { PagePreview } from '../../components/PagePreview';
import { OmittedEventsBanner } from '../../components/PagePreview/OmittedEventsBanner';
import { usePageCapture } from '../../components/PagePreview/usePageCapture';
import { PreviewScreen } from '../../components/PreviewScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { IMAGE_PAGE_SIZE } from '../../components/TimetablePage/pageSize';
import { usePageLayout } from '../../components/TimetablePage/usePageLayout';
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
  const layout = usePageLayout(timetable, IMAGE_PAGE_SIZE);
  const { captureRef, getCaptureSource } = usePageCapture(layout.size);

  const saveAction = useOutputAction({
    operation: 'image.save',
    failureText: 'Couldn’t save the image. Try again',
    run: () => pageService.saveImage(getCaptureSource(), timetable.name),
    onSuccess: (status) => {
      setIsDenied(status === 'denied');
      if (status === 'saved') showSnackbar({ text: 'Saved to your photos' });
    },
  });
  const shareAction = useOutputAction({
    operation: 'image.share',
    failureText: 'Couldn’t share the image. Try again',
    run: () => pageService.shareImage(getCaptureSource(), timetable.name),
  });
  const isPending = saveAction.isPending || shareAction.isPending;

  const previewLabel = `Preview, ${colorScheme}`;
  return (
    <PreviewScreen
      title="Image"
      subtitle={timetable.name}
      preview={<PagePreview layout={layout} colorScheme={colorScheme} label={previewLabel} captureRef={captureRef} />}
    >
      <OmittedEventsBanner layout={layout} />
      {isDenied && <PhotoPermissionBanner />}
      <SegmentedControl
        label="Appearance"
        options={COLOR_SCHEME_OPTIONS}
        value={colorScheme}
        onChange={setColorScheme}
        isDisabled={isPending}
      />
      <ButtonRow>
        <Button
          variant="tonal"
          icon="share"
          label="Share"
          isBusy={shareAction.isPending}
          isDisabled={isPending}
          onPress={shareAction.start}
        />
        <Button
          icon="download"
          label={isDenied ? 'Try again' : 'Save image'}
          isBusy={saveAction.isPending}
          isDisabled={isPending}
          onPress={saveAction.start}
        />
      </ButtonRow>
    </PreviewScreen>
  );
};

export const ImageScreen = (): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);

  return timetable ? <ImageContent timetable={timetable} /> : null;
};
