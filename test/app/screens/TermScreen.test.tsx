import { screen } from '@testing-library/react-native';

import { buildTimetable } from '../../builders';
import { pressButton } from '../../editorDriver';
import { pickDate } from '../../formDriver';
import { renderApp } from '../../renderApp';

const TERM = { termStartDate: '2027-03-01', termEndDate: '2027-03-26' };

const openTerm = async (overrides = {}) => {
  const app = await renderApp({ timetables: [buildTimetable(overrides)] });
  await pressButton('Timetable settings');
  await pressButton(/^Term, /);
  return app;
};

const enterTerm = async () => {
  await pickDate('First day', '1 March');
  await pickDate('Last day', '26 March');
  await pressButton('Save');
};

it('saves both dates and shows them in the timetable settings', async () => {
  const { getOpenTimetable } = await openTerm();

  await enterTerm();

  expect(getOpenTimetable()).toMatchObject(TERM);
  expect(screen.getByRole('button', { name: 'Term, 1–26 Mar' })).toBeOnTheScreen();
});

it('makes both dates one undo step', async () => {
  const { getOpenTimetable } = await openTerm();
  await enterTerm();
  await pressButton('Back');

  await pressButton('Undo');

  expect(getOpenTimetable()).toMatchObject({ termStartDate: null, termEndDate: null });
});

it('marks no date as chosen while none is set', async () => {
  await openTerm();

  await pressButton('First day, Not set');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('clears one date and keeps the other', async () => {
  const { getOpenTimetable } = await openTerm(TERM);

  await pressButton(/^Last day, /);
  await pressButton('Clear last day');
  await pressButton('Save');

  expect(getOpenTimetable()).toMatchObject({ ...TERM, termEndDate: null });
});

it('refuses a term that ends before it starts', async () => {
  const { getOpenTimetable } = await openTerm(TERM);

  await pickDate('First day', '29 March');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('End on or after the first day');
  expect(getOpenTimetable()).toMatchObject(TERM);
});

it('closes the calendar of the first day when that of the last day opens', async () => {
  await openTerm(TERM);
  await pressButton(/^First day, /);

  await pressButton(/^Last day, /);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Friday 26 March 2027');
});

it('is read-only while the timetable is locked', async () => {
  await openTerm({ locked: true });

  expect(screen.getByRole('button', { name: 'First day, Not set' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps its dates legible while the timetable is locked', async () => {
  await openTerm({ ...TERM, locked: true });

  expect(screen.getByRole('button', { name: 'First day, Mon 1 Mar 2027' })).toHaveStyle({ opacity: 1 });
});
