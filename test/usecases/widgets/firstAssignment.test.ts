import { assignToAllWidgets } from '../../../src/entities/widgetTimetable';
import { buildTimetable } from '../../builders';
import { loadServices } from '../../loadServices';

test('the first timetable is assigned to every widget', async () => {
  const { timetableService, settingsService } = await loadServices();

  const { value } = timetableService.addCopy(buildTimetable());

  expect(settingsService.store.getState().widgetTimetable).toEqual(assignToAllWidgets(value.id));
});

test('a further timetable changes no assignment', async () => {
  const { timetableService, settingsService } = await loadServices({ timetables: [buildTimetable()] });

  timetableService.addCopy(buildTimetable());

  expect(settingsService.store.getState().widgetTimetable).toEqual(assignToAllWidgets(null));
});
