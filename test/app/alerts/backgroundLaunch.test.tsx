import '../../renderApp';

import { render, screen } from '@testing-library/react-native';

import { App } from '../../../src/app/App';
import { runBackgroundRefresh } from '../../../src/usecases/backgroundRefresh';
import { createServices } from '../../../src/usecases/createServices';
import { buildAlertTimetable } from '../../alertBuilders';
import { createFakeClients } from '../../fakes';

test('opening the app after a background refresh syncs again', async () => {
  const clients = createFakeClients({ timetables: [buildAlertTimetable()] });
  const services = createServices(clients);
  await runBackgroundRefresh(services);
  clients.alertScheduler.permission.status = 'denied';

  render(<App services={services} />);

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});
