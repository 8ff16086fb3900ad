import type { PermissionStatus } from '../../../src/clients/alertScheduler';
import type { Timetable } from '../../../src/entities/timetable';
import { createFakeClients } from '../../fakes';
import { launchApp } from '../../renderApp';

export const renderWithPermission = async (timetables: Timetable[], status: PermissionStatus = 'granted') => {
  const clients = createFakeClients({ timetables });
  clients.alertScheduler.permission.status = status;
  const app = await launchApp(clients);
  return { ...app, scheduler: clients.alertScheduler, listPending: () => [...clients.alertScheduler.pending.values()] };
};
