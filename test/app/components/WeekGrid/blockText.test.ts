import { hasCompleteTitle, joinParagraphs, layoutBlockText } from '../../../../src/app/components/WeekGrid/blockText';
import { buildEvent, parseRange } from '../../../builders';

const event = buildEvent({ location: 'B204', ...parseRange('10:30-12:00') });

const listLines = (width, height, options = {}) => {
  const defaults = { hour24: true, fontScale: 1, hasStartTime: true, isUnassigned: false };
  const text = layoutBlockText(event, { width, height }, { ...defaults, ...options });
  return text ? [text.title, ...text.details].map((paragraph) => paragraph.text) : [];
};

it.each([
  [60, ['Math', 'B204', '10:30']],
  [35, ['Math', 'B204']],
  [20, ['Math']],
  [10, []],
])('at a height of %i shows %j', (height, expectedLines) => {
  expect(listLines(70, height)).toEqual(expectedLines);
});

it('shows no text in a block too narrow for a letter and an ellipsis', () => {
  expect(listLines(20, 100)).toEqual([]);
});

it('shows no start time in a block half as wide as a phone’s column', () => {
  expect(listLines(34, 100)).toEqual(['Math', 'B204']);
});

it('drops "AM" rather than cutting the time', () => {
  expect(listLines(45, 100, { hour24: false }).at(-1)).toBe('10:30');
});

it('keeps the standard text size in a block too narrow for larger text', () => {
  expect(listLines(33, 100, { fontScale: 1.3 })).toEqual(listLines(33, 100));
});

it('drops lines for larger text', () => {
  expect(listLines(70, 50, { fontScale: 1.3 })).toEqual(['Math', 'B204']);
});

it('flags an unassigned event right after its title', () => {
  expect(listLines(140, 40, { isUnassigned: true })).toEqual(['Math', 'Unassigned period']);
});

it.each([
  [140, '10:30 AM–12:00 PM'],
  [90, '10:30–12:00'],
  [65, '10:30 AM'],
])('with the end time, a width of %i shows %s', (width, expectedTime) => {
  expect(listLines(width, 60, { hour24: false, hasEndTime: true }).at(-1)).toBe(expectedTime);
});

it.each([
  [70, ['Math', '10:30', '–12:00', 'B204']],
  [50, ['Math', '10:30', 'B204']],
])('with own times that are too wide for one line, a height of %i shows %j', (height, expectedLines) => {
  expect(listLines(55, height, { hasOwnTimes: true })).toEqual(expectedLines);
});

it.each([
  ['fits on its lines', 'Linear Algebra', 40, true],
  ['needs more lines', 'Linear Algebra', 20, false],
  ['has a word wider than the block', 'Thermodynamics', 40, false],
  ['has no line at all', 'Art', 10, false],
  ['fits only if its letters are of average width', 'ШЖШЖШЖШ', 20, false],
])('tells whether a title is complete when it %s', (_condition, title, height, expected) => {
  expect(hasCompleteTitle(buildEvent({ title }), { width: 70, height }, 1)).toBe(expected);
});

describe('joinParagraphs', () => {
  const time = { text: '10:30', lineCount: 1 };

  it('joins paragraphs that each fit in a line', () => {
    expect(joinParagraphs([{ text: 'B204', lineCount: 1 }, time], 11, 60)).toEqual([
      { text: 'B204\n10:30', lineCount: 2 },
    ]);
  });

  it('keeps a paragraph that needs an ellipsis apart from the next', () => {
    const paragraphs = [{ text: 'Science building', lineCount: 1 }, time];

    expect(joinParagraphs(paragraphs, 11, 60)).toEqual(paragraphs);
  });
});
