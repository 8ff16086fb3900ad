import { planAlertsInRange } from '../../src/entities/alertPlan';
import { toWallClockTime } from '../../src/entities/wallClock';
import { buildAlertTimetable } from '../alertBuilders';
import { buildAlert, parseTime } from '../builders';

const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };

test('the plan has a firing for each occurrence in the range', () => {
  const timetable = buildAlertTimetable({ skippedDates: ['2027-03-08'] }, { termEndDate: '2027-03-26' });

  expect(planAlertsInRange([timetable], MARCH).map(({ date }) => date)).toEqual([
    '2027-03-01',
    '2027-03-15',
    '2027-03-22',
  ]);
});

test('the range applies to the date of the event, not to the fire time', () => {
  const timetable = buildAlertTimetable({ alerts: [buildAlert({ offsetMin: 1440 })] });

  expect(planAlertsInRange([timetable], MARCH)[0].fireTime).toBe(toWallClockTime('2027-02-28', parseTime('9:00')));
});
