import { toDraft } from '../../../src/entities/eventDraft';
import { findDateOfDay, getWeekFirstDate, shiftDate, toIsoDate } from '../../../src/entities/isoDate';
import { copyWeek, setRotation } from '../../../src/entities/rotationEdits';
import { selectOpenTimetable } from '../../../src/usecases/timetableStore';
import { buildDraft, buildPeriodPlan, buildTiming } from '../../builders';
import { queueCommand } from '../../commandFiles';
import { pickItem } from './inputs';

/** Keeps the test fast. */
const MAX_TIMETABLE_COUNT = 4;
const DETAILS = { name: 'Week', days: [1, 2, 3, 4, 5], rangeStartMin: 480, rangeEndMin: 1080 };

const getMonday = ({ clock }) => getWeekFirstDate(toIsoDate(clock.getNow()), 1);
const getScope = (services, isSingleWeek) => ({ weekFirstDate: getMonday(services), isSingleWeek });

/** Each of these runs `operation` only if its target exists. */
const onOpenTimetable = (operation) => (device, input) => {
  const timetable = selectOpenTimetable(device.services.timetableStore.getState());
  if (timetable) operation(device.services, timetable, input);
};
const onEvent = (operation) =>
  onOpenTimetable((services, { id, events }, input) => {
    if (events.length > 0) operation(services, id, pickItem(events, input.index), input);
  });
const onAnyTimetable = (operation) => (device, input) => {
  const timetable = pickItem(device.listTimetables(), input.index);
  if (timetable) operation(device, timetable, input);
};

/** What the user can do. The services may refuse any of it. All of these are synchronous. */
export const userOperations = {
  addEvent: onOpenTimetable(({ eventService }, { id }, { title, day, range, alerts }) => {
    const timing = buildTiming('9:00-10:00', range);
    eventService.saveDraft(id, null, buildDraft({ title, days: [day], timing, alerts }));
  }),
  editEvent: onEvent((services, id, event, { title, alerts, flag }) =>
    services.eventService.saveDraft(id, event.id, { ...toDraft(event), title, alerts }, getScope(services, flag)),
  ),
  moveEvent: onEvent((services, id, event, { day, range, flag }) => {
    const placement = { day, ...range, startPeriod: null, endPeriod: null };
    services.eventService.applyPlacement(id, 'Move event', event.id, placement, getScope(services, flag));
  }),
  duplicateEvent: onEvent(({ eventService }, id, event) => eventService.duplicateEvent(id, event.id, toDraft(event))),
  deleteEvent: onEvent((services, id, event, { flag }) =>
    services.eventService.deleteEvent(id, event, getScope(services, flag)),
  ),
  undo: ({ services }) => services.editService.undo(),
  redo: ({ services }) => services.editService.redo(),
  setLock: onOpenTimetable(({ editService }, { id }, { count }) => editService.setOptions(id, { locked: count === 1 })),
  setAlertsEnabled: onOpenTimetable(({ alertService }, { id }, { count }) =>
    alertService.setAlertsEnabled(id, count > 1),
  ),
  setAllAlerts: onOpenTimetable(({ alertService }, { id }, { flag }) =>
    alertService.setAlertOfAllEvents(id, 1, flag ? { slot: 1, offsetMin: 5, soundId: 'chime' } : null),
  ),
  setRotation: onOpenTimetable((services, { id }, { count, index }) =>
    services.editService.applyEdit(id, 'Rotation', (timetable) =>
      setRotation(timetable, count, getMonday(services), index % count),
    ),
  ),
  copyWeek: onOpenTimetable(({ editService }, { id, rotationWeekCount }, { index }) =>
    editService.applyEdit(id, 'Copy week', (timetable) => copyWeek(timetable, 0, index % rotationWeekCount)),
  ),
  setDaysOff: onOpenTimetable((services, { id }, { day, count, flag }) => {
    const firstDate = findDateOfDay(getMonday(services), day);
    const daysOff = flag ? [{ name: 'Break', firstDate, lastDate: shiftDate(firstDate, count) }] : [];
    services.editService.applyEdit(id, 'Days off', (timetable) => ({ ...timetable, daysOff }));
  }),
  createTimetable: ({ services, listTimetables }, { flag }) => {
    if (listTimetables().length >= MAX_TIMETABLE_COUNT) return;
    services.timetableService.createTimetable(DETAILS, flag ? buildPeriodPlan() : null);
  },
  duplicateTimetable: onAnyTimetable(({ services, listTimetables }, timetable) => {
    if (listTimetables().length < MAX_TIMETABLE_COUNT) services.timetableService.addCopy(timetable);
  }),
  deleteTimetable: onAnyTimetable(({ services }, { id }, { count }) => {
    if (count === 1) services.timetableService.deleteTimetable(id);
  }),
  openTimetable: onAnyTimetable(({ services }, { id }) => services.timetableService.openTimetable(id)),
  assignWidget: onAnyTimetable(({ services }, { id }, { count, day }) => {
    if (count === 1) services.widgetService.assignTimetable(pickItem(['week', 'today', 'lock'], day), id);
  }),
  setTimeSettings: ({ services }, { day, flag }) =>
    services.settingsService.updateSettings({ weekStart: day, hour24: flag }),
  addEventByVoice: onAnyTimetable(({ clients, services }, { id }, { eventId, title, day, range }) => {
    queueCommand(clients, { timetableId: id, eventId, title, day, ...range });
    void services.commandService.applyCommands();
  }),
};
