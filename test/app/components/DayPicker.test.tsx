import { screen, userEvent } from '@testing-library/react-native';

import { DayPicker } from '../../../src/app/components/DayPicker';
import { renderComponent } from '../../renderComponent';

const renderWithMondaySelected = async ({ isSingleSelect = false } = {}) => {
  const onChange = jest.fn();
  await renderComponent(
    <DayPicker label="Days" days={[1, 2, 3]} value={[1]} onChange={onChange} isSingleSelect={isSingleSelect} />,
  );
  return onChange;
};

it('adds a day that is not selected', async () => {
  const onChange = await renderWithMondaySelected();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Wednesday' }));

  expect(onChange).toHaveBeenCalledWith([1, 3]);
});

it('removes a day that is selected', async () => {
  const onChange = await renderWithMondaySelected();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));

  expect(onChange).toHaveBeenCalledWith([]);
});

it('replaces the selection when only one day can be selected', async () => {
  const onChange = await renderWithMondaySelected({ isSingleSelect: true });

  await userEvent.press(screen.getByRole('radio', { name: 'Wednesday' }));

  expect(onChange).toHaveBeenCalledWith([3]);
});
