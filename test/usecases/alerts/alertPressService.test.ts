import { addWeeks } from 'date-fns/addWeeks';

import { loadServices } from '../../loadServices';

const NOTIFICATION_ID = 'spring/math/1/hash';

const pressAndHandle = async () => {
  const services = await loadServices();
  services.clients.alertScheduler.pressNotification(NOTIFICATION_ID);
  services.alertPressService.clearPressedEvent();
  return services;
};

test('a second report of the same press is ignored', async () => {
  const { alertPressService, clients } = await pressAndHandle();

  clients.alertScheduler.pressNotification(NOTIFICATION_ID);

  expect(alertPressService.store.getState().pressedEvent).toBeNull();
});

test("a press of the next week's notification is reported", async () => {
  const { alertPressService, clients } = await pressAndHandle();

  clients.clock.setNow(addWeeks(clients.clock.getNow(), 1));
  clients.alertScheduler.pressNotification(NOTIFICATION_ID);

  expect(alertPressService.store.getState().pressedEvent).toEqual({ timetableId: 'spring', eventId: 'math' });
});

test('a press of another notification is reported at once', async () => {
  const { alertPressService, clients } = await pressAndHandle();

  clients.alertScheduler.pressNotification('spring/art/1/hash');

  expect(alertPressService.store.getState().pressedEvent).toEqual({ timetableId: 'spring', eventId: 'art' });
});
