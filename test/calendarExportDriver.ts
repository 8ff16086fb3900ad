import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildTimetable } from './builders';
import { renderApp } from './renderApp';

export const EVENTS = [
  buildEvent({ alerts: [{ slot: 1, offsetMin: 10, soundId: 'chime' }] }),
  buildEvent({ title: 'Art', day: 3 }),
];

export const getButton = (name) => screen.getByRole('button', { name });
// The form validates asynchronously.
export const press = (element) => act(async () => fireEvent.press(element));
export const pressButton = async (name) => press(await screen.findByRole('button', { name, disabled: false }));

export const openScreen = async (events = EVENTS, fields = {}) => {
  const { clients } = await renderApp({ timetables: [buildTimetable({ events, ...fields })] });
  await pressButton('Share');
  await pressButton('Calendar export');
  const listSeries = () => [...clients.deviceCalendar.seriesById.values()];
  return { ...clients, listSeries };
};

export const addToCalendar = async () => {
  await pressButton('Add to calendar');
  await pressButton('Add');
};

export const openScreenAfterExport = async () => {
  const clients = await openScreen();
  await addToCalendar();
  await screen.findByText('Added 2 events to “Personal”');
  return clients;
};

export const pickLastDay = async (name) => {
  await pressButton(/^Last day/);
  for (let count = 0; count < 3; count++) await pressButton('Previous month');
  await press(screen.getByRole('radio', { name }));
};
