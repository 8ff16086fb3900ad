import { buildAlertEvents, buildAlertTimetable } from '../../alertBuilders';
import { collectDeliveries } from '../../alertDeliveries';
import { launchAt } from '../../alertServices';
import { buildTimetable } from '../../builders';

const NOW = '2027-03-10T09:41Z';
const REMINDER_TITLE = 'Open Sketchweek to keep getting alerts';

const buildTerm = (eventCount, termEndDate = '2027-07-16') =>
  buildTimetable({ events: buildAlertEvents(eventCount), termEndDate });

const countWeekly = (notifications) => notifications.filter(({ trigger }) => trigger.kind === 'weekly').length;

test('the reminder follows the soonest 63 dated alerts, at the time of the first omitted one', async () => {
  const { clients } = await launchAt(NOW, 'UTC', [buildTerm(40)]);

  const deliveries = collectDeliveries(clients, new Date('2027-03-24T09:41Z'));

  expect(deliveries.slice(62)).toMatchObject([
    { time: '2027-03-18T09:50:00.000Z', title: 'Class 23 starts now' },
    { time: '2027-03-18T09:55:00.000Z', title: REMINDER_TITLE },
  ]);
});

test('the reminder names the alert that is due', async () => {
  const { listPending } = await launchAt(NOW, 'UTC', [buildTerm(40)]);

  expect(listPending().at(-1).body).toBe('Class 24 starts now · 9:55–10:00');
});

test('a term that fills the cap exactly needs no reminder', async () => {
  const { listPending } = await launchAt(NOW, 'UTC', [buildTerm(32, '2027-03-19')]);

  expect(listPending().filter(({ title }) => title !== REMINDER_TITLE)).toHaveLength(64);
});

test('a later sync refills the cap without rescheduling the pending alerts', async () => {
  const { alertService, clients, scheduler, listPending } = await launchAt(NOW, 'UTC', [buildTerm(40)]);
  collectDeliveries(clients, new Date('2027-03-12T00:00Z'));

  await alertService.syncAlerts();

  expect(listPending()).toHaveLength(64);
  expect(scheduler.calls.cancelledIds).toEqual([expect.stringMatching(/^reminder/)]);
});

test('a dense week of dated alerts does not displace a later weekly one', async () => {
  const { listPending } = await launchAt(NOW, 'UTC', [buildTerm(70), buildAlertTimetable()]);

  expect(countWeekly(listPending())).toBe(1);
});

test('later weekly alerts leave half of the cap to sooner dated ones', async () => {
  const weeklyEvents = buildAlertEvents(70).map((event) => ({ ...event, day: 5 }));
  const { listPending } = await launchAt(NOW, 'UTC', [buildTerm(70), buildTimetable({ events: weeklyEvents })]);

  expect(countWeekly(listPending())).toBe(32);
});

test('dated alerts are reported as over the cap only within the next seven days', async () => {
  const { listUnscheduled } = await launchAt(NOW, 'UTC', [buildTerm(64)]);

  expect(listUnscheduled()).toEqual([['Class 64', 'overCap']]);
});

test('a dated alert that fails is reported once', async () => {
  const { alertService, scheduler, listUnscheduled } = await launchAt(NOW, 'UTC', [buildTerm(1)]);
  scheduler.pending.clear();
  scheduler.failures.schedule = true;

  await alertService.syncAlerts();

  expect(listUnscheduled()).toEqual([['Class 1', 'failed']]);
});

test('a press on the reminder opens no event', async () => {
  const { alertPressService, scheduler, listPending } = await launchAt(NOW, 'UTC', [buildTerm(40)]);

  scheduler.pressNotification(listPending().at(-1).id);

  expect(alertPressService.store.getState().pressedEvent).toBeNull();
});
