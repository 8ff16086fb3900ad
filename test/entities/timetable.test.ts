import { getCopyName } from '../../src/entities/timetable';

it('appends "(copy)" to a name', () => {
  expect(getCopyName('Year 9')).toBe('Year 9 (copy)');
});

it('shortens a long name to keep the copy’s name within 40 characters', () => {
  expect(getCopyName('a'.repeat(40))).toBe(`${'a'.repeat(33)} (copy)`);
});

it('does not cut an emoji in half', () => {
  expect(getCopyName(`${'a'.repeat(32)}🎓`)).toBe(`${'a'.repeat(32)} (copy)`);
});
