import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Size } from '../../../entities/paper';
import { PagePreview } from '../../components/PagePreview';
import type { Page } from '../../components/PagePreview/page';
import { Typography } from '../../components/Typography';
import { MAX_BAR_FONT_SCALE, spacing } from '../../styles/theme';

/** The rest shows the edge of the next page, as a hint that the pages scroll. */
const MAX_PAGE_WIDTH_SHARE = 0.8;
/** The padding above a page, and the padding and the caption beneath it. */
const VERTICAL_INSET = 64;

type Props = { pages: Page[]; label: string };

const PageRow = ({ pages, label }: Props): ReactElement => {
  const [space, setSpace] = useState<Size>({ width: 0, height: 0 });
  const getPageWidth = ({ width, height }: Size): number =>
    Math.min(space.width * MAX_PAGE_WIDTH_SHARE, (Math.max(0, space.height - VERTICAL_INSET) * width) / height);

  return (
    <ScrollView
      horizontal
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {pages.map((page, pageIndex) => {
        const { size, weekName } = page.layout;
        const width = getPageWidth(size);
        return (
          <View key={weekName} style={styles.item}>
            <View style={{ width, height: (width * size.height) / size.width }}>
              <PagePreview page={page} colorScheme="light" label={`${label}, ${weekName}`} />
            </View>
            <Typography variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {`Page ${pageIndex + 1} of ${pages.length}`}
            </Typography>
          </View>
        );
      })}
    </ScrollView>
  );
};

/** Every page stays mounted, because each is captured from its preview. */
export const PagesPreview = ({ pages, label }: Props): ReactElement =>
  pages.length === 1 && pages[0] ? (
    <PagePreview page={pages[0]} colorScheme="light" label={label} />
  ) : (
    <PageRow pages={pages} label={label} />
  );

const styles = StyleSheet.create({
  // Covers the padding of the preview pane, so that pages scroll to the edge of the screen.
  scroll: { flex: 1, margin: -spacing.screenMargin },
  row: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screenMargin,
    paddingHorizontal: spacing.screenMargin,
  },
  item: { alignItems: 'center', gap: spacing.sm },
});
