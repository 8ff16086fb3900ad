import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timetable } from '../../../entities/timetable';
import { LockedBanner } from '../../components/LockedBanner';
import { useFontScale } from '../../hooks/useFontScale';
import { MAX_BAR_FONT_SCALE } from '../../styles/theme';
import { AlertBanner } from './AlertBanner';
import { HiddenEventsBanner } from './HiddenEventsBanner';
import type { HiddenEvents } from './useHiddenEvents';

/** Times the font scale, the width in which a banner keeps its action beside two lines of text. */
const MIN_WIDTHS = { locked: 220, alert: 304, hiddenEvents: 220 };

type Props = { timetable: Timetable; hiddenEvents: HiddenEvents; weekSwitch: ReactNode };

/**
 * In a wide window, banners share a row and leave the height to the grid. `weekSwitch` is above the banner that depends
 * on the week, so it stays in place from one week to the next.
 */
export const GridBanners = ({ timetable, hiddenEvents, weekSwitch }: Props): ReactElement => {
  const fontScale = Math.min(useFontScale(), MAX_BAR_FONT_SCALE);
  const getBannerStyle = (minWidth: number) => [styles.banner, { flexBasis: minWidth * fontScale }];

  return (
    <View style={styles.rows}>
      <LockedBanner timetable={timetable} style={getBannerStyle(MIN_WIDTHS.locked)} />
      <AlertBanner timetable={timetable} style={getBannerStyle(MIN_WIDTHS.alert)} />
      {weekSwitch && <View style={styles.fullRow}>{weekSwitch}</View>}
      <HiddenEventsBanner hiddenEvents={hiddenEvents} style={getBannerStyle(MIN_WIDTHS.hiddenEvents)} />
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 1 },
  // With `flexShrink`, Yoga would give a single banner a basis of 0 and put `weekSwitch` beside it.
  banner: { flexGrow: 1, maxWidth: '100%' },
  fullRow: { width: '100%' },
});
