import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Stepper } from '../../../src/app/components/Stepper';
import { renderComponent } from '../../renderComponent';

const renderStepper = async (value: number) => {
  const onChange = jest.fn();
  await renderComponent(
    <Stepper label="Break" value={value} onChange={onChange} min={0} max={60} step={5} unit="min" />,
  );
  return onChange;
};

it('adds one step', async () => {
  const onChange = await renderStepper(10);

  await userEvent.press(screen.getByRole('button', { name: 'Increase Break' }));

  expect(onChange).toHaveBeenCalledWith(15);
});

it('announces the value after a step', async () => {
  await renderStepper(10);

  await userEvent.press(screen.getByRole('button', { name: 'Increase Break' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('15 min');
});

it('stops at the minimum', async () => {
  const onChange = await renderStepper(3);

  await userEvent.press(screen.getByRole('button', { name: 'Decrease Break' }));

  expect(onChange).toHaveBeenCalledWith(0);
});

it('disables the button that would exceed the maximum', async () => {
  await renderStepper(60);

  expect(screen.getByRole('button', { name: 'Increase Break' })).toBeDisabled();
});

it('reports a typed number between two steps', async () => {
  const onChange = await renderStepper(10);

  fireEvent.changeText(screen.getByLabelText('Break'), '7');

  expect(onChange).toHaveBeenCalledWith(7);
});

it('keeps its value when the field is left empty', async () => {
  const onChange = await renderStepper(10);

  await userEvent.clear(screen.getByLabelText('Break'));

  expect(screen.getByLabelText('Break')).toHaveDisplayValue('10');
  expect(onChange).not.toHaveBeenCalled();
});
