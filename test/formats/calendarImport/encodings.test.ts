import { buildEntry, readSchedule } from './calendarBuilders';

const readCandidate = async (...lines) => (await readSchedule(buildEntry(...lines))).candidates[0];

describe('quoted-printable text', () => {
  test.each([
    ['UTF-8', 'SUMMARY;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Fran=C3=A7ais 100% =ED=95=9C', 'Français 100% 한'],
    ['Latin-1', 'SUMMARY;ENCODING=QUOTED-PRINTABLE;CHARSET=ISO-8859-1:Gr=FC=DFe', 'Grüße'],
    ['a parameter without a name', 'SUMMARY;QUOTED-PRINTABLE:a=3Db', 'a=b'],
    ['a soft break inside a character', 'SUMMARY;ENCODING=QUOTED-PRINTABLE:Fran=C3=\r\n=A7ais', 'Français'],
    ['a soft break before a space', 'SUMMARY;ENCODING=QUOTED-PRINTABLE:Linear=\r\n algebra', 'Linear algebra'],
    ['a soft break before an empty line', 'SUMMARY;ENCODING=QUOTED-PRINTABLE:Art=\r\n', 'Art'],
  ])('with %s is decoded', async (_trait, line, title) => {
    expect(await readCandidate(line)).toMatchObject({ title });
  });

  test('keeps the lines of notes', async () => {
    const line = 'DESCRIPTION;ENCODING=QUOTED-PRINTABLE:Ruler=0D=0AC:=5Cnotes';

    expect(await readCandidate(line)).toMatchObject({ notes: 'Ruler\nC:\\notes' });
  });

  test('is not assumed without its parameter', async () => {
    expect(await readCandidate('SUMMARY:x=41 and y=')).toMatchObject({ title: 'x=41 and y=' });
  });
});

describe('HTML notes', () => {
  test.each([
    ['<b>Bring</b> a ruler<br>and a pen', 'Bring a ruler\nand a pen'],
    ['<p>Fish &amp\\; chips</p><p>Caf&eacute\\;&nbsp\\;&lt\\;3</p>', 'Fish & chips\nCafé <3'],
    ['Bring:<ul><li>Ruler</li><li>Pen</li></ul>', 'Bring:\n• Ruler\n• Pen'],
    ['<a href="https://school.example/a">Slides</a>', 'Slides (https://school.example/a)'],
    ['<a href="https://school.example">https://school.example</a>', 'https://school.example'],
    ['<html><head><style>p {}</style></head><body><!-- x -->Ruler</body></html>', 'Ruler'],
    ['Ask <lee@school.example><br>', 'Ask <lee@school.example>'],
  ])('%s become plain text', async (html, notes) => {
    expect(await readCandidate(`DESCRIPTION:${html}`)).toMatchObject({ notes });
  });

  test.each(['a < b and b > c', 'Learn the <b> tag', 'Join <https://school.example>'])(
    'are not assumed in "%s"',
    async (notes) => {
      expect(await readCandidate(`DESCRIPTION:${notes}`)).toMatchObject({ notes });
    },
  );

  test('are not assumed in the app’s own export', async () => {
    const line = 'DESCRIPTION:Learn <b>bold</b>\\n\\n[Sketchweek semester]';

    expect(await readCandidate(line)).toMatchObject({ notes: 'Learn <b>bold</b>' });
  });
});
