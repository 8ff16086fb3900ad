import { screen, userEvent } from '@testing-library/react-native';

import { buildEvent, buildTimetable, parseRange } from '../../../../builders';
import { openEvent, PHONE_SIZE, pressButton, pressRadio, setWindowSize } from '../../../../editorDriver';
import { renderApp } from '../../../../renderApp';

const GREEN = '#1B8552';
const mathEvents = [
  buildEvent({ day: 1, notes: 'Quiz' }),
  buildEvent({ day: 2, notes: 'Homework', ...parseRange('11:00-12:00') }),
  buildEvent({ day: 3 }),
];
const artEvent = buildEvent({ title: 'Art', day: 4 });

const renderEditor = async (name: RegExp) => {
  const { getOpenTimetable } = await renderApp({ timetables: [buildTimetable({ events: [...mathEvents, artEvent] })] });
  await openEvent(name);
  return () => getOpenTimetable().events;
};

const renderReview = async () => {
  const listEvents = await renderEditor(/^Math, Monday/);
  await pressRadio('Green');
  await pressButton('Apply to group…');
  return listEvents;
};

beforeEach(() => setWindowSize(PHONE_SIZE));

it('lists every event of the group, before and after', async () => {
  await renderReview();

  expect(screen.getAllByRole('checkbox', { checked: true }).map(({ props }) => props.accessibilityLabel)).toEqual([
    'Monday 9:00–10:00, Math in Blue becomes Math in Green',
    'Tuesday 11:00–12:00, Math in Blue becomes Math in Green',
    'Wednesday 9:00–10:00, Math in Blue becomes Math in Green',
  ]);
});

it('recolors the group and keeps times and notes', async () => {
  const listEvents = await renderReview();

  await pressButton('Apply to 3 events');

  expect(listEvents()).toEqual([...mathEvents.map((event) => ({ ...event, color: GREEN })), artEvent]);
});

it('leaves an unticked event as it is', async () => {
  const listEvents = await renderReview();

  await userEvent.press(screen.getByRole('checkbox', { name: /^Tuesday/ }));
  await pressButton('Apply to 2 events');

  expect(listEvents()[1]).toEqual(mathEvents[1]);
});

it('cannot be applied with no event ticked', async () => {
  await renderReview();

  for (const row of screen.getAllByRole('checkbox')) await userEvent.press(row);

  expect(screen.getByRole('button', { name: 'Apply to 0 events' })).toBeDisabled();
});

it('returns to the draft on Cancel', async () => {
  await renderReview();

  await pressButton('Cancel');

  expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
});

it('asks for a change of the title or color first', async () => {
  await renderEditor(/^Math, Monday/);

  await pressButton('Apply to group…');

  expect(screen.getByRole('alert', { name: 'Change the title or color first' })).toBeOnTheScreen();
});

it('is not offered for an event without a group', async () => {
  await renderEditor(/^Art/);

  expect(screen.queryByRole('button', { name: 'Apply to group…' })).toBeNull();
});
