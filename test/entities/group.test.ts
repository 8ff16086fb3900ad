import { listGroupEvents } from '../../src/entities/group';
import { buildEvent, parseRange } from '../builders';

describe('listGroupEvents', () => {
  it('ignores case, surrounding spaces and Unicode form', () => {
    const events = [buildEvent({ title: 'Caf\u00e9' }), buildEvent({ title: ' CAFE\u0301 ' })];

    expect(listGroupEvents(events, events[0], 1)).toEqual(events);
  });

  it('excludes another title and another color', () => {
    const events = [buildEvent(), buildEvent({ title: 'Art' }), buildEvent({ color: '#1B8552' })];

    expect(listGroupEvents(events, events[0], 1)).toEqual([events[0]]);
  });

  it('orders the events by day of the week and by start', () => {
    const sunday = buildEvent({ day: 0 });
    const mondayNoon = buildEvent(parseRange('12:00-13:00'));
    const mondayMorning = buildEvent();

    expect(listGroupEvents([sunday, mondayNoon, mondayMorning], sunday, 1)).toEqual([
      mondayMorning,
      mondayNoon,
      sunday,
    ]);
  });
});
