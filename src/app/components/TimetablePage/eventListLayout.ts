import { ALL_DAYS, type Day, formatDays, sortDays } from '../../../entities/day';
import { listEventsOnDay, type TimetableEvent } from '../../../entities/event';
import type { Size } from '../../../entities/paper';
import { describeOwnDates } from '../../../entities/weekText';
import type { Rectangle } from '../../../entities/worklets/gridGeometry';
import { formatTimeRange } from '../../../entities/worklets/time';
import { estimateMaxTextWidth } from '../WeekGrid/textMetrics';

// At a font scale of 1.
export const LIST_METRICS = { fontSize: 11, lineHeight: 16, markerWidth: 14, columnGap: 10, paddingTop: 12 };
const MIN_COLUMN_WIDTH = 160;

/** The events that differ only in their day: "Mon–Fri 9:00–9:15", "Stand-up · B204". */
type EventSeries = { color: string; timeText: string; titleText: string; eventCount: number };

type ListEntry = EventSeries & { frame: Rectangle; lineCount: number };

export type EventListLayout = {
  entries: ListEntry[];
  /** The number of events for which the list has no room. If it is not 0, the last line is left free for a notice. */
  omittedCount: number;
  height: number;
};

export type PageFormat = { weekStart: Day; hour24: boolean };

const formatTitleText = (event: TimetableEvent): string =>
  [event.title, event.location, describeOwnDates(event)].filter(Boolean).join(' · ');

const groupIntoSeries = (events: TimetableEvent[], { weekStart, hour24 }: PageFormat): EventSeries[] => {
  const seriesByKey = new Map<string, { event: TimetableEvent; days: Day[] }>();
  for (const event of sortDays(ALL_DAYS, weekStart).flatMap((day) => listEventsOnDay(events, day))) {
    const key = JSON.stringify([formatTitleText(event), event.color, event.startMin, event.endMin]);
    seriesByKey.set(key, { event, days: [...(seriesByKey.get(key)?.days ?? []), event.day] });
  }
  return [...seriesByKey.values()].map(({ event, days }) => ({
    color: event.color,
    timeText: `${formatDays(days, weekStart)} ${formatTimeRange(event, hour24)}`,
    titleText: formatTitleText(event),
    eventCount: days.length,
  }));
};

/** Fills rows from left to right. An entry takes as many columns as its text needs, and then as many lines. */
const layoutEntries = (allSeries: EventSeries[], width: number, fontScale: number): ListEntry[] => {
  const { fontSize, lineHeight, markerWidth, columnGap, paddingTop } = LIST_METRICS;
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const columnWidth = width / columnCount;
  let columnIndex = 0;
  let lineIndex = 0;
  let nextLineIndex = 0;

  return allSeries.map((series) => {
    const textWidth =
      estimateMaxTextWidth(series.timeText, fontSize) + estimateMaxTextWidth(series.titleText, fontSize);
    const neededWidth = (markerWidth + textWidth + columnGap) * fontScale;
    const columnSpan = Math.min(columnCount, Math.ceil(neededWidth / columnWidth));
    // The extra line makes up for the space that wrapping between words leaves unused.
    const lineCount = neededWidth <= width ? 1 : Math.ceil(neededWidth / width) + 1;
    if (columnIndex + columnSpan > columnCount) {
      columnIndex = 0;
      lineIndex = nextLineIndex;
    }

    const frame = {
      left: columnIndex * columnWidth,
      top: (paddingTop + lineIndex * lineHeight) * fontScale,
      width: columnSpan * columnWidth,
      height: lineCount * lineHeight * fontScale,
    };
    columnIndex += columnSpan;
    nextLineIndex = lineIndex + lineCount;
    return { ...series, frame, lineCount };
  });
};

const getBottom = (entry: ListEntry | undefined): number => (entry ? entry.frame.top + entry.frame.height : 0);

/** Lists `events` in the order of the week, as far as they fit in `maxSize`. */
export const layoutEventList = (
  events: TimetableEvent[],
  maxSize: Size,
  fontScale: number,
  format: PageFormat,
): EventListLayout => {
  const allEntries = layoutEntries(groupIntoSeries(events, format), maxSize.width, fontScale);
  const fullHeight = getBottom(allEntries.at(-1));
  if (fullHeight <= maxSize.height) return { entries: allEntries, omittedCount: 0, height: fullHeight };

  const noticeTop = maxSize.height - LIST_METRICS.lineHeight * fontScale;
  const entries = allEntries.filter((entry) => getBottom(entry) <= noticeTop);
  const listedCount = entries.reduce((total, entry) => total + entry.eventCount, 0);
  return { entries, omittedCount: events.length - listedCount, height: maxSize.height };
};
