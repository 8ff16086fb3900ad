import { buildAlertTimetable } from '../../alertBuilders';
import { collectDeliveries } from '../../alertDeliveries';
import { launchAt } from '../../alertServices';
import { buildAlert, buildEvent, buildTimetable } from '../../builders';

/** A Wednesday. The next Mondays are 15 and 22 March. */
const NOW = '2027-03-10T09:41Z';
const TWO_WEEKS_LATER = new Date('2027-03-24T09:41Z');
const MONDAY_OFF = { daysOff: [{ name: 'Holiday', firstDate: '2027-03-15', lastDate: '2027-03-15' }] };

const simulateTwoWeeks = async (timetable) => {
  const { clients } = await launchAt(NOW, 'UTC', [timetable]);
  return collectDeliveries(clients, TWO_WEEKS_LATER).map(({ time, title }) => `${time.slice(5, 16)} ${title}`);
};

test('a Monday off is silent and the next Monday fires', async () => {
  expect(await simulateTwoWeeks(buildAlertTimetable({}, MONDAY_OFF))).toEqual(['03-22T08:50 Math in 10 min']);
});

test('an alert on the day before a day off is silent too', async () => {
  const timetable = buildAlertTimetable({ alerts: [buildAlert({ offsetMin: 1440 })] }, MONDAY_OFF);

  expect(await simulateTwoWeeks(timetable)).toEqual(['03-21T09:00 Math in 1 day']);
});

test('a skipped date is silent', async () => {
  const timetable = buildAlertTimetable({ skippedDates: ['2027-03-22'] });

  expect(await simulateTwoWeeks(timetable)).toEqual(['03-15T08:50 Math in 10 min']);
});

test('the events of weeks A and B alternate', async () => {
  const events = [
    buildEvent({ title: 'Math', weeks: [0], alerts: [buildAlert()] }),
    buildEvent({ title: 'Art', weeks: [1], alerts: [buildAlert()] }),
  ];
  const timetable = buildTimetable({ events, rotationWeekCount: 2, rotationStartDate: '2027-03-08' });

  expect(await simulateTwoWeeks(timetable)).toEqual(['03-15T08:50 Art in 10 min', '03-22T08:50 Math in 10 min']);
});

test('a term that has not begun is silent until its first day', async () => {
  const timetable = buildAlertTimetable({}, { termStartDate: '2027-03-22' });

  expect(await simulateTwoWeeks(timetable)).toEqual(['03-22T08:50 Math in 10 min']);
});

test('alerts stop at the end of the term while the app stays closed', async () => {
  const timetable = buildAlertTimetable({}, { termEndDate: '2027-03-19' });

  expect(await simulateTwoWeeks(timetable)).toEqual(['03-15T08:50 Math in 10 min']);
});

test('a term that has ended gives no alerts', async () => {
  const { listPending } = await launchAt(NOW, 'UTC', [buildAlertTimetable({}, { termEndDate: '2027-03-09' })]);

  expect(listPending()).toEqual([]);
});

test('a day off on another weekday leaves the notification weekly', async () => {
  const { listPending } = await launchAt(NOW, 'UTC', [buildAlertTimetable({ day: 2 }, MONDAY_OFF)]);

  expect(listPending()).toMatchObject([{ trigger: { kind: 'weekly' } }]);
});

test('an event of every rotation week keeps its weekly notification', async () => {
  const timetable = buildAlertTimetable({ weeks: [0, 1] }, { rotationWeekCount: 2, rotationStartDate: '2027-03-08' });

  expect((await launchAt(NOW, 'UTC', [timetable])).listPending()).toMatchObject([{ trigger: { kind: 'weekly' } }]);
});

test('an alert becomes weekly again once its exception has passed', async () => {
  const { alertService, clients, listPending } = await launchAt(NOW, 'UTC', [buildAlertTimetable({}, MONDAY_OFF)]);

  clients.clock.setNow(new Date('2027-03-15T09:00Z'));
  await alertService.syncAlerts();

  expect(listPending()).toMatchObject([{ trigger: { kind: 'weekly' } }]);
});
