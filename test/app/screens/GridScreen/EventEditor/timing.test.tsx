import { act, screen, userEvent } from '@testing-library/react-native';

import type { Timetable } from '../../../../../src/entities/timetable';
import { buildEvent, buildLesson, buildPeriodTimetable, buildTimetable, parseRange } from '../../../../builders';
import { enterText, openEvent, PHONE_SIZE, pressButton, pressRadio, setWindowSize } from '../../../../editorDriver';
import { selectPickerOption } from '../../../../picker';
import { renderApp } from '../../../../renderApp';

const renderEditor = async (timetable: Timetable) => {
  const { getOpenTimetable } = await renderApp({ timetables: [timetable] });
  await openEvent(/^Math/);
  return () => getOpenTimetable().events;
};

const pickOption = async (chipName: RegExp, pickerLabel: string, optionLabel: string) => {
  await pressButton(chipName);
  await act(async () => selectPickerOption(pickerLabel, optionLabel));
};

beforeEach(() => setWindowSize(PHONE_SIZE));

describe('clock times', () => {
  const timetable = buildTimetable({ events: [buildEvent(parseRange('9:00-10:30'))] });

  it('keeps the duration when the start changes', async () => {
    await renderEditor(timetable);

    await pickOption(/^Start,/, 'Start hour', '14');

    expect(screen.getByRole('button', { name: 'End, 15:30' })).toBeOnTheScreen();
  });

  it('flags an end before the start at once', async () => {
    await renderEditor(timetable);

    await pickOption(/^End,/, 'End hour', '6');

    expect(screen.getByRole('alert', { name: 'End after the start, or split at midnight' })).toBeOnTheScreen();
  });

  it('saves two events after "Split at midnight"', async () => {
    const listEvents = await renderEditor(timetable);
    await pickOption(/^End,/, 'End hour', '6');

    await userEvent.press(screen.getByRole('switch', { name: 'Split at midnight' }));
    await pressButton('Save');

    expect(listEvents()).toMatchObject([
      { day: 1, ...parseRange('9:00-24:00') },
      { day: 2, ...parseRange('0:00-6:30') },
    ]);
  });

  it('offers no periods without a period plan', async () => {
    await renderEditor(timetable);

    expect(screen.queryByRole('radio', { name: 'Periods' })).toBeNull();
  });
});

describe('periods', () => {
  it('makes a double period from a later end period', async () => {
    const listEvents = await renderEditor(buildPeriodTimetable({ events: [buildLesson(1, 1)] }));

    await pickOption(/^End period/, 'End period', '2 · 8:55–9:40');
    await pressButton('Save');

    expect(listEvents()).toMatchObject([{ startPeriod: 1, endPeriod: 2, ...parseRange('8:00-9:40') }]);
  });

  it('keeps the times when switched to clock times', async () => {
    const listEvents = await renderEditor(buildPeriodTimetable({ events: [buildLesson(2, 2)] }));

    await pressRadio('Clock times');
    await pressButton('Save');

    expect(listEvents()).toMatchObject([{ startPeriod: null, endPeriod: null, ...parseRange('8:55-9:40') }]);
  });

  it('takes the nearest periods when switched to periods', async () => {
    const listEvents = await renderEditor(buildPeriodTimetable({ events: [buildEvent(parseRange('9:00-10:30'))] }));

    await pressRadio('Periods');
    await pressButton('Save');

    expect(listEvents()).toMatchObject([{ startPeriod: 2, endPeriod: 3, ...parseRange('8:55-10:35') }]);
  });
});

describe('an unassigned event', () => {
  const event = buildEvent({ startPeriod: 8, endPeriod: 8, ...parseRange('15:00-15:45') });
  const timetable = buildPeriodTimetable({ events: [event] });

  it('is flagged until a period is chosen', async () => {
    await renderEditor(timetable);
    expect(screen.getByRole('alert', { name: /^Unassigned period/ })).toBeOnTheScreen();

    await pickOption(/^Start period/, 'Start period', '1 · 8:00–8:45');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps its periods and times when another field is saved', async () => {
    const listEvents = await renderEditor(timetable);

    await enterText('Notes', 'Quiz');
    await pressButton('Save');

    expect(listEvents()).toEqual([{ ...event, notes: 'Quiz' }]);
  });
});
