import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { enterText, pressButton } from '../../editorDriver';
import { renderApp } from '../../renderApp';

const openForm = async () => {
  await renderApp();
  await pressButton('New timetable');
};

it('goes back at once without changes', async () => {
  await openForm();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Timetables' })).toBeOnTheScreen();
});

it('keeps the typed text after "Keep editing"', async () => {
  await openForm();
  await enterText('Name', 'Gym');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
});

it('goes back after "Discard"', async () => {
  await openForm();
  await enterText('Name', 'Gym');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Timetables' })).toBeOnTheScreen();
});

it('asks on the back button of Android', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openForm();
  await enterText('Name', 'Gym');
  const handleBackPress = addListener.mock.lastCall![1] as () => boolean;

  await act(async () => handleBackPress());

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});
