import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../../entities/timetableSummary';
import { radii } from '../../styles/theme';
import { Banner } from '../Banner';
import type { PageLayout } from '../TimetablePage/pageLayout';

/** Warns, before the output, that the page cannot name every event. */
export const OmittedEventsBanner = ({ layout }: { layout: PageLayout }): ReactElement | null => {
  const {
    weekName,
    list: { omittedCount },
  } = layout;
  if (omittedCount === 0) return null;

  const text = `${weekName ?? 'This page'} is too full to show the whole title of ${formatCount(omittedCount, 'event')}`;
  return <Banner icon="warning" text={text} style={styles.banner} />;
};

const styles = StyleSheet.create({
  banner: { borderRadius: radii.field },
});
