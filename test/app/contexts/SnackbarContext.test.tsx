import { screen } from '@testing-library/react-native';

import { Button } from '../../../src/app/components/Button';
import { Sheet } from '../../../src/app/components/Sheet';
import { useSnackbar } from '../../../src/app/contexts/SnackbarContext';
import { pressButton } from '../../editorDriver';
import { renderComponent } from '../../renderComponent';

const Page = ({ isSheetOpen = false }) => {
  const { showSnackbar } = useSnackbar();
  const action = { label: 'Undo', onPress: () => showSnackbar({ text: 'Event restored' }) };

  return (
    <>
      <Button label="Delete" onPress={() => showSnackbar({ text: 'Event deleted', action })} />
      <Sheet isOpen={isSheetOpen} label="New event" onRequestClose={jest.fn()} />
    </>
  );
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('replaces its message with the one that its action shows', async () => {
  await renderComponent(<Page />);
  await pressButton('Delete');

  await pressButton('Undo');

  expect(screen.getByText('Event restored')).toBeOnTheScreen();
  expect(screen.queryByText('Event deleted')).not.toBeOnTheScreen();
});

it('disappears when a sheet opens', async () => {
  await renderComponent(<Page />);
  await pressButton('Delete');

  screen.rerender(<Page isSheetOpen />);

  expect(screen.queryByText('Event deleted')).not.toBeOnTheScreen();
});
