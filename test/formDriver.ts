import { act, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from './editorDriver';
import { selectPickerOption } from './picker';

export const toggleCheckbox = (name: string) => userEvent.press(screen.getByRole('checkbox', { name }));

/** Expands the time row with this label and picks `time`, such as "9:27", in 24-hour format. */
export const pickTime = async (label: string, time: string) => {
  const [hour, minute] = time.split(':');
  const chipName = new RegExp(`^${label}, `);
  await pressButton(chipName);
  if (screen.queryByRole('switch', { name: 'Exact minutes', checked: false })) {
    await userEvent.press(screen.getByRole('switch', { name: 'Exact minutes' }));
  }
  await act(async () => selectPickerOption(`${label} hour`, hour));
  await act(async () => selectPickerOption(`${label} minute`, minute));
  await pressButton(chipName);
};

/** Expands the "Start" or "End" row of a timetable's hours and picks `time`, such as "9:00". */
export const pickHour = async (label: string, time: string) => {
  await pressButton(new RegExp(`^${label}, `));
  await act(async () => selectPickerOption(`${label} hour`, time));
};

/** Expands the date row with this label and picks `date`, such as "15 March", in the month that it opens on. */
export const pickDate = async (label: string, date: string) => {
  const chipName = new RegExp(`^${label}, `);
  await pressButton(chipName);
  await userEvent.press(screen.getByRole('radio', { name: new RegExp(` ${date} `) }));
  await pressButton(chipName);
};
