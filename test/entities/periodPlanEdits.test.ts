import { listPeriods, type PeriodPlan, periodPlanSchema } from '../../src/entities/periodPlan';
import { customizePeriod, resetPeriod } from '../../src/entities/periodPlanEdits';
import { buildPeriodPlan, parseRange, parseTime } from '../builders';
import { SCHOOL_SCHEDULES } from '../schoolSchedules';

describe('customizePeriod', () => {
  it('gives the period its own times, and later periods follow from its end', () => {
    const plan = customizePeriod(buildPeriodPlan(), 2, { ...parseRange('9:00-10:00'), label: '' });

    expect(listPeriods(plan).slice(1, 3)).toMatchObject([parseRange('9:00-10:00'), parseRange('10:10-10:55')]);
  });

  it('adds no override when only the label changes', () => {
    const plan = customizePeriod(buildPeriodPlan(), 1, { ...parseRange('8:00-8:45'), label: 'Reg' });

    expect(plan).toEqual(buildPeriodPlan({ labels: [{ index: 1, label: 'Reg' }] }));
  });

  it('replaces the earlier override of the period', () => {
    const original = buildPeriodPlan({ overrides: [{ index: 2, ...parseRange('9:00-10:00') }] });

    const plan = customizePeriod(original, 2, { ...parseRange('9:05-9:50'), label: '' });

    expect(plan.overrides).toEqual([{ index: 2, ...parseRange('9:05-9:50') }]);
  });

  it('removes the label when it is empty', () => {
    const original = buildPeriodPlan({ labels: [{ index: 1, label: 'Reg' }] });

    expect(customizePeriod(original, 1, { ...parseRange('8:00-8:45'), label: '' }).labels).toEqual([]);
  });

  it.each(SCHOOL_SCHEDULES)('reproduces the day of $school to the minute', ({ plan, overrides, expectedStarts }) => {
    const customizedPlan = overrides.reduce<PeriodPlan>(
      (current, { index, ...times }) => customizePeriod(current, index, { ...times, label: '' }),
      plan,
    );

    expect(listPeriods(periodPlanSchema.parse(customizedPlan))).toMatchObject(
      expectedStarts.map(parseTime).map((startMin) => ({ startMin, endMin: startMin + plan.classLen })),
    );
  });
});

describe('resetPeriod', () => {
  it('removes the override and the label of that period only', () => {
    const otherLabel = { index: 1, label: 'Reg' };
    const original = buildPeriodPlan({
      overrides: [{ index: 2, ...parseRange('9:00-10:00') }],
      labels: [otherLabel, { index: 2, label: 'Lab' }],
    });

    expect(resetPeriod(original, 2)).toEqual(buildPeriodPlan({ labels: [otherLabel] }));
  });
});
