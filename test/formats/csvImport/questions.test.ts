import { buildListText, readCsv, readSlots } from '../../csvFiles';

describe('a date that can be read both ways', () => {
  const text = buildListText('Math,05/04/2027,9:00,10:00');

  test('is asked about, and nothing is offered meanwhile', async () => {
    expect(await readCsv(text)).toMatchObject({
      questions: [{ text: 'Which date is “05/04/2027”?' }],
      schedule: { candidates: [] },
    });
  });

  test.each([
    ['dayFirst', 'Mon'],
    ['monthFirst', 'Tue'],
  ])('follows the answer %s', async (dateOrder, expectedDay) => {
    expect(await readSlots(text, { dateOrder })).toEqual([`${expectedDay} 9:00-10:00 Math`]);
  });

  test('needs no question if another date shows the order', async () => {
    expect((await readCsv(`${text}\nMath,19/04/2027,9:00,10:00`)).questions).toEqual([]);
  });
});

describe('text columns without known headers', () => {
  const text = 'B204,Math,Mon,9:00,10:00';

  test('are offered for the title, each with an example', async () => {
    const [question] = (await readCsv(text)).questions;

    expect(question.options.map(({ label }) => label)).toEqual([
      'Column 1, such as “B204”',
      'Column 2, such as “Math”',
    ]);
  });

  test('follow the answers', async () => {
    const { schedule } = await readCsv(text, { title: '1', location: '0' });

    expect(schedule.candidates).toMatchObject([{ title: 'Math', location: 'B204' }]);
  });
});

test('three columns of times without known headers are asked about', async () => {
  expect((await readCsv('Math,Mon,8:45,9:00,10:00')).questions).toMatchObject([{ id: 'start' }]);
});
