import { DEFAULT_TIMETABLE_DETAILS, fitHoursToPlan } from '../../src/entities/timetableDetails';
import { buildPeriodPlan, parseTime } from '../builders';

describe('fitHoursToPlan', () => {
  it('sets the whole hours that enclose the periods', () => {
    const details = fitHoursToPlan(DEFAULT_TIMETABLE_DETAILS, buildPeriodPlan({ firstStartMin: parseTime('7:40') }));

    expect(details).toMatchObject({ rangeStartMin: parseTime('7:00'), rangeEndMin: parseTime('14:00') });
  });
});
