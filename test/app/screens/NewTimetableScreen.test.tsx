import { screen, userEvent } from '@testing-library/react-native';

import { buildPeriodPlan, parseTime } from '../../builders';
import { enterText, pressButton } from '../../editorDriver';
import { pickHour, toggleCheckbox } from '../../formDriver';
import { layoutGrid } from '../../gridDriver';
import { renderApp } from '../../renderApp';

const openWizard = async () => {
  const app = await renderApp();
  await pressButton('Create your first timetable');
  return app;
};

const choosePeriodMode = () => userEvent.press(screen.getByRole('radio', { name: 'Periods' }));

describe('a clock timetable', () => {
  it('needs only a name to show five empty columns from 8:00 to 18:00', async () => {
    const { getOpenTimetable } = await openWizard();

    await enterText('Name', 'Spring semester');
    await pressButton('Save');
    layoutGrid();

    expect(screen.getAllByTestId(/^day-column-/)).toHaveLength(5);
    expect(getOpenTimetable()).toMatchObject({
      name: 'Spring semester',
      days: [1, 2, 3, 4, 5],
      rangeStartMin: parseTime('8:00'),
      rangeEndMin: parseTime('18:00'),
      events: [],
    });
  });

  it('gets the chosen days and hours', async () => {
    const { getOpenTimetable } = await openWizard();

    await enterText('Name', 'Evenings');
    await toggleCheckbox('Sunday');
    await pickHour('End', '24:00');
    await pressButton('Save');

    expect(getOpenTimetable()).toMatchObject({ days: [0, 1, 2, 3, 4, 5], rangeEndMin: parseTime('24:00') });
  });

  it('gets a space in its name for a pasted line break', async () => {
    const { getOpenTimetable } = await openWizard();

    await enterText('Name', 'Spring\nsemester');
    await pressButton('Save');

    expect(getOpenTimetable().name).toBe('Spring semester');
  });

  it('leaves no wizard to go back to', async () => {
    await openWizard();

    await enterText('Name', 'Spring semester');
    await pressButton('Save');

    expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('validation', () => {
  it('refuses a blank name', async () => {
    const { listTimetables } = await openWizard();

    await enterText('Name', '   ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
    expect(listTimetables()).toEqual([]);
  });

  it('asks for at least one day', async () => {
    await openWizard();

    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) await toggleCheckbox(day);

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
  });

  it('reports a start after the end', async () => {
    await openWizard();

    await pickHour('Start', '19:00');

    expect(screen.getByRole('alert')).toHaveTextContent('End after the start');
  });
});

describe('a period timetable', () => {
  const openBuilder = async () => {
    const app = await openWizard();
    await enterText('Name', 'Year 9');
    await choosePeriodMode();
    await pressButton('Next');
    return app;
  };

  it('does not exist until the periods are saved', async () => {
    const { listTimetables } = await openBuilder();

    expect(screen.getByRole('heading', { name: 'Periods' })).toBeOnTheScreen();
    expect(listTimetables()).toEqual([]);
  });

  it('opens in period display with the saved plan', async () => {
    const { getOpenTimetable } = await openBuilder();

    await enterText('Class length', '50');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Year 9' })).toBeOnTheScreen();
    expect(getOpenTimetable()).toMatchObject({ showPeriods: true, periodPlan: buildPeriodPlan({ classLen: 50 }) });
  });

  it('keeps its name after going back from the periods', async () => {
    await openBuilder();

    await pressButton('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Year 9');
  });

  it('is not blocked by invalid hours that were chosen in clock mode', async () => {
    await openWizard();
    await enterText('Name', 'Year 9');
    await pickHour('Start', '19:00');

    await choosePeriodMode();
    await pressButton('Next');

    expect(screen.getByRole('heading', { name: 'Periods' })).toBeOnTheScreen();
  });
});
