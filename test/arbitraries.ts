import fc from 'fast-check';

import { PALETTE } from '../src/entities/color';
import { ALL_DAYS } from '../src/entities/day';
import { findDateOfDay, listDates, shiftDate } from '../src/entities/isoDate';
import { periodPlanSchema } from '../src/entities/periodPlan';
import { buildEvent, buildLesson, buildPeriodPlan, buildTimetable } from './builders';

export const dayArbitrary = fc.constantFrom(...ALL_DAYS);

/** Any valid event times, to the minute. Most last under three hours. */
export const timeRangeArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 1435 }),
    fc.oneof(fc.integer({ min: 5, max: 180 }), fc.integer({ min: 5, max: 1440 })),
  )
  .map(([startMin, duration]) => ({ startMin, endMin: Math.min(1440, startMin + duration) }));

export const eventArbitrary = fc
  .tuple(dayArbitrary, timeRangeArbitrary, fc.constantFrom('Math', 'Art', 'Gym'), fc.constantFrom(...PALETTE))
  .map(([day, times, title, { color }]) => buildEvent({ day, title, color, ...times }));

/** Some of the 15 periods, back to back or with a gap, on some days. */
const dayScheduleArbitrary = fc
  .record({
    days: fc.uniqueArray(dayArbitrary, { minLength: 1, maxLength: 3 }),
    indices: fc.subarray(
      Array.from({ length: 15 }, (_, index) => index + 1),
      { minLength: 1 },
    ),
    firstStartMin: fc.integer({ min: 0, max: 500 }),
    duration: fc.integer({ min: 5, max: 50 }),
    gap: fc.nat(10),
  })
  .map(({ days, indices, firstStartMin, duration, gap }) => ({
    days,
    periods: indices.map((index, position) => {
      const startMin = firstStartMin + position * (duration + gap);
      return { index, startMin, endMin: startMin + duration };
    }),
  }));

export const periodPlanArbitrary = fc
  .record({
    firstStartMin: fc.integer({ min: 0, max: 700 }),
    classLen: fc.integer({ min: 5, max: 90 }),
    breakLen: fc.integer({ min: 0, max: 20 }),
    count: fc.integer({ min: 1, max: 15 }),
    lunchAfter: fc.option(fc.integer({ min: 1, max: 15 })),
    lunchLen: fc.integer({ min: 0, max: 90 }),
    daySchedules: fc.array(dayScheduleArbitrary, { maxLength: 1 }),
    overrides: fc.array(
      fc.tuple(fc.integer({ min: 1, max: 15 }), timeRangeArbitrary).map(([index, times]) => ({ index, ...times })),
      { maxLength: 1 },
    ),
  })
  .map(buildPeriodPlan)
  .filter((plan) => periodPlanSchema.safeParse(plan).success);

const hoursArbitrary = (maxLength: number) =>
  fc
    .uniqueArray(fc.integer({ min: 0, max: 24 }), { minLength: 2, maxLength })
    .map((hours) => hours.sort((first, second) => first - second).map((hour) => hour * 60));

const zoomRangesArbitrary = fc
  .tuple(hoursArbitrary(5), fc.array(fc.constantFrom(1, 1.5, 2, 3), { maxLength: 4 }))
  .map(([minutes, scales]) =>
    scales
      .slice(0, minutes.length - 1)
      .map((scale, index) => ({ startMin: minutes[index], endMin: minutes[index + 1], scale })),
  );

/** Any valid timetable: clock or period display, zoomed or not, with bound and unbound events. */
export const timetableArbitrary = fc
  .record({
    days: fc.uniqueArray(dayArbitrary, { minLength: 1 }),
    hours: hoursArbitrary(2),
    periodPlan: fc.option(periodPlanArbitrary, { freq: 3 }),
    showPeriods: fc.boolean(),
    zoomRanges: zoomRangesArbitrary,
    events: fc.array(eventArbitrary, { maxLength: 30, size: 'max' }),
    lessons: fc.array(fc.tuple(dayArbitrary, fc.integer({ min: 1, max: 15 }), fc.nat(2)), { maxLength: 10 }),
  })
  .map(({ hours: [rangeStartMin, rangeEndMin], events, lessons, ...fields }) => {
    const { periodPlan } = fields;
    const boundEvents = periodPlan
      ? lessons.map(([day, start, extra]) => buildLesson(start, Math.min(15, start + extra), { day }, periodPlan))
      : [];
    return buildTimetable({ ...fields, rangeStartMin, rangeEndMin, events: [...events, ...boundEvents] });
  });

