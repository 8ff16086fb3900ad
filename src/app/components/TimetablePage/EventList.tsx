import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { formatCount } from '../../../entities/timetableSummary';
import { useTheme } from '../../contexts/ThemeContext';
import { fontFamilies } from '../../styles/theme';
import { Typography } from '../Typography';
import { type EventListLayout, LIST_METRICS } from './eventListLayout';

const MARKER_SIZE = 9;

type Props = { list: EventListLayout; fontScale: number };

export const EventList = ({ list, fontScale }: Props): ReactElement => {
  const { colors } = useTheme();
  const textStyle = { fontSize: LIST_METRICS.fontSize * fontScale, lineHeight: LIST_METRICS.lineHeight * fontScale };
  const markerSize = MARKER_SIZE * fontScale;
  const markerStyle = {
    top: (textStyle.lineHeight - markerSize) / 2,
    width: markerSize,
    height: markerSize,
    borderRadius: markerSize / 4,
  };

  return (
    <View style={{ height: list.height }}>
      {list.entries.map(({ frame, color, timeText, titleText, lineCount }, index) => (
        <View key={index} style={[styles.absolute, frame]}>
          <View style={[styles.absolute, markerStyle, { backgroundColor: color }]} />
          <Typography
            allowFontScaling={false}
            color="secondaryText"
            numberOfLines={lineCount}
            style={[textStyle, { marginLeft: LIST_METRICS.markerWidth * fontScale }]}
          >
            {timeText}{' '}
            <Text allowFontScaling={false} style={[styles.title, { color: colors.text }]}>
              {titleText}
            </Text>
          </Typography>
        </View>
      ))}
      {list.omittedCount > 0 && (
        <Typography allowFontScaling={false} weight="bold" style={[styles.notice, textStyle]}>
          {`This page has no room to list ${formatCount(list.omittedCount, 'more event')}.`}
        </Typography>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  absolute: { position: 'absolute' },
  title: { fontFamily: fontFamilies.semiBold },
  notice: { position: 'absolute', bottom: 0 },
});
