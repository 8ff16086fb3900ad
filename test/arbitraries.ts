import fc from 'fast-check';

import { PALETTE } from '../src/entities/color';
import { ALL_DAYS } from '../src/entities/day';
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
