import { type Component, findProperty, getText } from './components';

const TEXT_NAMES = ['summary', 'location', 'description'];

/** Some calendars write only the new times of a moved occurrence. One without a title gets the texts of its series. */
export const inheritTexts = (overrides: Component[], seriesEntries: Component[]): Component[] => {
  const seriesByUid = new Map(seriesEntries.map((entry) => [getText(entry, 'uid'), entry]));
  seriesByUid.delete('');

  return overrides.map((override) => {
    const series = seriesByUid.get(getText(override, 'uid'));
    if (!series || findProperty(override, 'summary')) return override;

    // The first property of a name is the one that is read, so the override's own texts prevail.
    const texts = TEXT_NAMES.flatMap((name) => findProperty(series, name) ?? []);
    return { ...override, properties: [...override.properties, ...texts] };
  });
};
