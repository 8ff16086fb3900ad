import { useStore } from 'zustand';

import { describeCoverage } from '../../entities/alertCoverage';
import { useServices } from '../contexts/ServiceContext';
import { useHour24 } from './useHour24';

/** `undefined` if the timetable has only weekly alerts, or none, or if notifications are not allowed. */
export const useAlertCoverageText = (timetableId: string): string | undefined => {
  const { alertService } = useServices();
  const hour24 = useHour24();
  const coverage = useStore(alertService.store, ({ coverages }) =>
    coverages.find((candidate) => candidate.timetableId === timetableId),
  );
  return coverage && describeCoverage(coverage, hour24);
};
