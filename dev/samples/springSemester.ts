import { buildAlert, buildTimetable } from '../../test/builders';
import { buildSubject, buildWeeklyEvents } from './subject';

export const springSemester = buildTimetable({
  name: 'Spring semester',
  events: [
    ...buildWeeklyEvents(buildSubject('Linear Algebra', 'Blue', 'B204'), [1, 3], '9:00-10:30'),
    ...buildWeeklyEvents(buildSubject('Design Studio', 'Orange', 'Atelier'), [2, 4], '10:00-11:30').map((event) => ({
      ...event,
      alerts: [buildAlert()],
    })),
    ...buildWeeklyEvents(buildSubject('Biology', 'Lime', 'Lab 3'), [1], '13:00-14:30'),
    ...buildWeeklyEvents(buildSubject('Biology', 'Lime', 'Lab 3'), [3], '13:00-15:00'),
    ...buildWeeklyEvents(buildSubject('World History', 'Yellow', 'A110'), [2], '14:00-15:30'),
    ...buildWeeklyEvents(buildSubject('World History', 'Yellow', 'A110'), [4], '13:30-15:00'),
    ...buildWeeklyEvents(buildSubject('Choir', 'Pink', 'Hall'), [1], '16:00-17:30'),
    ...buildWeeklyEvents(buildSubject('Swim', 'Mint', 'Pool'), [4], '16:00-17:00'),
    ...buildWeeklyEvents(buildSubject('Spanish', 'Red', 'C12'), [5], '8:30-10:00'),
    ...buildWeeklyEvents(buildSubject('Tutor', 'Purple'), [5], '11:00-12:00'),
    ...buildWeeklyEvents(buildSubject('Gym', 'Mint'), [5], '11:30-12:30'),
    ...buildWeeklyEvents(buildSubject('Part-time job', 'Indigo', 'Café'), [5], '14:30-16:30'),
  ],
});
