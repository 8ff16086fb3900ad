import { createTitleIndex, findPrefillSource, listSuggestions } from '../../src/entities/suggestions';
import { buildEvent, buildPreset } from '../builders';

const BLUE = '#1B74CF';
const GREEN = '#1B8552';

describe('listSuggestions', () => {
  it('keeps the presets that contain the query, in their order', () => {
    const presets = ['World History', 'Math', 'Art History'].map((title) => buildPreset({ title }));

    expect(listSuggestions(presets, ' hist', new Map()).map(({ title }) => title)).toEqual([
      'World History',
      'Art History',
    ]);
  });

  it('lists the presets that start with the query first', () => {
    const presets = ['Chemistry', 'Music'].map((title) => buildPreset({ title }));

    expect(listSuggestions(presets, 'm', new Map()).map(({ title }) => title)).toEqual(['Music', 'Chemistry']);
  });

  it('suggests a title once, in the color that it has in the timetable', () => {
    const presets = [buildPreset({ color: BLUE }), buildPreset({ color: GREEN })];

    expect(listSuggestions(presets, '', createTitleIndex([buildEvent({ color: GREEN })]))).toEqual([
      { title: 'Math', color: GREEN },
    ]);
  });
});

describe('findPrefillSource', () => {
  const events = [buildEvent({ color: BLUE }), buildEvent({ color: GREEN })];
  const titleIndex = createTitleIndex(events);

  it('finds the newest event with the title', () => {
    expect(findPrefillSource(titleIndex, 'math ')).toBe(events[1]);
  });

  it('prefers an event in the given color', () => {
    expect(findPrefillSource(titleIndex, 'Math', BLUE)).toBe(events[0]);
  });

  it('does not match a part of a title', () => {
    expect(findPrefillSource(titleIndex, 'Mat')).toBeUndefined();
  });
});
