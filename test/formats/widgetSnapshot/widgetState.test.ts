import { getWallClockTime, toWallClockTime } from '../../../src/entities/wallClock';
import { findWidgetState } from '../../../src/formats/widgetSnapshot/widgetState';
import { parseTime } from '../../builders';
import lookupCases from '../../fixtures/widgets/lookupCases.json';
import schoolYearSnapshot from '../../fixtures/widgets/schoolYearSnapshot.json';
import snapshot from '../../fixtures/widgets/snapshot.json';

const SNAPSHOTS_BY_FILE = { 'snapshot.json': snapshot, 'schoolYearSnapshot.json': schoolYearSnapshot };

const summarizeRow = ({ event, detail, timeLabel }) => ({ title: event.title, detail, timeLabel });

const summarizeState = (state) => ({
  weekCaption: state.weekCaption,
  weekColumns: state.weekColumns.map(({ day }) => day.shortName),
  todayColumn: state.weekColumns.find(({ isToday }) => isToday)?.day.shortName ?? null,
  todayMessage: state.todayMessage,
  todayRows: state.todayRows.map(summarizeRow),
  nextEvent: state.nextEvent && summarizeRow(state.nextEvent),
});

test.each(lookupCases)('$name', ({ snapshotFile, timetableId, timestamp, timeZone, expected }) => {
  const now = getWallClockTime(Date.parse(timestamp), timeZone);

  const state = findWidgetState(SNAPSHOTS_BY_FILE[snapshotFile], timetableId, now);

  // Only the native widgets schedule their refresh, so only their tests read `nextChangeMin`.
  expect(state && summarizeState(state)).toEqual(expected && { ...expected, nextChangeMin: undefined });
});

test('the timestamp of each case is its local date and time in its time zone', () => {
  const localTimes = lookupCases.map(({ localDateTime }) => {
    const [date, time] = localDateTime.split('T');
    return toWallClockTime(date, parseTime(time));
  });

  expect(lookupCases.map(({ timestamp, timeZone }) => getWallClockTime(Date.parse(timestamp), timeZone))).toEqual(
    localTimes,
  );
});
