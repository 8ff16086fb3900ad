import { screen } from '@testing-library/react-native';

import { EVENTS, getButton, openScreen, pickLastDay, press, pressButton } from '../../../calendarExportDriver';

describe('the dates', () => {
  test('default to 16 weeks from today', async () => {
    await openScreen();

    expect(getButton('First day, Wed 10 Mar 2027')).toBeOnTheScreen();
    expect(getButton('Last day, Tue 29 Jun 2027')).toBeOnTheScreen();
  });

  test('default to the term if there is one', async () => {
    await openScreen(EVENTS, { termStartDate: '2027-01-11', termEndDate: '2027-05-28' });

    expect(getButton('First day, Mon 11 Jan 2027')).toBeOnTheScreen();
    expect(getButton('Last day, Fri 28 May 2027')).toBeOnTheScreen();
  });

  test('say how many events a short range includes', async () => {
    await openScreen();

    await pickLastDay('Friday 12 March 2027');

    expect(await screen.findByText('These dates include 1 of your 2 events.')).toBeOnTheScreen();
  });

  test('lose their error when the first day is moved before the last', async () => {
    await openScreen();
    await pickLastDay('Tuesday 9 March 2027');
    await pressButton(/^Last day/);

    await pressButton(/^First day/);
    await press(screen.getByRole('radio', { name: 'Monday 1 March 2027' }));

    expect(getButton('Add to calendar')).toBeEnabled();
  });

  test('in the wrong order show an error and disable the export', async () => {
    await openScreen();

    await pickLastDay('Tuesday 9 March 2027');

    expect(await screen.findByText('End on or after the first day')).toBeOnTheScreen();
    expect(getButton('Add to calendar')).toBeDisabled();
  });
});

test('a timetable without events says so and cannot be exported', async () => {
  await openScreen([]);

  expect(screen.getByText('This timetable has no events to export yet.')).toBeOnTheScreen();
  expect(getButton('Share calendar file')).toBeDisabled();
});
