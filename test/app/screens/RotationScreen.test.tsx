import { screen, userEvent, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildEvent, buildTimetable } from '../../builders';
import { pressButton, pressRadio } from '../../editorDriver';
import { renderApp } from '../../renderApp';

const TWO_WEEKS = { rotationWeekCount: 2, rotationStartDate: '2027-03-08' };

const openRotation = async (overrides = {}) => {
  const app = await renderApp({ timetables: [buildTimetable(overrides)] });
  await pressButton('Timetable settings');
  await pressButton(/^Rotating weeks, /);
  return app;
};

it('starts a new rotation with this week as A', async () => {
  const { getOpenTimetable } = await openRotation();

  await pressRadio('2 weeks');

  expect(screen.getByText('8–14 Mar')).toBeOnTheScreen();
  expect(getOpenTimetable()).toMatchObject(TWO_WEEKS);
});

it('shows the length in the timetable settings', async () => {
  await openRotation();

  await pressRadio('3 weeks');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Rotating weeks, 3 weeks' })).toBeOnTheScreen();
});

it('makes next week A when this week is set to B', async () => {
  await openRotation(TWO_WEEKS);

  await pressRadio('Week B');

  expect(screen.getByLabelText('15–21 Mar, Week A')).toBeOnTheScreen();
});

describe('before the term', () => {
  const futureTerm = { termStartDate: '2027-03-17' };

  it('starts a new rotation with the first week of the term as A', async () => {
    const { getOpenTimetable } = await openRotation(futureTerm);

    await pressRadio('2 weeks');

    expect(getOpenTimetable()).toMatchObject({ rotationStartDate: '2027-03-15' });
  });

  it('asks with which week the term starts', async () => {
    await openRotation({ ...TWO_WEEKS, ...futureTerm });

    await pressRadio('Week A');

    expect(screen.getByText('Term starts with')).toBeOnTheScreen();
    expect(screen.getByLabelText('22–28 Mar, Week B')).toBeOnTheScreen();
  });
});

it('pauses over a coming week off', async () => {
  await openRotation({ ...TWO_WEEKS, daysOff: [{ name: 'Break', firstDate: '2027-03-15', lastDate: '2027-03-19' }] });

  await userEvent.press(screen.getByRole('switch', { name: 'Pause over weeks off' }));

  expect(screen.getByLabelText('15–21 Mar, Paused')).toBeOnTheScreen();
  expect(screen.getByLabelText('22–28 Mar, Week B')).toBeOnTheScreen();
});

describe('shortening', () => {
  const threeWeeks = { ...TWO_WEEKS, rotationWeekCount: 3, events: [buildEvent({ weeks: [2] })] };

  it('says what happens to events before it changes anything', async () => {
    const { getOpenTimetable } = await openRotation(threeWeeks);

    await pressRadio('2 weeks');

    expect(screen.getByText(/^1 event in week C will run in week A\./)).toBeOnTheScreen();
    expect(getOpenTimetable()).toMatchObject(threeWeeks);
  });

  it('keeps every event when the rotation is turned off', async () => {
    const { getOpenTimetable } = await openRotation(threeWeeks);

    await pressRadio('Off');
    await pressButton('Turn off');

    expect(getOpenTimetable()).toMatchObject({ rotationWeekCount: 1, events: [{ weeks: null }] });
  });

  it('can be undone', async () => {
    const { getOpenTimetable } = await openRotation(threeWeeks);
    await pressRadio('2 weeks');
    await pressButton('Shorten');

    await pressButton('Undo');

    expect(getOpenTimetable()).toMatchObject(threeWeeks);
  });
});

describe('copying a week', () => {
  it('says how many events it copied', async () => {
    const { getOpenTimetable } = await openRotation({ ...TWO_WEEKS, events: [buildEvent({ weeks: [0] })] });

    await pressButton(/^Copy a week/);
    await pressButton('Copy week A to B');

    expect(screen.getByText('1 event copied to week B')).toBeOnTheScreen();
    expect(getOpenTimetable().events).toMatchObject([{ weeks: null }]);
  });

  it('announces the summary for the chosen weeks', async () => {
    await openRotation({ ...TWO_WEEKS, events: [buildEvent({ weeks: [0] })] });
    await pressButton(/^Copy a week/);

    await userEvent.press(within(screen.getByLabelText('From')).getByRole('radio', { name: 'Week B' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Week B has no events to copy yet.');
  });

  it('is disabled when the target week has everything', async () => {
    await openRotation({ ...TWO_WEEKS, events: [buildEvent()] });

    await pressButton(/^Copy a week/);

    expect(screen.getByText('Week B already has everything in week A.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy week A to B' })).toBeDisabled();
  });
});

it('disables every control while the timetable is locked', async () => {
  await openRotation({ ...TWO_WEEKS, locked: true });

  expect(screen.queryAllByRole('radio', { disabled: false })).toEqual([]);
  expect(screen.getByRole('switch', { name: 'Pause over weeks off' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Copy a week/ })).toBeDisabled();
});

it('keeps the chosen week legible while the timetable is locked', async () => {
  await openRotation({ ...TWO_WEEKS, locked: true });

  expect(screen.getByRole('radio', { name: 'Week A' })).toHaveStyle({ opacity: 1 });
});
