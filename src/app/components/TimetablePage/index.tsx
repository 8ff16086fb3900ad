import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeContext } from '../../contexts/ThemeContext';
import { type ColorScheme, pageThemes, spacing } from '../../styles/theme';
import { Typography } from '../Typography';
import { EventList } from './EventList';
import { PageGrid } from './PageGrid';
import { PAGE_MARGIN, type PageLayout } from './pageLayout';

const NAME_LINE_HEIGHT_RATIO = 1.25;

type Props = { layout: PageLayout; colorScheme: ColorScheme };

/** The printed page and the image. It depends on neither the app's theme, the system's text size nor the date. */
export const TimetablePage = memo(({ layout, colorScheme }: Props) => {
  const { timetable, weekName, size, nameFontSize, nameHeight, list, fontScale } = layout;
  const theme = pageThemes[colorScheme];
  const headingStyle = { fontSize: nameFontSize, lineHeight: nameFontSize * NAME_LINE_HEIGHT_RATIO };

  return (
    <ThemeContext value={theme}>
      <View testID="timetable-page" style={[size, { padding: PAGE_MARGIN, backgroundColor: theme.colors.background }]}>
        <View style={[styles.heading, { height: nameHeight }]}>
          <Typography allowFontScaling={false} weight="semiBold" numberOfLines={1} style={[styles.name, headingStyle]}>
            {timetable.name}
          </Typography>
          {weekName && (
            <Typography allowFontScaling={false} weight="semiBold" color="accent" style={headingStyle}>
              {weekName}
            </Typography>
          )}
        </View>
        <PageGrid layout={layout} />
        <EventList list={list} fontScale={fontScale} />
      </View>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
});
