import type { ReactElement } from 'react';

import { formatCount } from '../../../entities/timetableSummary';
import { Banner } from '../Banner';
import type { Page } from './page';

/** Warns, before the output, that `pages` cannot name every event. */
export const OmittedEventsBanner = ({ pages }: { pages: Page[] }): ReactElement | null => {
  const fullLayouts = pages.map(({ layout }) => layout).filter(({ list }) => list.omittedCount > 0);
  const [firstLayout] = fullLayouts;
  if (!firstLayout) return null;

  const { weekName, list } = firstLayout;
  // An event can be on several pages, so their counts do not add up.
  const text =
    fullLayouts.length > 1
      ? `${fullLayouts.length} pages are too full to show every title`
      : `${weekName ?? 'This page'} is too full to show the whole title of ${formatCount(list.omittedCount, 'event')}`;
  return <Banner icon="warning" text={text} isInset />;
};
