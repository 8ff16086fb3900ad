import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useServices } from '../../contexts/ServiceContext';
import { useOutputAction } from '../../hooks/useOutputAction';

export const PhotoPermissionBanner = (): ReactElement => {
  const { pageService } = useServices();
  const settingsAction = useOutputAction({
    operation: 'image.openSettings',
    failureText: 'Couldn’t open Settings',
    run: pageService.openPhotoSettings,
  });

  return (
    <Banner
      icon="warning"
      tone="danger"
      text="Allow access to your photos to save the image"
      action={{ label: 'Open Settings', onPress: settingsAction.start }}
      isInset
    />
  );
};
