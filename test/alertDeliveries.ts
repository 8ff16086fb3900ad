import { getWallClockTime, getWeeklyTime } from '../src/entities/wallClock';
import type { FakeClients } from './fakes';

const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Advances the fake clock to `endTime` minute by minute, with the app closed. Like the operating system, it delivers a
 * pending notification whenever the device's clock shows its weekday and minute.
 */
export const collectDeliveries = ({ alertScheduler, clock, deviceSettings }: FakeClients, endTime: Date) => {
  const deliveries: { time: string; title: string; soundId: string }[] = [];
  const timeZone = deviceSettings.getTimeZone();

  while (clock.getNow() < endTime) {
    const now = new Date(clock.getNow().getTime() + MILLISECONDS_PER_MINUTE);
    clock.setNow(now);
    const current = getWeeklyTime(getWallClockTime(now.getTime(), timeZone));
    for (const { weekday, minuteOfDay, title, soundId } of alertScheduler.pending.values()) {
      if (weekday === current.weekday && minuteOfDay === current.minuteOfDay) {
        deliveries.push({ time: now.toISOString(), title, soundId });
      }
    }
  }
  return deliveries;
};
