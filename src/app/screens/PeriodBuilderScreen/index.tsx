import { type ReactElement, useState } from 'react';

import type { PeriodPlan } from '../../../entities/periodPlan';
import { describeRebuild, summarizeRebuild } from '../../../entities/rebuildSummary';
import { savePeriodPlan } from '../../../usecases/savePeriodPlan';
import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { PeriodPlanForm } from './PeriodPlanForm';

/** Edits the period plan of the open timetable. */
export const PeriodBuilderScreen = (): ReactElement | null => {
  const { editService } = useServices();
  const { showSnackbar } = useSnackbar();
  const timetable = useTimetableStore(selectOpenTimetable);
  const [pendingRebuild, setPendingRebuild] = useState<{ plan: PeriodPlan; summary: string } | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  if (!timetable) return null;

  const savePlan = (plan: PeriodPlan) => {
    const result = savePeriodPlan(editService, timetable, plan);
    setPendingRebuild(null);
    if (result.ok) setIsSaved(true);
    else showSnackbar({ text: result.message });
  };

  const requestSave = (plan: PeriodPlan) => {
    const summary = describeRebuild(summarizeRebuild(timetable, plan)).join('\n');
    if (summary) setPendingRebuild({ plan, summary });
    else savePlan(plan);
  };

  return (
    <>
      <PeriodPlanForm
        key={timetable.id}
        timetable={timetable}
        visibleDays={timetable.days}
        isSaved={isSaved}
        onSubmit={requestSave}
      />
      <ConfirmDialog
        isOpen={pendingRebuild !== null}
        title="Rebuild periods?"
        message={pendingRebuild?.summary ?? ''}
        confirmLabel="Rebuild"
        onConfirm={() => pendingRebuild && savePlan(pendingRebuild.plan)}
        onCancel={() => setPendingRebuild(null)}
      />
    </>
  );
};
