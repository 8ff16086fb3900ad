import { buildAlertEvents } from '../../alertBuilders';
import { loadAndSync } from '../../alertServices';
import { buildTimetable } from '../../builders';

const listOverCap = (classNumbers: number[]) => classNumbers.map((classNumber) => [`Class ${classNumber}`, 'overCap']);

/** Seventy alerts, alternating between two timetables. */
const loadSeventyAlerts = () => {
  const events = buildAlertEvents(70);
  return loadAndSync({
    timetables: [0, 1].map((parity) => buildTimetable({ events: events.filter((_, index) => index % 2 === parity) })),
  });
};

test('of 70 alerts, the soonest 64 across all timetables are scheduled', async () => {
  const { listPending } = await loadSeventyAlerts();

  expect(listPending().map(({ title }) => title)).toEqual(
    buildAlertEvents(64).map(({ title }) => `${title} starts now`),
  );
});

test('the alerts beyond the cap are listed', async () => {
  const { listUnscheduled } = await loadSeventyAlerts();

  expect(listUnscheduled()).toEqual(listOverCap([65, 66, 67, 68, 69, 70]));
});

test('a later sync replaces the alerts that have just fired with those that are now sooner', async () => {
  const { alertService, clients, listPending, listUnscheduled } = await loadSeventyAlerts();

  clients.clock.setNow(new Date(2027, 2, 11, 8, 27));
  await alertService.syncAlerts();

  expect(listUnscheduled()).toEqual(listOverCap([1, 2, 3, 4, 5, 6]));
  expect(listPending().map(({ title }) => title)).toContain('Class 70 starts now');
});

test('the ranking follows the time zone of the device', async () => {
  const { alertService, clients, listUnscheduled } = await loadSeventyAlerts();

  clients.clock.setNow(new Date('2027-03-10T23:27Z'));
  clients.deviceSettings.getTimeZone.mockReturnValue('Asia/Tokyo');
  await alertService.syncAlerts();

  expect(listUnscheduled()).toEqual(listOverCap([1, 2, 3, 4, 5, 6]));
});
