import type { TimetableEvent } from '../../../entities/event';
import type { Rectangle } from '../../../entities/worklets/gridGeometry';
import { clamp, formatTime, formatTimeRange } from '../../../entities/worklets/time';
import { estimateMaxTextWidth, estimateTextWidth, wrapText } from './textMetrics';

const SMALL_FONT_SIZE = 11;
const LINE_HEIGHT_RATIO = 1.25;
/** A narrower block would show less than a letter and an ellipsis. */
const MIN_TEXT_WIDTH_IN_EM = 1.9;
/** Text is enlarged only as far as a line of about six letters still fits. */
const MIN_ENLARGED_TEXT_WIDTH_IN_EM = 3.6;
/** In a narrower block, the start time would reach from edge to edge. */
const MIN_START_TIME_WIDTH_IN_EM = 2.9;
const WIDE_BLOCK_WIDTH = 100;

export type BlockTextOptions = {
  hour24: boolean;
  /** Multiplies all font sizes, as far as the block's width allows. */
  fontScale: number;
  /** A block that fills its period rows needs no start time. */
  hasStartTime: boolean;
  /** Adds the end to the start time where it fits. */
  hasEndTime?: boolean;
  /** The gutter's times do not apply to the block's day, so its times come before its location. */
  hasOwnTimes?: boolean;
  isUnassigned: boolean;
};

type Paragraph = { text: string; lineCount: number };

export type BlockText = {
  title: Paragraph;
  details: Paragraph[];
  titleFontSize: number;
  detailFontSize: number;
  lineHeight: number;
  paddingLeft: number;
  paddingTop: number;
  paddingRight: number;
  width: number;
};

const NARROW_RIGHT_PADDING = 2;

const hasOverflow = (lines: string[], fontSize: number, width: number): boolean =>
  estimateTextWidth(lines.at(-1) ?? '', fontSize) > width;

/** Drops "AM" and "PM", and then the whole time, rather than cutting it. */
const fitTime = (time: string, fontSize: number, width: number): string =>
  [time, time.replace(/ .M/g, '')].find((text) => estimateTextWidth(text, fontSize) <= width) ?? '';

/** Title, location and start time, with lines dropped from the end as space shrinks. `null` if no text fits. */
export const layoutBlockText = (
  event: TimetableEvent,
  size: Pick<Rectangle, 'width' | 'height'>,
  options: BlockTextOptions,
): BlockText | null => {
  const { hour24, hasStartTime, hasEndTime, hasOwnTimes, isUnassigned } = options;
  const paddingLeft = clamp(Math.floor(size.width / 12), 2, 7);
  const paddingRight = size.width >= WIDE_BLOCK_WIDTH ? paddingLeft : NARROW_RIGHT_PADDING;
  const width = size.width - paddingLeft - paddingRight;
  const fontScale = Math.min(options.fontScale, Math.max(1, width / (SMALL_FONT_SIZE * MIN_ENLARGED_TEXT_WIDTH_IN_EM)));
  const smallFontSize = SMALL_FONT_SIZE * fontScale;
  if (width < smallFontSize * MIN_TEXT_WIDTH_IN_EM || size.height < smallFontSize * LINE_HEIGHT_RATIO) return null;

  const preferredFontSize = (size.width >= WIDE_BLOCK_WIDTH ? 13 : 12) * fontScale;
  const preferredLines = wrapText(event.title, preferredFontSize, width);
  const isCramped =
    size.height < preferredFontSize * LINE_HEIGHT_RATIO || hasOverflow(preferredLines, preferredFontSize, width);
  const titleFontSize = isCramped ? smallFontSize : preferredFontSize;
  const titleLines = isCramped ? wrapText(event.title, smallFontSize, width) : preferredLines;
  const detailFontSize = Math.max(smallFontSize, titleFontSize - fontScale);

  const lineHeight = titleFontSize * LINE_HEIGHT_RATIO;
  const totalLineCount = Math.max(1, Math.floor((size.height - 2) / lineHeight));
  const title = { text: event.title, lineCount: Math.min(titleLines.length, totalLineCount) };

  let freeLineCount = totalLineCount - title.lineCount;
  const details: Paragraph[] = [];
  const addDetail = (text: string, neededLineCount: number): void => {
    const lineCount = Math.min(neededLineCount, freeLineCount);
    if (text === '' || lineCount === 0) return;
    details.push({ text, lineCount });
    freeLineCount -= lineCount;
  };
  if (isUnassigned) addDetail('Unassigned period', wrapText('Unassigned period', detailFontSize, width).length);
  if (!hasOwnTimes) addDetail(event.location, 1);
  const isStartTimeCramped = !hasEndTime && width < smallFontSize * MIN_START_TIME_WIDTH_IN_EM;
  if ((hasStartTime && !isStartTimeCramped) || hasOwnTimes) {
    const timeRange = (hasEndTime || hasOwnTimes) && fitTime(formatTimeRange(event, hour24), detailFontSize, width);
    const startTime = fitTime(formatTime(event.startMin, hour24), detailFontSize, width);
    addDetail(timeRange || startTime, 1);
    // The end takes a line of its own only if the location keeps one.
    if (hasOwnTimes && !timeRange && startTime && freeLineCount > (event.location ? 1 : 0)) {
      addDetail(fitTime(`–${formatTime(event.endMin, hour24)}`, detailFontSize, width), 1);
    }
  }
  if (hasOwnTimes) addDetail(event.location, 1);

  const paddingTop = clamp((size.height - (totalLineCount - freeLineCount) * lineHeight) / 2, 0, paddingLeft);
  return {
    title,
    details,
    titleFontSize,
    detailFontSize,
    lineHeight,
    paddingLeft,
    paddingTop,
    paddingRight,
    width,
  };
};

/** One text view holds all `paragraphs` if each is sure to fit in a line. Otherwise each needs its own ellipsis. */
export const joinParagraphs = (paragraphs: Paragraph[], fontSize: number, width: number): Paragraph[] =>
  paragraphs.length > 1 && paragraphs.every(({ text }) => estimateMaxTextWidth(text, fontSize) <= width)
    ? [{ text: paragraphs.map(({ text }) => text).join('\n'), lineCount: paragraphs.length }]
    : paragraphs;

/** Whether a block of `size` shows the whole title, even if its letters are wider than estimated. */
export const hasCompleteTitle = (
  event: TimetableEvent,
  size: Pick<Rectangle, 'width' | 'height'>,
  fontScale: number,
): boolean => {
  // The details take only the lines that the title leaves.
  const text = layoutBlockText(event, size, { fontScale, hour24: true, hasStartTime: false, isUnassigned: false });
  if (!text) return false;

  const widthRatio = estimateMaxTextWidth(event.title, 1) / estimateTextWidth(event.title, 1);
  const fontSize = text.titleFontSize * widthRatio;
  const lines = wrapText(event.title, fontSize, text.width);
  return lines.length <= text.title.lineCount && !hasOverflow(lines, fontSize, text.width);
};
