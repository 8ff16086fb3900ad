import { pressButton } from '../../editorDriver';
import { renderApp } from '../../renderApp';

let mockLoadCount = 0;

jest.mock('../../../src/app/assets/licenses.json', () => {
  mockLoadCount++;
  return { libraries: [], paragraphs: [] };
});

it('loads the license texts only when the Licenses screen opens', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('About');
  expect(mockLoadCount).toBe(0);

  await pressButton('Licenses');

  expect(mockLoadCount).toBe(1);
});
