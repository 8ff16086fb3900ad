import type { Day } from '../../src/entities/day';
import { getWeekFirstDate, shiftDate, toIsoDate } from '../../src/entities/isoDate';
import type { Timetable } from '../../src/entities/timetable';
import { buildLesson, buildPeriodPlan, buildPeriodTimetable, parseRange, parseTime } from '../../test/builders';
import { buildSubject, type Subject } from './subject';

const math = buildSubject('Math', 'Blue', 'M3');
const english = buildSubject('English', 'Red', 'E1');
const biology = buildSubject('Biology', 'Lime', 'Lab 1');
const physics = buildSubject('Physics', 'Indigo', 'Lab 4');
const geography = buildSubject('Geography', 'Yellow', 'H2');
const german = buildSubject('German', 'Orange', 'L5');
const drama = buildSubject('Drama', 'Pink', 'Hall');
const sport = buildSubject('Sport', 'Mint', 'Field');

const periodPlan = buildPeriodPlan({
  firstStartMin: parseTime('8:45'),
  classLen: 55,
  breakLen: 5,
  lunchAfter: 4,
  daySchedules: [
    {
      days: [3],
      periods: ['9:15-10:00', '10:05-10:50', '11:05-11:50', '11:55-12:40', '13:30-15:00'].map((range, index) => ({
        index: index + 1,
        ...parseRange(range),
      })),
    },
  ],
});

/** A pair is the subject of week A and that of week B. */
type Lesson = Subject | [Subject, Subject];

/** One of `lessons` for each period, from the first. */
const buildDay = (day: Day, ...lessons: Lesson[]) =>
  lessons.flatMap((lesson, index) => {
    const contents = Array.isArray(lesson) ? lesson.map((subject, week) => ({ ...subject, weeks: [week] })) : [lesson];
    return contents.map((content) => buildLesson(index + 1, index + 1, { ...content, day }, periodPlan));
  });

/** A rotating timetable whose dates are relative to `now`: week A, in term, two weeks before a break. */
export const buildYear11 = (now: Date): Timetable => {
  const monday = getWeekFirstDate(toIsoDate(now), 1);
  const buildDaysOff = (name: string, dayOffset: number, dayCount: number) => ({
    name,
    firstDate: shiftDate(monday, dayOffset),
    lastDate: shiftDate(monday, dayOffset + dayCount - 1),
  });

  return buildPeriodTimetable({
    name: 'Year 11',
    sortIndex: 3,
    rangeEndMin: parseTime('16:00'),
    periodPlan,
    rotationWeekCount: 2,
    rotationStartDate: monday,
    pausesRotation: true,
    termStartDate: shiftDate(monday, -28),
    termEndDate: shiftDate(monday, 60),
    daysOff: [
      buildDaysOff('Staff training', -10, 1),
      buildDaysOff('Half-term break', 14, 5),
      buildDaysOff('Public holiday', 35, 1),
    ],
    events: [
      ...buildDay(1, math, english, [biology, physics], german, [geography, drama], [sport, math]),
      ...buildDay(2, [physics, biology], math, geography, [english, german], drama),
      ...buildDay(3, english, [german, geography], math, biology, sport),
      ...buildDay(4, [geography, english], physics, [drama, biology], math, english, german),
      ...buildDay(5, biology, [math, physics], english, [physics, geography], [german, sport]),
    ],
  });
};
