import { act, screen, userEvent, within } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { themes } from '../../../src/app/styles/theme';
import { buildEvent, buildTimetable, parseRange, type StoredData } from '../../builders';
import { chooseDrawerItem } from '../../drawer';
import { pressButton } from '../../editorDriver';
import { listPickerOptions, selectPickerOption } from '../../picker';
import { launchApp, renderApp } from '../../renderApp';

const chooseOption = (groupLabel: string, name: string) =>
  userEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name }));

const chooseFirstDay = async (dayName: string) => {
  await pressButton(/^First day of week/);
  selectPickerOption('First day of week', dayName);
};

const openSettings = async (settings?: StoredData['settings']) => {
  const timetable = buildTimetable({ days: [0, 1, 3, 6], events: [buildEvent(parseRange('13:00-14:00'))] });
  const app = await renderApp({ timetables: [timetable], settings });
  await chooseDrawerItem('Settings');
  return app;
};

const restartApp = async ({ clients, storageService }: Awaited<ReturnType<typeof renderApp>>) => {
  await act(storageService.waitUntilSaved);
  screen.unmount();
  await launchApp(clients);
};

const listColumnDays = () =>
  screen.getAllByTestId(/^day-column-/).map((column) => Number(column.props.testID.replace('day-column-', '')));

it('opens from the switcher', async () => {
  await renderApp();

  await pressButton('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('keeps the undo history', async () => {
  const { editService, getOpenTimetable } = await renderApp({ timetables: [buildTimetable({ name: 'Family' })] });
  act(() => editService.applyEdit(getOpenTimetable().id, 'Rename', (timetable) => ({ ...timetable, name: 'Home' })));

  await chooseDrawerItem('Settings');
  await chooseOption('Theme', 'Dark');
  await pressButton('Back');
  await pressButton('Undo');

  expect(getOpenTimetable().name).toBe('Family');
});

describe('first day of week', () => {
  it('can be any day', async () => {
    await openSettings();

    await pressButton('First day of week, Monday');

    expect(listPickerOptions('First day of week')).toHaveLength(7);
  });

  it('reorders the grid’s columns', async () => {
    await openSettings();

    await chooseFirstDay('Wednesday');
    await pressButton('Back');

    expect(listColumnDays()).toEqual([3, 6, 0, 1]);
  });

  it('persists across a restart', async () => {
    const app = await openSettings();
    await chooseFirstDay('Sunday');

    await restartApp(app);

    expect(listColumnDays()).toEqual([0, 1, 3, 6]);
  });
});

describe('time format', () => {
  it.each([
    { stored: true, option: '12-hour', expected: '1:00 PM to 2:00 PM' },
    { stored: false, option: '24-hour', expected: '13:00 to 14:00' },
  ])('shows the grid’s times as $option', async ({ stored, option, expected }) => {
    await openSettings({ hour24: stored });

    await chooseOption('Time format', option);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: `Math, Monday, ${expected}` })).toBeOnTheScreen();
  });

  it('follows the device with "System"', async () => {
    const { clients } = await openSettings({ hour24: true });
    clients.deviceSettings.uses24HourClock.mockReturnValue(false);

    await chooseOption('Time format', 'System');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /1:00 PM to 2:00 PM/ })).toBeOnTheScreen();
  });

  it('persists across a restart', async () => {
    const app = await openSettings();
    await chooseOption('Time format', '12-hour');

    await restartApp(app);

    expect(screen.getByRole('button', { name: /1:00 PM to 2:00 PM/ })).toBeOnTheScreen();
  });
});

describe('theme', () => {
  const darkColumnStyle = { borderColor: themes.dark.colors.divider };

  it('applies to the grid', async () => {
    await openSettings();

    await chooseOption('Theme', 'Dark');
    await pressButton('Back');

    expect(screen.getByTestId('day-column-1')).toHaveStyle(darkColumnStyle);
  });

  it('applies to the status bar', async () => {
    await openSettings();

    await chooseOption('Theme', 'Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it.each(['Light', 'System'])('passes "%s" on to native controls', async (option) => {
    const { clients } = await openSettings({ theme: 'dark' });

    await chooseOption('Theme', option);

    expect(clients.deviceSettings.setColorScheme).toHaveBeenLastCalledWith(option.toLowerCase());
  });

  it('persists across a restart', async () => {
    const app = await openSettings();
    await chooseOption('Theme', 'Dark');

    await restartApp(app);

    expect(screen.getByTestId('day-column-1')).toHaveStyle(darkColumnStyle);
  });
});
