import fc from 'fast-check';

import { layoutPage, PAGE_MARGIN } from '../../../../src/app/components/TimetablePage/pageLayout';
import { getPaperPageSize } from '../../../../src/app/components/TimetablePage/pageSize';
import { hasCompleteTitle } from '../../../../src/app/components/WeekGrid/blockText';
import { estimateTextWidth } from '../../../../src/app/components/WeekGrid/textMetrics';
import { PAPER_NAMES } from '../../../../src/entities/paper';
import { buildEvent, buildManyEvents, buildPeriodTimetable, buildTimetable, parseRange } from '../../../builders';

const A4 = getPaperPageSize({ paperName: 'A4', orientation: 'portrait' });
const A5_LANDSCAPE = getPaperPageSize({ paperName: 'A5', orientation: 'landscape' });
const FORMAT = { weekStart: 1, hour24: true };

const layoutEvents = (events, size = A4, format = FORMAT) => layoutPage(buildTimetable({ events }), size, format, 0);
const listEntryTexts = ({ list }) => list.entries.map((entry) => `${entry.timeText} ${entry.titleText}`);
const buildShortEvent = (overrides = {}) => buildEvent({ title: 'Stand-up', ...parseRange('9:00-9:05'), ...overrides });

test('an event outside the visible days and hours gets a block', () => {
  const event = buildEvent({ day: 0, ...parseRange('22:00-24:00') });

  expect(layoutEvents([event]).week.blocksByColumn.flat()).toMatchObject([{ event }]);
});

test('the columns start on the first day of the week', () => {
  const { columns } = layoutEvents([buildEvent({ day: 0 })], A4, { ...FORMAT, weekStart: 0 }).week.geometry;

  expect(columns.map((column) => column.day)).toEqual([0, 1, 2, 3, 4, 5]);
});

test('a page on which every title fits has no list', () => {
  expect(layoutEvents([buildEvent()]).list).toEqual({ entries: [], omittedCount: 0, height: 0 });
});

test('an event too short for its title is listed with its day, times and location', () => {
  expect(listEntryTexts(layoutEvents([buildShortEvent({ location: 'B204' })]))).toEqual([
    'Mon 9:00–9:05 Stand-up · B204',
  ]);
});

test('events that differ only in their day share an entry', () => {
  const events = [1, 2, 3, 4, 5].map((day) => buildShortEvent({ day }));

  expect(listEntryTexts(layoutEvents(events))).toEqual(['Mon–Fri 9:00–9:05 Stand-up']);
});

test('the list is in the order of the week', () => {
  const events = [
    buildShortEvent({ title: 'Third', day: 0 }),
    buildShortEvent({ title: 'Second', ...parseRange('10:00-10:05') }),
    buildShortEvent({ title: 'First' }),
  ];

  expect(layoutEvents(events).list.entries.map((entry) => entry.titleText)).toEqual(['First', 'Second', 'Third']);
});

test('an entry wider than the page wraps', () => {
  const event = buildShortEvent({ title: '汉'.repeat(60), location: '汉'.repeat(60) });

  expect(layoutEvents([event]).list.entries[0].lineCount).toBeGreaterThan(1);
});

test('a list that cannot fit counts the events that it omits', () => {
  expect(layoutEvents(buildManyEvents(400)).list.omittedCount).toBeGreaterThan(0);
});

test('one short event does not shrink the text of the others', () => {
  expect(layoutEvents([buildShortEvent()]).fontScale).toBe(layoutEvents([]).fontScale);
});

test('text shrinks to keep many titles inside their blocks', () => {
  const events = [8, 9, 10, 11].map((hour) => buildEvent({ startMin: hour * 60, endMin: hour * 60 + 10 }));

  const { fontScale, list } = layoutEvents(events);

  expect(fontScale).toBeLessThan(layoutEvents([]).fontScale);
  expect(list.entries).toEqual([]);
});

test('a long name shrinks to the width of the page', () => {
  const name = '汉'.repeat(40);
  const { nameFontSize } = layoutPage(buildTimetable({ name }), A4, FORMAT, 0);

  expect(estimateTextWidth(name, nameFontSize)).toBeLessThanOrEqual(A4.width - 2 * PAGE_MARGIN);
});

describe('zoomed hours', () => {
  const zoomRanges = [{ ...parseRange('8:00-12:00'), scale: 3 }];

  test('stay zoomed on a page with space for them', () => {
    expect(layoutPage(buildTimetable({ zoomRanges }), A4, FORMAT, 0).timetable.zoomRanges).toEqual(zoomRanges);
  });

  test('lose their zoom on a page that is too short', () => {
    expect(layoutPage(buildTimetable({ zoomRanges }), A5_LANDSCAPE, FORMAT, 0).timetable.zoomRanges).toEqual([]);
  });
});

describe('on any paper, for any timetable', () => {
  const eventArbitrary = fc
    .record({
      title: fc.constantFrom(
        'Math',
        'English Literature',
        '선형대수학',
        '高等数学'.repeat(15),
        'Art 🎨',
        'Русский язык',
      ),
      day: fc.nat(6),
      startMin: fc.nat(1435),
      duration: fc.integer({ min: 5, max: 240 }),
    })
    .map(({ duration, ...fields }) => buildEvent({ ...fields, endMin: Math.min(1440, fields.startMin + duration) }));
  const layoutArbitrary = fc
    .record({
      build: fc.constantFrom(buildTimetable, buildPeriodTimetable),
      events: fc.array(eventArbitrary, { maxLength: 120, size: 'max' }),
      paperName: fc.constantFrom(...PAPER_NAMES),
      orientation: fc.constantFrom('portrait', 'landscape'),
    })
    .map(({ build, events, ...pageSetup }) => layoutPage(build({ events }), getPaperPageSize(pageSetup), FORMAT, 0));

  test('every event is titled in its block, listed or counted as omitted', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ timetable, week, list, fontScale }) => {
        const titledBlocks = week.blocksByColumn
          .flat()
          .filter(({ event, frame }) => hasCompleteTitle(event, frame, fontScale));
        const listedCount = list.entries.reduce((total, entry) => total + entry.eventCount, 0);

        expect(titledBlocks.length + listedCount + list.omittedCount).toBe(timetable.events.length);
      }),
    );
  });

  test('the content stays within the margins', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ size, nameHeight, dayHeaderHeight, week, list }) => {
        const contentHeight = nameHeight + dayHeaderHeight + week.geometry.axis.height + list.height;

        expect(contentHeight).toBeLessThanOrEqual(size.height - 2 * PAGE_MARGIN);
      }),
    );
  });
});
