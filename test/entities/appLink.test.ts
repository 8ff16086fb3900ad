import { parseAppLink } from '../../src/entities/appLink';

test.each([
  ['sketchweek://timetable/6f1c2a34-8b1d', { kind: 'timetable', timetableId: '6f1c2a34-8b1d' }],
  ['sketchweek://today', { kind: 'today' }],
  ['sketchweek://add-event', { kind: 'add-event' }],
  ['sketchweek://widgets', { kind: 'widgets' }],
])('%s is a link', (url, expectedLink) => {
  expect(parseAppLink(url)).toEqual(expectedLink);
});

test.each([
  'sketchweek://add-event?title=Math',
  'sketchweek://timetable/',
  'sketchweek://timetable/a/delete',
  'file:///week.sketchweek',
])('%s is not a link', (url) => {
  expect(parseAppLink(url)).toBeNull();
});
