import { estimateTextWidth, wrapText } from '../../../../src/app/components/WeekGrid/textMetrics';

it.each([
  ['between words', 'Linear Algebra II', ['Linear', 'Algebra II']],
  ['after a hyphen', 'Part-timer job', ['Part-timer', 'job']],
  ['between CJK characters', '高等数学与线性代数', ['高等数学与', '线性代数']],
  ['no further than a word that is too wide', 'A Thermodynamics lab', ['A', 'Thermodynamics lab']],
])('wraps %s', (_rule, text, expectedLines) => {
  expect(wrapText(text, 12, 60)).toEqual(expectedLines);
});

it('gives an emoji of the Basic Multilingual Plane the width of any other emoji', () => {
  expect(estimateTextWidth('⚽', 12)).toBe(estimateTextWidth('🏀', 12));
});
