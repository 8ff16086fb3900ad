import { assignToAllWidgets } from '../../src/entities/widgetTimetable';
import { buildPreset, buildStoredItems } from '../../test/builders';
import { familyWeek } from './familyWeek';
import { springSemester } from './springSemester';
import { year9 } from './year9';

/** Does nothing unless storage is empty, so that a reload keeps the user's edits. */
export const seedSampleData = (): void => {
  if (localStorage.length > 0) return;

  const colorsByTitle = new Map(springSemester.events.map(({ title, color }) => [title, color]));
  const presets = [...colorsByTitle].map(([title, color]) => buildPreset({ title, color }));
  const settings = { widgetTimetable: assignToAllWidgets(springSemester.id) };
  const items = buildStoredItems({ timetables: [springSemester, year9, familyWeek], presets, settings });

  for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
};
