import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Text, TextInput } from 'react-native';

import { ConfirmDialog } from '../../../src/app/components/ConfirmDialog';
import { Sheet } from '../../../src/app/components/Sheet';
import { renderComponent } from '../../renderComponent';

const onRequestClose = jest.fn();

const Page = ({ isOpen = true, isAsking = false, title = 'Math' }) => (
  <>
    <Text>Behind</Text>
    <Sheet isOpen={isOpen} label="Edit event" onRequestClose={onRequestClose}>
      <TextInput aria-label="Title" defaultValue={title} />
    </Sheet>
    <ConfirmDialog
      isOpen={isAsking}
      title="Discard changes?"
      message="They will be lost."
      confirmLabel="Discard"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />
  </>
);

beforeEach(() => onRequestClose.mockClear());

it('hides the screen behind it from screen readers', async () => {
  await renderComponent(<Page />);

  expect(screen.queryByText('Behind')).not.toBeOnTheScreen();
});

it('gives the screen back to screen readers when it closes', async () => {
  await renderComponent(<Page />);

  screen.rerender(<Page isOpen={false} />);

  expect(screen.getByText('Behind')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});

it('is hidden from screen readers while a dialog is above it', async () => {
  await renderComponent(<Page />);

  screen.rerender(<Page isAsking />);

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});

it('asks to close on a tap on the backdrop', async () => {
  await renderComponent(<Page />);

  await userEvent.press(screen.getByRole('button', { name: 'Close sheet' }));

  expect(onRequestClose).toHaveBeenCalledTimes(1);
});

it('asks to close on the back button of Android', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderComponent(<Page />);
  const handleBackPress = addListener.mock.lastCall![1] as () => boolean;

  handleBackPress();

  expect(onRequestClose).toHaveBeenCalledTimes(1);
});

it('slides back after a swipe when its owner keeps it open', async () => {
  const expand = jest.spyOn(BottomSheet.prototype, 'expand');
  await renderComponent(<Page />);

  fireEvent(screen.UNSAFE_getByType(BottomSheet), 'close');

  expect(onRequestClose).toHaveBeenCalledTimes(1);
  expect(expand).toHaveBeenCalledTimes(1);
});

it('keeps its last content during the exit animation', async () => {
  await renderComponent(<Page />);

  screen.rerender(<Page isOpen={false} title="" />);

  expect(screen.getByLabelText('Title', { includeHiddenElements: true })).toHaveDisplayValue('Math');
});

it('starts with new content when it reopens during the exit animation', async () => {
  await renderComponent(<Page />);
  await userEvent.type(screen.getByLabelText('Title'), ' II');

  screen.rerender(<Page isOpen={false} />);
  screen.rerender(<Page title="Art" />);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Art');
});
