import { getWallClockTime } from '../src/entities/wallClock';
import type { FakeClients } from './fakes';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Advances the fake clock to `endTime` minute by minute, with the app closed, and lists what the system delivers. */
export const collectDeliveries = ({ alertScheduler, clock, deviceSettings }: FakeClients, endTime: Date) => {
  const deliveries: { time: string; title: string; soundId: string }[] = [];
  const timeZone = deviceSettings.getTimeZone();

  while (clock.getNow() < endTime) {
    const now = new Date(clock.getNow().getTime() + MILLISECONDS_PER_MINUTE);
    clock.setNow(now);
    for (const { id, title, soundId } of alertScheduler.deliverDue(getWallClockTime(now.getTime(), timeZone))) {
      alertScheduler.deliveries.push({ notificationId: id, timestamp: now.getTime() });
      deliveries.push({ time: now.toISOString(), title, soundId });
    }
  }
  return deliveries;
};

export const listDeliveryTimes = (clients: FakeClients, endTime: string) =>
  collectDeliveries(clients, new Date(endTime)).map(({ time }) => time);
