import { ALL_DAYS } from '../../src/entities/day';
import { buildTimetable, parseTime } from '../../test/builders';
import { buildSubject, buildWeeklyEvents } from './subject';

export const familyWeek = buildTimetable({
  name: 'Family week',
  sortIndex: 2,
  days: [...ALL_DAYS],
  rangeStartMin: parseTime('7:00'),
  rangeEndMin: parseTime('21:00'),
  events: [
    ...buildWeeklyEvents(buildSubject('School run', 'Yellow'), [1, 2, 3, 4, 5], '7:30-8:30'),
    ...buildWeeklyEvents(buildSubject('Work', 'Slate', 'Office'), [1, 2, 4], '9:00-15:00'),
    ...buildWeeklyEvents(buildSubject('Work', 'Slate', 'Home'), [3, 5], '9:00-13:00'),
    ...buildWeeklyEvents(buildSubject('Yoga', 'Pink'), [3], '14:00-15:00'),
    ...buildWeeklyEvents(buildSubject('Piano', 'Purple'), [1], '16:00-17:00'),
    ...buildWeeklyEvents(buildSubject('Judo', 'Red', 'Dojo'), [2, 4], '16:00-17:30'),
    ...buildWeeklyEvents(buildSubject('Swim', 'Mint', 'Pool'), [5], '15:30-17:00'),
    ...buildWeeklyEvents(buildSubject('Market', 'Lime'), [6], '9:00-10:30'),
    ...buildWeeklyEvents(buildSubject('Match', 'Blue', 'Park'), [6], '13:00-15:30'),
    ...buildWeeklyEvents(buildSubject('Hike', 'Green'), [0], '10:00-14:00'),
    ...buildWeeklyEvents(buildSubject('Dinner', 'Orange'), [0, 1, 2, 3, 4], '18:30-19:30'),
    ...buildWeeklyEvents(buildSubject('Film night', 'Indigo'), [5, 6], '18:30-20:30'),
  ],
});
