import { type EpochDay, getWeekday } from './epochDay';
import { rankByFrequency } from './frequency';
import { getFirstDay, getLastListedDay, type Series } from './series';
import type { Task } from './timeSlices';

/** `variedTitles` are those of the series whose occurrences differed in location or notes. */
export type MergedSeries = { seriesList: Series[]; variedTitles: string[] };

type Group = [Series, ...Series[]];

/** Rules stay apart if their texts differ, as with one room in week A and another in week B. */
const canJoin = (host: Series, series: Series): boolean => {
  if (series.weekInterval !== null) {
    return (
      host.continuesUntil === null &&
      series.continuesUntil === null &&
      host.weekInterval === series.weekInterval &&
      host.location === series.location &&
      host.notes === series.notes
    );
  }
  const day = getFirstDay(series);
  const isInPhase = (day - getFirstDay(host)) % ((host.weekInterval ?? 1) * 7) === 0;
  return isInPhase && (host.continuesUntil === null || day <= getLastListedDay(host));
};

const findUsualText = (group: Group, field: 'location' | 'notes'): string =>
  rankByFrequency(group.flatMap((series) => series.days.map(() => series[field])))[0] ?? '';

const combineGroup = (group: Group): Series => {
  const [host] = group;
  if (group.length === 1) return host;

  const days: EpochDay[] = [...new Set(group.flatMap((series) => series.days))].sort((first, second) => first - second);
  return { ...host, days, location: findUsualText(group, 'location'), notes: findUsualText(group, 'notes') };
};

/** Joins the series that have the same title, weekday and times. */
export function* mergeSeries(seriesList: Series[]): Task<MergedSeries> {
  const groupsBySlot = new Map<string, Group[]>();
  // Rules come first, so that a single occurrence finds the rule that it belongs to.
  const orderedSeries = [
    ...seriesList.filter(({ weekInterval }) => weekInterval !== null),
    ...seriesList.filter(({ weekInterval }) => weekInterval === null),
  ];
  for (const [index, series] of orderedSeries.entries()) {
    const slot = [getWeekday(getFirstDay(series)), series.startMin, series.endMin, series.title].join();
    const groups = groupsBySlot.get(slot) ?? [];
    const joinableGroups = groups.filter(([host]) => canJoin(host, series));
    const group = joinableGroups.find(([host]) => host.location === series.location) ?? joinableGroups[0];
    if (group) group.push(series);
    else groups.push([series]);
    groupsBySlot.set(slot, groups);
    yield index / seriesList.length;
  }

  const merged: MergedSeries = { seriesList: [], variedTitles: [] };
  for (const group of [...groupsBySlot.values()].flat()) {
    const combined = combineGroup(group);
    merged.seriesList.push(combined);
    if (group.some(({ location, notes }) => location !== combined.location || notes !== combined.notes)) {
      merged.variedTitles.push(combined.title);
    }
    yield 1;
  }
  return merged;
}
