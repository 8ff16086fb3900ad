import { screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { TimePicker } from '../../../src/app/components/TimePicker';
import { parseTime } from '../../builders';
import { listPickerOptions, selectPickerOption } from '../../picker';
import { renderComponent } from '../../renderComponent';

const renderPicker = async (time: string, props: Partial<ComponentProps<typeof TimePicker>> = {}) => {
  const onChange = jest.fn();
  await renderComponent(<TimePicker label="Start" value={parseTime(time)} onChange={onChange} hour24 {...props} />);
  return onChange;
};

const toggleExactMinutes = () => userEvent.press(screen.getByRole('switch', { name: 'Exact minutes' }));

it('steps by 5 minutes', async () => {
  await renderPicker('9:00');

  expect(listPickerOptions('Start minute').slice(0, 3)).toEqual(['00', '05', '10']);
});

it('steps by 1 minute with "Exact minutes"', async () => {
  const onChange = await renderPicker('9:00');

  await toggleExactMinutes();
  selectPickerOption('Start minute', '27');

  expect(onChange).toHaveBeenCalledWith(parseTime('9:27'));
});

it('starts with "Exact minutes" on for a time between two steps', async () => {
  await renderPicker('9:27');

  expect(screen.getByRole('switch', { name: 'Exact minutes' })).toBeChecked();
});

it('does not round the time when "Exact minutes" is turned off', async () => {
  const onChange = await renderPicker('9:27');

  await toggleExactMinutes();

  expect(listPickerOptions('Start minute')).toContain('27');
  expect(onChange).not.toHaveBeenCalled();
});

it('keeps the minute when the hour changes', async () => {
  const onChange = await renderPicker('9:27', { hour24: false });

  selectPickerOption('Start hour', '2 PM');

  expect(onChange).toHaveBeenCalledWith(parseTime('14:27'));
});

it('ends at hour 23 by default', async () => {
  await renderPicker('9:00');

  expect(listPickerOptions('Start hour').at(-1)).toBe('23');
});

it('reports exactly 24:00 for the end of the day', async () => {
  const onChange = await renderPicker('23:30', { includesEndOfDay: true, hour24: false });

  selectPickerOption('Start hour', 'Midnight');

  expect(onChange).toHaveBeenCalledWith(parseTime('24:00'));
});
