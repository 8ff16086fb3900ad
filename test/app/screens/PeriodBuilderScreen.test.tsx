import { screen, userEvent } from '@testing-library/react-native';

import type { Timetable } from '../../../src/entities/timetable';
import { buildLesson, buildPeriodPlan, buildPeriodTimetable, parseRange } from '../../builders';
import { enterText, pressButton } from '../../editorDriver';
import { pickTime } from '../../formDriver';
import { renderApp } from '../../renderApp';

const openBuilder = async (overrides: Partial<Timetable> = {}) => {
  const app = await renderApp({ timetables: [buildPeriodTimetable(overrides)] });
  await pressButton('Timetable settings');
  await pressButton(/^Periods, /);
  return app;
};

const expectPeriodRow = (name: string) => expect(screen.getByRole('button', { name })).toBeOnTheScreen();

describe('the live list', () => {
  it('starts period 4 after the lunch that follows period 3', async () => {
    await openBuilder();

    expect(screen.getByText('Lunch 10:35–11:15')).toBeOnTheScreen();
    expectPeriodRow('Period 4, 11:15 to 12:00');
  });

  it('follows a class length typed to the minute', async () => {
    await openBuilder();

    await enterText('Class length', '54');

    expectPeriodRow('Period 2, 9:04 to 9:58');
  });

  it('has no lunch after the lunch is set to "None"', async () => {
    await openBuilder({ periodPlan: buildPeriodPlan({ lunchAfter: 1 }) });

    await pressButton('Decrease Lunch after period');

    expect(screen.getByText('None')).toBeOnTheScreen();
    expectPeriodRow('Period 2, 8:55 to 9:40');
  });

  it('can number the periods from 0', async () => {
    await openBuilder();

    await userEvent.press(screen.getByRole('switch', { name: 'Start with period 0' }));

    expectPeriodRow('Period 0, 8:00 to 8:45');
  });
});

describe('an invalid plan', () => {
  it('names the period that ends after midnight and cannot be saved', async () => {
    await openBuilder();

    await pickTime('First period starts', '20:00');

    expect(screen.getByRole('alert')).toHaveTextContent('Period 5 would end after midnight');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('can be saved after it is corrected', async () => {
    const { getOpenTimetable } = await openBuilder();
    await enterText('Class length', '500');

    await enterText('Class length', '50');
    await pressButton('Save');

    expect(getOpenTimetable().periodPlan?.classLen).toBe(50);
  });

  it('is not saved with more than 15 periods', async () => {
    const { getOpenTimetable } = await openBuilder();

    await enterText('Periods', '16');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter at most 15 periods');
    expect(getOpenTimetable().periodPlan?.count).toBe(6);
  });
});

describe('a single period', () => {
  it('keeps its length when its start changes, and later periods follow', async () => {
    await openBuilder();

    await pressButton(/^Period 2,/);
    await pickTime('Start', '9:02');
    await pressButton('Done');

    expectPeriodRow('Period 2, 9:02 to 9:47, own times');
    expectPeriodRow('Period 3, 9:57 to 10:42');
  });

  it('can carry a label', async () => {
    await openBuilder();

    await pressButton(/^Period 1,/);
    await enterText('Label', 'Reg');
    await pressButton('Done');

    expectPeriodRow('Period Reg, 8:00 to 8:45');
  });

  it('cannot start before the previous period ends', async () => {
    await openBuilder();

    await pressButton(/^Period 2,/);
    await pickTime('Start', '8:30');
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Period 2 starts before period 1 ends');
  });

  it('returns to its computed times on reset', async () => {
    await openBuilder({ periodPlan: buildPeriodPlan({ overrides: [{ index: 2, ...parseRange('9:00-10:00') }] }) });

    await pressButton(/^Period 2,/);
    await pressButton('Reset period');

    expectPeriodRow('Period 2, 8:55 to 9:40');
  });

  it('counts as an unsaved change', async () => {
    await openBuilder();
    await pressButton(/^Period 1,/);
    await enterText('Label', 'Reg');
    await pressButton('Done');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('a rebuild', () => {
  it('moves bound events to the new times', async () => {
    const { getOpenTimetable } = await openBuilder({ events: [buildLesson(4, 4)] });

    await pressButton('Increase Class length');
    await pressButton('Save');
    await pressButton('Rebuild');

    expect(getOpenTimetable().events).toMatchObject([parseRange('11:30-12:20')]);
  });

  it('first says how many events move and how many lose their period', async () => {
    await openBuilder({ events: [buildLesson(1, 1), buildLesson(2, 2), buildLesson(6, 6)] });

    await pressButton('Increase Class length');
    await pressButton('Decrease Periods');
    await pressButton('Save');

    expect(screen.getByText(/2 events move.*1 event becomes “Unassigned period”/s)).toBeOnTheScreen();
  });

  it('changes nothing when its summary is cancelled', async () => {
    const { getOpenTimetable } = await openBuilder({ events: [buildLesson(4, 4)] });
    const original = getOpenTimetable();

    await pressButton('Increase Class length');
    await pressButton('Save');
    await pressButton('Cancel');

    expect(getOpenTimetable()).toBe(original);
  });
});

describe('a locked timetable', () => {
  it('shows its periods read-only', async () => {
    await openBuilder({ locked: true });

    expect(screen.getByLabelText('Period 1, 8:00 to 8:45')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Period 1,/ })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('can be edited after Unlock', async () => {
    await openBuilder({ locked: true });

    await pressButton('Unlock');

    expect(screen.getByRole('button', { name: 'Increase Class length' })).toBeEnabled();
  });
});
