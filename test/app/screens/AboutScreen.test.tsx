import { screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { pressButton } from '../../editorDriver';
import { renderApp } from '../../renderApp';

const openAbout = async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('About');
};

it('shows the version of package.json', async () => {
  await openAbout();

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

it.each([
  { name: /^Pretendard/, expectedText: /Reserved Font Name Pretendard/ },
  { name: /^Material Symbols/, expectedText: /Apache License Version 2.0/ },
  { name: /^@gorhom\/bottom-sheet/, expectedText: /Permission is hereby granted/ },
])('leads to the license text of $name', async ({ name, expectedText }) => {
  await openAbout();

  await pressButton('Licenses');
  await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
