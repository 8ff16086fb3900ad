import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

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

it('announces its message', async () => {
  await renderComponent(<Page />);

  await pressButton('Delete');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('Event deleted', {
    priority: 'high',
  });
});

it('disappears after its timeout', async () => {
  await renderComponent(<Page />);
  await pressButton('Delete');

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.queryByText('Event deleted')).not.toBeOnTheScreen();
});

it('offers its action for longer while a screen reader is on', async () => {
  await renderComponent(<Page />);
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await pressButton('Delete');

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('disappears when a sheet opens', async () => {
  await renderComponent(<Page />);
  await pressButton('Delete');

  screen.rerender(<Page isSheetOpen />);

  expect(screen.queryByText('Event deleted')).not.toBeOnTheScreen();
});
