import { loadIcal } from '../ical';
import type { Task } from '../scheduleImport/timeSlices';
import { listContentLines } from './contentLines';
import { repairLine } from './lineRepair';

/** `values` are in the JSON form of iCalendar (RFC 7265), and empty if ical.js rejected the line. */
export type Property = { name: string; zoneName: string | null; range: string | null; values: unknown[] };
/** Names are in lower case. `isComplete` is false if the END line is missing. */
export type Component = { name: string; properties: Property[]; children: Component[]; isComplete: boolean };

export type ParsedFile = { calendars: Component[]; invalidLines: string[]; hasUnmatchedEventEnd: boolean };

type ParsedLine = [name: string, parameters: { tzid?: string; range?: string }, type: string, ...values: unknown[]];

/** ical.js takes quadratic time in the number of a line's parameters, and cannot pause within a line. */
const MAX_LINE_LENGTH = 100_000;
const NAME_PATTERN = /^[\w-]+(?=[:;])/;
/** Some calendars write each property of a template, also without a value. These count as absent. */
const EMPTY_PROPERTY_PATTERN = /^(?:dtend|duration|exrule|recurrence-id|rrule)(?:;[^:]*)?:$/i;
/** These are always direct children of the calendar, even after a sibling that lacks its END line. */
const TOP_LEVEL_NAMES = new Set(['vevent', 'vtodo', 'vjournal', 'vtimezone']);

const parseProperty = (name: string, line: string): Property => {
  try {
    const [, parameters, , ...values] = loadIcal().parse.property(repairLine(name, line)) as ParsedLine;
    return { name, zoneName: parameters.tzid ?? null, range: parameters.range?.toUpperCase() ?? null, values };
  } catch {
    return { name, zoneName: null, range: null, values: [] };
  }
};

const getComponentName = (line: string): string =>
  line
    .slice(line.indexOf(':') + 1)
    .trim()
    .toLowerCase();

/** Parses line by line, so a damaged line affects only its own entry. */
export function* parseFile(text: string): Task<ParsedFile> {
  const calendars: Component[] = [];
  const openComponents: Component[] = [];
  const invalidLines: string[] = [];
  let hasUnmatchedEventEnd = false;

  for (const { line, endIndex } of listContentLines(text)) {
    const name = NAME_PATTERN.exec(line)?.[0].toLowerCase();
    if (name === 'begin') {
      const component: Component = { name: getComponentName(line), properties: [], children: [], isComplete: false };
      if (component.name === 'vcalendar') {
        openComponents.splice(0);
        calendars.push(component);
      }
      // This reopens the last calendar for an entry that was appended after its END line.
      if (TOP_LEVEL_NAMES.has(component.name)) openComponents.splice(0, Infinity, ...calendars.slice(-1));
      openComponents.at(-1)?.children.push(component);
      openComponents.push(component);
    } else if (name === 'end') {
      const component = openComponents.at(-1);
      if (component?.name === getComponentName(line)) {
        component.isComplete = true;
        openComponents.pop();
      } else if (getComponentName(line) === 'vevent' && openComponents[1]?.name !== 'vevent') {
        hasUnmatchedEventEnd = true;
      }
    } else if (name && line.length <= MAX_LINE_LENGTH) {
      if (!EMPTY_PROPERTY_PATTERN.test(line)) openComponents.at(-1)?.properties.push(parseProperty(name, line));
    } else if (line !== '' && openComponents.length > 0) {
      invalidLines.push(line);
    }
    yield endIndex / text.length;
  }
  return { calendars, invalidLines, hasUnmatchedEventEnd };
}

export const listProperties = (component: Component, name: string): Property[] =>
  component.properties.filter((property) => property.name === name);

export const findProperty = (component: Component, name: string): Property | undefined =>
  component.properties.find((property) => property.name === name);

/** The trimmed text of the property, which is empty if `component` lacks it. */
export const getText = (component: Component, name: string): string => {
  const value = findProperty(component, name)?.values[0];
  return typeof value === 'string' ? value.trim() : '';
};
