import { normalizeTitle } from '../../entities/event';
import { type EpochDay, getWeekday } from './epochDay';
import { rankByFrequency } from './frequency';
import { createListNotices } from './messages';
import { getFirstDay, getLastListedDay, type Series } from './series';
import type { Task } from './timeSlices';

/** `notices` tell the user what the merge discarded. */
export type MergedSeries = { seriesList: Series[]; notices: string[] };

/** `days` are the days of all `members`. */
type Group = { firstMember: Series; members: Series[]; days: Set<EpochDay> };

const getSlotKey = (series: Series): string =>
  [getWeekday(getFirstDay(series)), series.startMin, series.endMin, normalizeTitle(series.title)].join();

/** Rules stay apart if they continue differently, or if their texts differ, as with a room for each rotation week. */
const getRuleKey = (series: Series): string => {
  const { weekInterval, location, notes, continuesUntil } = series;
  const continuation = continuesUntil === null ? '' : `${getLastListedDay(series)} ${continuesUntil}`;
  return JSON.stringify([getSlotKey(series), weekInterval, location, notes, continuation]);
};

const canIncludeDay = ({ firstMember }: Group, day: EpochDay): boolean => {
  const isInPhase = (day - getFirstDay(firstMember)) % ((firstMember.weekInterval ?? 1) * 7) === 0;
  return isInPhase && (firstMember.continuesUntil === null || day <= getLastListedDay(firstMember));
};

/** Prefers the group with the same texts, then with the same location, then the one that runs around the date. */
const findGroupOfSingle = (slotGroups: Group[], single: Series): Group | undefined => {
  const day = getFirstDay(single);
  const groups = slotGroups.filter((group) => canIncludeDay(group, day));
  const locationGroups = groups.filter(({ firstMember }) => firstMember.location === single.location);
  return (
    locationGroups.find(({ firstMember }) => firstMember.notes === single.notes) ??
    locationGroups[0] ??
    groups.find(({ firstMember }) => getFirstDay(firstMember) <= day && day <= getLastListedDay(firstMember)) ??
    groups[0]
  );
};

const findUsualText = ({ firstMember, members }: Group, field: 'location' | 'notes'): string =>
  firstMember.weekInterval === null
    ? (rankByFrequency(members.map((series) => series[field]))[0] ?? '')
    : firstMember[field];

const combineGroup = (group: Group): Series => ({
  ...group.firstMember,
  days: [...group.days].sort((first, second) => first - second),
  location: findUsualText(group, 'location'),
  notes: findUsualText(group, 'notes'),
});

const hasDuplicateDays = ({ members, days }: Group): boolean =>
  members.reduce((dayCount, series) => dayCount + series.days.length, 0) > days.size;

/** Joins the series that have the same title, weekday and times. */
export function* mergeSeries(seriesList: Series[]): Task<MergedSeries> {
  const groupsBySlot = new Map<string, Group[]>();
  const groupByRule = new Map<string, Group>();
  // Rules come first, so that a single occurrence finds the rule that it belongs to.
  const orderedSeries = [
    ...seriesList.filter(({ weekInterval }) => weekInterval !== null),
    ...seriesList.filter(({ weekInterval }) => weekInterval === null),
  ];
  for (const [index, series] of orderedSeries.entries()) {
    const slotGroups = groupsBySlot.get(getSlotKey(series)) ?? [];
    const ruleKey = series.weekInterval === null ? undefined : getRuleKey(series);
    let group = ruleKey ? groupByRule.get(ruleKey) : findGroupOfSingle(slotGroups, series);
    if (!group) {
      group = { firstMember: series, members: [], days: new Set() };
      slotGroups.push(group);
      groupsBySlot.set(getSlotKey(series), slotGroups);
      if (ruleKey) groupByRule.set(ruleKey, group);
    }
    group.members.push(series);
    for (const day of series.days) group.days.add(day);
    yield index / seriesList.length;
  }

  const mergedSeriesList: Series[] = [];
  const variedTitles: string[] = [];
  const duplicateTitles: string[] = [];
  for (const group of [...groupsBySlot.values()].flat()) {
    const combined = combineGroup(group);
    mergedSeriesList.push(combined);
    if (group.members.some(({ location, notes }) => location !== combined.location || notes !== combined.notes)) {
      variedTitles.push(combined.title);
    }
    if (hasDuplicateDays(group)) duplicateTitles.push(combined.title);
    yield 1;
  }
  const notices = [
    ...createListNotices('Where the location or notes change between dates, the usual ones are kept', variedTitles),
    ...createListNotices('Duplicates are imported once', duplicateTitles),
  ];
  return { seriesList: mergedSeriesList, notices };
}
