import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';

export const UnassignedBanner = (): ReactElement => (
  <Banner icon="warning" tone="danger" text="Unassigned period. The event keeps its last times" isInset />
);
