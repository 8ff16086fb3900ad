import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildEvent, buildLesson, buildPeriodTimetable, buildTimetable, parseRange } from '../../../../builders';
import { enterText, openEvent, PHONE_SIZE, pressButton, pressRadio, setWindowSize } from '../../../../editorDriver';
import { dragOnGrid, getGridPoint } from '../../../../gridDriver';
import { renderApp } from '../../../../renderApp';

beforeEach(() => setWindowSize(PHONE_SIZE));

describe('a new event', () => {
  it('opens with the drawn times and appears after saving', async () => {
    await renderApp({ timetables: [buildTimetable()] });

    await dragOnGrid(getGridPoint(1, '9:00'), getGridPoint(1, '10:30'));
    expect(screen.getByRole('button', { name: 'Start, 9:00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End, 10:30' })).toBeOnTheScreen();

    await enterText('Title', 'Math');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Math, Monday, 9:00 to 10:30' })).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    await renderApp({ timetables: [buildTimetable()] });
    await pressButton('Add');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Enter a title' })).toBeOnTheScreen();
  });

  it('replaces a line break in a pasted title with a space', async () => {
    await renderApp({ timetables: [buildTimetable()] });
    await pressButton('Add');

    await enterText('Title', 'Art\r\nhistory');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Art history');
  });

  it('is announced when it is saved', async () => {
    await renderApp({ timetables: [buildTimetable()] });
    await pressButton('Add');
    await enterText('Title', 'Gym');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

    await pressButton('Save');

    expect(announce).toHaveBeenCalledWith('Event saved', { priority: 'high' });
  });

  it('requires a day', async () => {
    await renderApp({ timetables: [buildTimetable()] });
    await pressButton('Add');

    await userEvent.press(screen.getByRole('checkbox', { checked: true }));
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Choose at least one day' })).toBeOnTheScreen();
  });

  it('can be given several days', async () => {
    const { getOpenTimetable } = await renderApp({ timetables: [buildTimetable()] });
    await dragOnGrid(getGridPoint(1, '9:00'), getGridPoint(1, '10:00'));
    await enterText('Title', 'Gym');

    await userEvent.press(screen.getByRole('checkbox', { name: 'Friday' }));
    await pressButton('Save');

    expect(getOpenTimetable().events.map(({ day }) => day)).toEqual([1, 5]);
  });

  it('keeps the draft when the timetable is full', async () => {
    const events = Array.from({ length: 1000 }, () => buildEvent({ day: 0 }));
    await renderApp({ timetables: [buildTimetable({ events })] });
    await pressButton('Add');
    await enterText('Title', 'Gym');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'A timetable can hold up to 1,000 events' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gym');
  });
});

describe('an existing event', () => {
  const event = buildEvent({ ...parseRange('9:27-10:14'), alerts: [{ slot: 1, offsetMin: 10, soundId: 'chime' }] });

  const renderEditor = async () => {
    const app = await renderApp({ timetables: [buildTimetable({ events: [event] })] });
    await openEvent(/^Math/);
    return app;
  };

  it('saves the edited fields and keeps exact minutes and alerts', async () => {
    const { getOpenTimetable } = await renderEditor();

    await pressRadio('Tuesday');
    await enterText('Location', 'B204');
    await enterText('Notes', 'Quiz');
    await pressButton('Save');

    expect(getOpenTimetable().events).toEqual([{ ...event, day: 2, location: 'B204', notes: 'Quiz' }]);
  });

  it.each([
    ['Title', 61, 'Use at most 60 characters'],
    ['Location', 61, 'Use at most 60 characters'],
    ['Notes', 1001, 'Use at most 1,000 characters'],
  ])('rejects %s of %i characters and keeps the text', async (label, length, expectedMessage) => {
    await renderEditor();

    await enterText(label, 'x'.repeat(length));
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('x'.repeat(length));
  });

  it('takes a hex color typed without "#"', async () => {
    const { getOpenTimetable } = await renderEditor();

    await pressButton('Custom color');
    await enterText('Hex color', 'ab12cd');
    await pressButton('Save');

    expect(getOpenTimetable().events[0].color).toBe('#AB12CD');
  });

  it('rejects an incomplete hex color', async () => {
    await renderEditor();

    await pressButton('Custom color');
    await enterText('Hex color', '#12');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Enter a color like #1B74CF' })).toBeOnTheScreen();
  });

  it('continues with the copy after Duplicate', async () => {
    const { getOpenTimetable } = await renderEditor();

    await pressButton('Duplicate');
    expect(screen.getByRole('heading', { name: 'Edit copy' })).toBeOnTheScreen();

    await pressRadio('Thursday');
    await pressButton('Save');
    expect(getOpenTimetable().events.map(({ day }) => day)).toEqual([1, 4]);
  });

  it('is deleted without a question and returns on Undo', async () => {
    const { getOpenTimetable } = await renderEditor();

    await pressButton('Delete');
    expect(screen.getByText('Event deleted')).toBeOnTheScreen();
    expect(getOpenTimetable().events).toEqual([]);

    // The toolbar's Undo comes first.
    await userEvent.press(screen.getAllByRole('button', { name: 'Undo' })[1]);
    expect(getOpenTimetable().events).toEqual([event]);
  });

  it('closes without a question when nothing changed', async () => {
    await renderEditor();

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: /^Math/ })).toBeOnTheScreen();
  });

  it('keeps the draft after "Keep editing"', async () => {
    await renderEditor();
    await enterText('Notes', 'Quiz');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Quiz');
  });

  it('reopens as saved after "Discard"', async () => {
    await renderEditor();
    await enterText('Notes', 'Quiz');

    await pressButton('Cancel');
    await pressButton('Discard');
    await openEvent(/^Math/);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });
});

describe('a locked timetable', () => {
  const renderLockedEditor = async () => {
    await renderApp({
      timetables: [buildPeriodTimetable({ locked: true, events: [buildLesson(1, 2, { notes: 'Quiz' })] })],
    });
    await openEvent(/^Math/);
  };

  it('shows the event read-only', async () => {
    await renderLockedEditor();

    expect(screen.getByText('Quiz')).toBeOnTheScreen();
    expect(screen.getByText('Periods 1–2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
  });

  it('shows the form after Unlock', async () => {
    await renderLockedEditor();

    await pressButton('Unlock');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Math');
  });
});
