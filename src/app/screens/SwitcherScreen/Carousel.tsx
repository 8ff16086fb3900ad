import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { FlatList, type NativeScrollEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '../../../entities/worklets/time';
import { MaxFontScaleContext } from '../../contexts/MaxFontScaleContext';
import { MAX_BAR_FONT_SCALE, spacing } from '../../styles/theme';
import { PageIndicator } from './PageIndicator';

const PREFERRED_PAGE_WIDTH = 480;
/** In a tall window, a page widens to this share of the height, so that its miniature is not stretched. */
const MIN_WIDTH_TO_HEIGHT_RATIO = 0.55;
const PAGE_GAP = spacing.md;
/** The least of each neighboring page that stays in view. */
const MIN_SIDE_INSET = 24;
/** In a lower window, the indicator sits beside the buttons to leave the height to the pages. */
const MIN_STACKED_WINDOW_HEIGHT = 480;

/**
 * `pages` are keyed elements. Only those near the current one are mounted, and a rotation remounts them, so they must
 * not hold a modal. `children` are the buttons below.
 */
type Props = PropsWithChildren<{ pages: ReactElement[]; initialIndex: number }>;

export const Carousel = ({ pages, initialIndex, children }: Props): ReactElement => {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);

  const listWidth = window.width - insets.left - insets.right;
  const maxPageWidth = Math.round(Math.max(PREFERRED_PAGE_WIDTH, window.height * MIN_WIDTH_TO_HEIGHT_RATIO));
  const pageWidth = Math.min(listWidth - 2 * MIN_SIDE_INSET, maxPageWidth);
  const pageIndex = clamp(scrolledIndex, 0, pages.length - 1);
  const scrollToPage = (index: number) => listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });

  const handleScroll = ({ contentOffset, layoutMeasurement }: NativeScrollEvent): void => {
    // A rotation can resize the list before `listWidth` changes, and so shift it by enough to name another page.
    if (Math.abs(layoutMeasurement.width - listWidth) >= pageWidth / 2) return;
    setScrolledIndex(Math.round(contentOffset.x / pageWidth));
  };

  return (
    <>
      <FlatList
        // A rotation changes every offset, so the list starts again on the current page.
        key={`${listWidth}-${pageWidth}`}
        ref={listRef}
        testID="carousel"
        data={pages}
        renderItem={({ item }) => (
          <View testID="carousel-page" style={[styles.page, { width: pageWidth }]}>
            {item}
          </View>
        )}
        getItemLayout={(_pages, index) => ({ index, length: pageWidth, offset: index * pageWidth })}
        initialScrollIndex={pageIndex}
        initialNumToRender={2}
        windowSize={3}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingHorizontal: (listWidth - pageWidth) / 2 }}
      />
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <View style={[styles.footer, window.height < MIN_STACKED_WINDOW_HEIGHT && styles.rowFooter]}>
          {pages.length > 1 && <PageIndicator pageIndex={pageIndex} pageCount={pages.length} onChange={scrollToPage} />}
          <View style={[styles.buttons, { maxWidth: maxPageWidth - PAGE_GAP }]}>{children}</View>
        </View>
      </MaxFontScaleContext>
    </>
  );
};

const styles = StyleSheet.create({
  page: { paddingHorizontal: PAGE_GAP / 2, paddingTop: spacing.lg, paddingBottom: spacing.md },
  footer: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.lg,
  },
  rowFooter: { flexDirection: 'row', paddingBottom: spacing.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: spacing.sm,
    width: '100%',
  },
});
