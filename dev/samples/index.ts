import { assignToAllWidgets } from '../../src/entities/widgetTimetable';
import { buildPreset, buildStoredItems } from '../../test/builders';
import { familyWeek } from './familyWeek';
import { springSemester } from './springSemester';
import { year9 } from './year9';
import { buildYear11 } from './year11';

/** Does nothing unless storage is empty, so that a reload keeps the user's edits. */
export const seedSampleData = (now: Date): void => {
  if (localStorage.length > 0) return;

  const colorsByTitle = new Map(springSemester.events.map(({ title, color }) => [title, color]));
  const presets = [...colorsByTitle].map(([title, color]) => buildPreset({ title, color }));
  const settings = { widgetTimetable: assignToAllWidgets(springSemester.id) };
  const items = buildStoredItems({
    timetables: [springSemester, year9, familyWeek, buildYear11(now)],
    presets,
    settings,
  });

  for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
};
