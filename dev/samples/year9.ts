import type { Day } from '../../src/entities/day';
import { buildLesson, buildPeriodTimetable, parseTime } from '../../test/builders';
import { buildSubject, type Subject } from './subject';

const math = buildSubject('Math', 'Blue', '104');
const english = buildSubject('English', 'Red', '211');
const science = buildSubject('Science', 'Lime', 'Lab 2');
const history = buildSubject('History', 'Yellow', '108');
const french = buildSubject('French', 'Indigo', '215');
const coding = buildSubject('Coding', 'Orange', 'IT 1');
const art = buildSubject('Art', 'Pink', 'Studio');
const music = buildSubject('Music', 'Purple', 'Hall');
const sport = buildSubject('PE', 'Mint', 'Gym');

type Lesson = [subject: Subject, startPeriod: number, endPeriod?: number];

const buildDay = (day: Day, ...lessons: Lesson[]) =>
  lessons.map(([subject, startPeriod, endPeriod = startPeriod]) =>
    buildLesson(startPeriod, endPeriod, { ...subject, day }),
  );

export const year9 = buildPeriodTimetable({
  name: 'Year 9',
  sortIndex: 1,
  locked: true,
  rangeEndMin: parseTime('14:00'),
  events: [
    ...buildDay(1, [math, 1, 2], [english, 3], [science, 4], [sport, 5, 6]),
    ...buildDay(2, [english, 1], [science, 2], [history, 3], [math, 4], [french, 5]),
    ...buildDay(3, [math, 1], [art, 2, 3], [english, 4], [history, 5], [coding, 6]),
    ...buildDay(4, [science, 1, 2], [french, 3], [music, 4], [math, 5], [english, 6]),
    ...buildDay(5, [history, 1], [english, 2], [math, 3], [french, 4], [coding, 5]),
  ],
});
