import { getMinimumAxisHeight } from '../../../entities/axisLayout';
import type { Size } from '../../../entities/paper';
import { hasOwnDates, runsInRotationWeek } from '../../../entities/recurrence';
import type { Timetable } from '../../../entities/timetable';
import { expandToAllEvents } from '../../../entities/visibleEvents';
import { describeWeeks } from '../../../entities/weekText';
import { estimateMaxTextWidth } from '../WeekGrid/textMetrics';
import type { PageFormat } from './eventListLayout';
import { layoutPageBody, type PageBodyLayout } from './pageBodyLayout';

/** 10 mm, which is more than printers leave blank. */
export const PAGE_MARGIN = 48;
const NAME_FONT_SIZE_SHARE = 0.045;
const NAME_HEIGHT_IN_EM = 1.7;

/** On paper, a title is 13.7 pt at the first of these. At a scale of 1, the smallest text is 6.6 pt. */
const ENLARGED_FONT_SCALES = [1.75, 1.5, 1.25];
/** The page's shorter side must be this long for each unit of font scale. */
const MIN_SIDE_PER_FONT_SCALE = 550;
/** Relative to the minimum for drawing. It leaves a block of one hour a line beneath its title. */
const ENLARGED_AXIS_HEIGHT_RATIO = 1.25;
/** Larger text may add this many entries to the list. */
const MAX_ADDED_ENTRY_COUNT = 2;

export type PageLayout = PageBodyLayout & {
  timetable: Timetable;
  /** "Week A", or `null` without a rotation. */
  weekName: string | null;
  size: Size;
  hour24: boolean;
  nameFontSize: number;
  nameHeight: number;
};

/** Every event in view, and zoomed hours only if they leave the other hours their minimum height. */
const fitTimetable = (timetable: Timetable, height: number): Timetable => {
  const expanded = expandToAllEvents(timetable);
  return getMinimumAxisHeight(expanded) <= height ? expanded : { ...expanded, zoomRanges: [] };
};

/** An asterisk refers from the block of an event with its own dates to the list, which states them. */
const createPageTimetable = (timetable: Timetable, weekIndex: number): Timetable => ({
  ...timetable,
  events: timetable.events
    .filter((event) => runsInRotationWeek(event, weekIndex))
    .map((event) => (hasOwnDates(event) ? { ...event, title: `${event.title}*` } : event)),
});

const layoutAtLargestScale = (
  timetable: Timetable,
  size: Size,
  maxFontScale: number,
  format: PageFormat,
): PageBodyLayout => {
  const smallestBody = layoutPageBody(timetable, size, 1, format);
  if (smallestBody.list.omittedCount > 0) return smallestBody;

  const maxEntryCount = smallestBody.list.entries.length + MAX_ADDED_ENTRY_COUNT;
  const minAxisHeight = getMinimumAxisHeight(timetable) * ENLARGED_AXIS_HEIGHT_RATIO;

  const hasEnoughSpace = ({ fontScale, week, list }: PageBodyLayout): boolean =>
    week.geometry.axis.height >= minAxisHeight * fontScale &&
    list.entries.length <= maxEntryCount &&
    list.omittedCount === 0;

  for (const fontScale of ENLARGED_FONT_SCALES.filter((scale) => scale <= maxFontScale)) {
    const body = layoutPageBody(timetable, size, fontScale, format);
    if (hasEnoughSpace(body)) return body;
  }
  return smallestBody;
};

/** Fits the name, rotation week `weekIndex` and the list on one page of `size`. All weeks get the same days and hours. */
export const layoutPage = (
  storedTimetable: Timetable,
  size: Size,
  format: PageFormat,
  weekIndex: number,
): PageLayout => {
  const weekName = storedTimetable.rotationWeekCount > 1 ? describeWeeks([weekIndex]) : null;
  const heading = weekName ? `${storedTimetable.name} · ${weekName}` : storedTimetable.name;
  const shorterSide = Math.min(size.width, size.height);
  const contentWidth = size.width - 2 * PAGE_MARGIN;
  const maxNameFontSize = shorterSide * NAME_FONT_SIZE_SHARE;
  const nameFontSize = Math.min(maxNameFontSize, Math.floor(contentWidth / estimateMaxTextWidth(heading, 1)));
  const nameHeight = Math.round(maxNameFontSize * NAME_HEIGHT_IN_EM);

  const bodySize = { width: contentWidth, height: size.height - 2 * PAGE_MARGIN - nameHeight };
  const timetable = createPageTimetable(fitTimetable(storedTimetable, bodySize.height), weekIndex);
  const body = layoutAtLargestScale(timetable, bodySize, shorterSide / MIN_SIDE_PER_FONT_SCALE, format);
  return { ...body, timetable, weekName, size, hour24: format.hour24, nameFontSize, nameHeight };
};
