import fc from 'fast-check';

import { ALERT_SLOTS } from '../../../src/entities/alert';
import { ALERT_SOUNDS } from '../../../src/entities/alertSound';
import { ALL_DAYS } from '../../../src/entities/day';
import { addEvents, removeEvent, updateEvent } from '../../../src/entities/eventEdits';
import { shiftDate } from '../../../src/entities/isoDate';
import type { Timetable } from '../../../src/entities/timetable';
import { getWallClockTime } from '../../../src/entities/wallClock';
import { getTimetableKey } from '../../../src/repositories/recordTypes';
import { buildEvent } from '../../builders';
import type { launchServices } from '../../loadServices';

type Services = Awaited<ReturnType<typeof launchServices>>;
type Action = { name: string; run: (services: Services, timetable: Timetable) => unknown };

const defineAction = <Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  run: (services: Services, timetable: Timetable, value: Value) => unknown,
) =>
  values.map((value): Action => ({
    name: `${name} ${JSON.stringify(value)}`,
    run: (services, timetable) => run(services, timetable, value),
  }));

const defineEdit = <Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  edit: (timetable: Timetable, value: Value) => Timetable,
) =>
  defineAction(name, values, ({ editService, timetableService }, { id }, value) => {
    timetableService.openTimetable(id);
    editService.applyEdit(id, name, (timetable) => edit(timetable, value));
  });

const alertValues = fc.record({
  slot: fc.constantFrom(...ALERT_SLOTS),
  offsetMin: fc.nat(1440),
  soundId: fc.constantFrom(...ALERT_SOUNDS.map(({ id }) => id)),
});

const dates = fc.integer({ min: -14, max: 70 }).map((dayCount) => shiftDate('2027-03-10', dayCount));
const optionalDates = fc.option(dates, { freq: 2 });
const daysOff = fc
  .tuple(dates, fc.nat(14))
  .map(([firstDate, dayCount]) => ({ name: 'Break', firstDate, lastDate: shiftDate(firstDate, dayCount) }));

const editFirstEvent = (timetable, values) => updateEvent(timetable, timetable.events[0]?.id, values);

const eventValues = fc
  .record({
    title: fc.constantFrom('Math', 'Art', '<b>&'),
    day: fc.constantFrom(...ALL_DAYS),
    startMin: fc.nat(1380),
    alerts: fc.uniqueArray(alertValues, { selector: ({ slot }) => slot, maxLength: 2 }),
  })
  .map((values) => ({ ...values, endMin: values.startMin + 60 }));

const noValue = fc.constant(null);

/** One thing that the user or the device does to `timetable` or to the app. */
export const alertActions = fc.oneof(
  defineEdit('add', eventValues, (timetable, values) => addEvents(timetable, [buildEvent(values)])),
  defineEdit('edit', eventValues, editFirstEvent),
  defineEdit('delete', noValue, (timetable) => removeEvent(timetable, timetable.events[0]?.id)),
  defineEdit('rename', fc.constantFrom('School', 'Home'), (timetable, name) => ({ ...timetable, name })),
  defineEdit('term', fc.record({ termStartDate: optionalDates, termEndDate: optionalDates }), (timetable, term) => ({
    ...timetable,
    ...term,
  })),
  defineEdit('days off', fc.array(daysOff, { maxLength: 2 }), (timetable, ranges) => ({
    ...timetable,
    daysOff: ranges,
  })),
  defineEdit('rotation', fc.record({ rotationStartDate: dates, pausesRotation: fc.boolean() }), (timetable, rotation) =>
    editFirstEvent({ ...timetable, ...rotation, rotationWeekCount: 2 }, { weeks: [1] }),
  ),
  defineEdit(
    'event dates',
    fc.record({ firstDate: optionalDates, lastDate: optionalDates, skippedDates: fc.uniqueArray(dates) }),
    editFirstEvent,
  ),
  defineAction('set all', alertValues, ({ alertService }, { id }, alert) =>
    alertService.setAlertOfAllEvents(id, alert.slot, alert),
  ),
  defineAction('undo', noValue, ({ editService }) => editService.undo()),
  defineAction('redo', noValue, ({ editService }) => editService.redo()),
  defineAction('enable', fc.boolean(), ({ alertService }, { id }, isEnabled) =>
    alertService.setAlertsEnabled(id, isEnabled),
  ),
  defineAction('duplicate', noValue, ({ timetableService }, timetable) => timetableService.addCopy(timetable)),
  defineAction('delete timetable', noValue, ({ timetableService }, { id }) => timetableService.deleteTimetable(id)),
  defineAction('advance minutes', fc.nat(10_080), ({ clients }, _timetable, minutes) => {
    const timestamp = clients.clock.getNow().getTime() + minutes * 60_000;
    clients.clock.setNow(new Date(timestamp));
    clients.alertScheduler.deliverDue(getWallClockTime(timestamp, 'UTC'));
  }),
  defineAction('permission', fc.constantFrom('denied', 'granted'), ({ clients }, _timetable, status) => {
    clients.alertScheduler.permission.status = status;
  }),
  defineAction(
    'scheduler failures',
    fc.record({ schedule: fc.boolean(), cancel: fc.boolean(), listPendingIds: fc.boolean() }),
    ({ clients }, _timetable, failures) => Object.assign(clients.alertScheduler.failures, failures),
  ),
  defineAction(
    'storage failures',
    fc.record({ writes: fc.boolean(), reads: fc.boolean() }),
    ({ clients }, { id }, { writes, reads }) =>
      Object.assign(clients.keyValueStore.failures, { writes, readKeys: reads ? [getTimetableKey(id)] : [] }),
  ),
);