const textArbitrary = (maxLength: number) => fc.string({ unit: 'binary', maxLength: maxLength / 2 });
const trimmedTextArbitrary = (maxLength: number) => textArbitrary(maxLength).map((text) => text.trim());
const requiredTextArbitrary = (maxLength: number) => trimmedTextArbitrary(maxLength).filter((text) => text !== '');

const eventDetailsArbitrary = fc.record({
  title: requiredTextArbitrary(60),
  color: fc.stringMatching(/^#[0-9A-F]{6}$/),
  location: trimmedTextArbitrary(60),
  notes: textArbitrary(1000),
  alerts: fc.uniqueArray(
    fc.record({ slot: fc.constantFrom(1, 2), offsetMin: fc.nat(1440), soundId: fc.constantFrom('chime', 'bell') }),
    { selector: (alert) => alert.slot },
  ),
});

/** `timetableArbitrary` with any Unicode text, custom colors, alerts, period labels and the lock. */
export const detailedTimetableArbitrary = fc
  .record({
    timetable: timetableArbitrary,
    name: requiredTextArbitrary(40),
    locked: fc.boolean(),
    eventDetails: fc.array(eventDetailsArbitrary, { minLength: 1 }),
    planDetails: fc.record({
      firstNumber: fc.constantFrom(0, 1),
      labels: fc.array(fc.record({ index: fc.integer({ min: 1, max: 15 }), label: requiredTextArbitrary(6) })),
    }),
  })
  .map(({ timetable, eventDetails, planDetails, ...fields }) => ({
    ...timetable,
    ...fields,
    periodPlan: timetable.periodPlan && { ...timetable.periodPlan, ...planDetails },
    events: timetable.events.map((event, index) => ({ ...event, ...eventDetails[index % eventDetails.length] })),
  }));

/** The dates of `datedTimetableArbitrary` are in this range or just after it. It includes a daylight saving change. */
export const DATED_RANGE = { firstDate: '2027-02-01', lastDate: '2027-05-23' };

const dateArbitrary = fc.constantFrom(...listDates(DATED_RANGE));

/** A first and a last date in order. `null` is an open end. */
const boundsArbitrary = fc
  .tuple(fc.option(dateArbitrary, { freq: 2 }), fc.option(dateArbitrary, { freq: 2 }))
  .map((dates) => (dates.includes(null) ? dates : dates.sort()));

const daysOffArbitrary = fc
  .tuple(requiredTextArbitrary(40), dateArbitrary, fc.constantFrom(1, 3, 9, 16))
  .map(([name, firstDate, dayCount]) => ({ name, firstDate, lastDate: shiftDate(firstDate, dayCount - 1) }));

const recurrenceArbitrary = fc.record({
  weeks: fc.option(fc.subarray([0, 1, 2, 3], { minLength: 1 }), { freq: 3 }),
  bounds: boundsArbitrary,
  skippedDates: fc.array(dateArbitrary, { maxLength: 3 }),
});

const applyRecurrence = (event, { weeks, bounds: [firstDate, lastDate], skippedDates }, rotationWeekCount) => {
  const existingWeeks = weeks && [...new Set(weeks.map((week) => week % rotationWeekCount))].sort();
  return {
    ...event,
    weeks: existingWeeks?.length < rotationWeekCount ? existingWeeks : null,
    firstDate,
    lastDate,
    skippedDates: [...new Set(skippedDates.map((date) => findDateOfDay(date, event.day)))].sort(),
  };
};

/** `detailedTimetableArbitrary` with any rotation, term and days off, and events that have their own weeks and dates. */
export const datedTimetableArbitrary = fc
  .record({
    timetable: detailedTimetableArbitrary,
    rotationWeekCount: fc.integer({ min: 1, max: 4 }),
    rotationStartDate: dateArbitrary,
    pausesRotation: fc.boolean(),
    term: boundsArbitrary,
    daysOff: fc.array(daysOffArbitrary, { maxLength: 3 }),
    recurrences: fc.array(recurrenceArbitrary, { minLength: 1 }),
  })
  .map(({ timetable, term: [termStartDate, termEndDate], recurrences, ...fields }) => ({
    ...timetable,
    ...fields,
    termStartDate,
    termEndDate,
    events: timetable.events.map((event, index) =>
      applyRecurrence(event, recurrences[index % recurrences.length], fields.rotationWeekCount),
    ),
  }));
