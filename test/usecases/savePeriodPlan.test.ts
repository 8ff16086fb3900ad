import fc from 'fast-check';

import { savePeriodPlan } from '../../src/usecases/savePeriodPlan';
import { periodPlanArbitrary, timetableArbitrary } from '../arbitraries';
import { buildPeriodPlan, buildPeriodTimetable, buildTimetable } from '../builders';
import { loadServices } from '../loadServices';

it('turns on period display with the first plan', async () => {
  const { editService, getOpenTimetable } = await loadServices({ timetables: [buildTimetable()] });

  savePeriodPlan(editService, getOpenTimetable(), buildPeriodPlan());

  expect(getOpenTimetable().showPeriods).toBe(true);
});

it('keeps clock display when it replaces a plan', async () => {
  const timetable = buildPeriodTimetable({ showPeriods: false });
  const { editService, getOpenTimetable } = await loadServices({ timetables: [timetable] });

  savePeriodPlan(editService, timetable, buildPeriodPlan({ classLen: 50 }));

  expect(getOpenTimetable().showPeriods).toBe(false);
});

it('refuses a locked timetable and changes nothing', async () => {
  const timetable = buildTimetable({ locked: true });
  const { editService, getOpenTimetable } = await loadServices({ timetables: [timetable] });

  expect(savePeriodPlan(editService, timetable, buildPeriodPlan())).toEqual({
    ok: false,
    message: 'Timetable is locked',
  });
  expect(getOpenTimetable()).toEqual(timetable);
});

it('restores everything when any rebuild is undone', () =>
  fc.assert(
    fc.asyncProperty(timetableArbitrary, periodPlanArbitrary, async (timetable, plan) => {
      const { editService, getOpenTimetable } = await loadServices({ timetables: [timetable] });

      savePeriodPlan(editService, timetable, plan);
      expect(getOpenTimetable().periodPlan).toEqual(plan);
      editService.undo();

      // The display is outside the history, and a first plan turns it on.
      expect(getOpenTimetable()).toEqual({ ...timetable, showPeriods: timetable.showPeriods || !timetable.periodPlan });
    }),
  ));

it('changes no event when the display of any timetable is toggled', () =>
  fc.assert(
    fc.asyncProperty(timetableArbitrary, async (timetable) => {
      const { editService, getOpenTimetable } = await loadServices({ timetables: [timetable] });
      const showPeriods = !timetable.showPeriods;

      editService.setOptions(timetable.id, { showPeriods });

      expect(getOpenTimetable()).toEqual({ ...timetable, showPeriods });
    }),
  ));
