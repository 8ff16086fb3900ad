import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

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

/** Calls the listeners that the mock of `AppState` has recorded since it was last cleared. */
export const returnToForeground = () =>
  act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
