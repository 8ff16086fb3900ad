import fc from 'fast-check';

import { getSafeFileName } from '../../src/formats/fileName';

test.each([
  ['Spring semester', 'Spring semester.pdf'],
  ['시간표 👨‍👩‍👧', '시간표 👨‍👩‍👧.pdf'],
  ['Year 9/B: 100% #1?', 'Year 9 B 100 1.pdf'],
  ['../../notes', 'notes.pdf'],
  ['two\nlines', 'two lines.pdf'],
  ['???', 'Timetable.pdf'],
  ['con', 'Timetable con.pdf'],
])('the name %j gives the file name %j', (name, expected) => {
  expect(getSafeFileName(name, 'pdf')).toBe(expected);
});

test('any name gives one visible path segment that survives a file URL', () => {
  const codeUnit = fc.oneof(fc.nat(0x7f), fc.nat(0xffff)).map((code) => String.fromCharCode(code));

  fc.assert(
    fc.property(fc.string({ unit: codeUnit, maxLength: 40 }), (name) => {
      const fileName = getSafeFileName(name, 'pdf');
      const { pathname } = new URL(`file:///${encodeURI(fileName)}`);

      expect(decodeURIComponent(pathname).split('/')).toEqual(['', fileName]);
      expect(fileName).not.toMatch(/^\./);
    }),
  );
});
