import type { ReactElement } from 'react';

import { formatCount } from '../../../entities/timetableSummary';
import { Banner } from '../Banner';
import type { Page } from './page';

/** Warns, before the output, that `pages` cannot name every event. */
export const OmittedEventsBanner = ({ pages }: { pages: Page[] }): ReactElement | null => {
  const fullLayouts = pages.map(({ layout }) => layout).filter(({ list }) => list.omittedCount > 0);
  const [firstLayout] = fullLayouts;
  if (!firstLayout) return null;

  const omittedCount = fullLayouts.reduce((sum, { list }) => sum + list.omittedCount, 0);
  const subject =
    fullLayouts.length > 1 ? `${fullLayouts.length} pages are` : `${firstLayout.weekName ?? 'This page'} is`;
  const text = `${subject} too full to show the whole title of ${formatCount(omittedCount, 'event')}`;
  return <Banner icon="warning" text={text} isInset />;
};
