import ICAL from 'ical.js';

export const parseEvents = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));

/** Expands the rule and the excluded dates of a parsed event. */
export const listStarts = (event) => {
  const iterator = event.iterator();
  const starts = [];
  for (let start = iterator.next(); start; start = iterator.next()) starts.push(start);
  return starts;
};
