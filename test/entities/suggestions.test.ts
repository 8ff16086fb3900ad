import { createTitleIndex, findPrefillSource, listCandidates, listSuggestions } from '../../src/entities/suggestions';
import { buildEvent, buildPreset } from '../builders';

const BLUE = '#1B74CF';
const GREEN = '#1B8552';

describe('listCandidates', () => {
  it('lists a title once, in the color that it has in the timetable', () => {
    const presets = [buildPreset({ color: BLUE }), buildPreset({ color: GREEN })];

    expect(listCandidates(presets, createTitleIndex([buildEvent({ color: GREEN })]))).toMatchObject([
      { title: 'Math', color: GREEN },
    ]);
  });

  it('lists the presets that the timetable uses, its other titles, then the other presets', () => {
    const presets = ['Gym', 'Math'].map((title) => buildPreset({ title }));
    const titleIndex = createTitleIndex(
      ['Math', 'Art', 'Biology', 'Art', 'Music'].map((title) => buildEvent({ title })),
    );

    const candidates = listCandidates(presets, titleIndex);

    expect(candidates.map(({ title }) => title)).toEqual(['Math', 'Music', 'Art', 'Biology', 'Gym']);
  });
});

describe('listSuggestions', () => {
  const listSuggestedTitles = (titles: string[], query: string) => {
    const presets = titles.map((title) => buildPreset({ title }));
    return listSuggestions(listCandidates(presets, new Map()), query).map(({ title }) => title);
  };

  it('keeps the titles that contain the query, in their order', () => {
    expect(listSuggestedTitles(['World History', 'Math', 'Art History'], ' hist')).toEqual([
      'World History',
      'Art History',
    ]);
  });

  it('lists the titles that start with the query first', () => {
    expect(listSuggestedTitles(['Chemistry', 'Music'], 'm')).toEqual(['Music', 'Chemistry']);
  });

  it('lists the title that equals the query before longer ones', () => {
    expect(listSuggestedTitles(['Art History', 'Art'], 'art')).toEqual(['Art', 'Art History']);
  });

  it('lists a match at the start of a word before one inside a word', () => {
    expect(listSuggestedTitles(['Earth Science', 'Modern Art'], 'art')).toEqual(['Modern Art', 'Earth Science']);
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
