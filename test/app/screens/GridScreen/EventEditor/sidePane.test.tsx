import { act, screen, userEvent } from '@testing-library/react-native';

import { buildEvent, buildTimetable, parseRange } from '../../../../builders';
import { enterText, openEvent, PHONE_SIZE, pressButton, setWindowSize, TABLET_SIZE } from '../../../../editorDriver';
import { dragOnGrid, getGridPoint, performBlockAction } from '../../../../gridDriver';
import { renderApp } from '../../../../renderApp';

const events = [buildEvent(), buildEvent({ title: 'Art', day: 4 })];

const renderChangedDraft = async () => {
  const { getOpenTimetable } = await renderApp({ timetables: [buildTimetable({ events })] });
  await openEvent(/^Math/);
  await enterText('Notes', 'Quiz');
  return () => getOpenTimetable().events;
};

/** Opens an event that one Undo removes. */
const renderAddedEvent = async () => {
  const { getOpenTimetable } = await renderApp({ timetables: [buildTimetable()] });
  await pressButton('Add');
  await enterText('Title', 'Gym');
  await pressButton('Save');
  await openEvent(/^Gym/);
  return () => getOpenTimetable().events;
};

const expectDiscardQuestion = () => expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();

beforeEach(() => setWindowSize(TABLET_SIZE));

it('does not render the grid during typing', async () => {
  await renderApp({ timetables: [buildTimetable({ events })] });
  await openEvent(/^Math/);
  const propsBeforeTyping = screen.getByTestId('grid-viewport').props;

  await enterText('Title', 'Algebra');

  expect(screen.getByTestId('grid-viewport').props).toBe(propsBeforeTyping);
});

it('keeps the draft when the pane becomes a sheet', async () => {
  await renderChangedDraft();

  setWindowSize(PHONE_SIZE);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Quiz');
});

describe('unsaved changes', () => {
  it('are discarded for another block only after a question', async () => {
    await renderChangedDraft();

    await openEvent(/^Art, /);
    await pressButton('Discard');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Art');
  });

  it('stay when the same block is selected again', async () => {
    await renderChangedDraft();

    await openEvent(/^Math/);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Quiz');
  });

  it('prompt a question when a new event is drawn', async () => {
    await renderChangedDraft();

    await dragOnGrid(getGridPoint(2, '13:00'), getGridPoint(2, '14:00'));

    expectDiscardQuestion();
  });

  it('prompt a question before the drawer opens', async () => {
    await renderChangedDraft();

    await pressButton('Menu');

    expectDiscardQuestion();
  });

  it('still prompt a question after the event was moved', async () => {
    await renderChangedDraft();
    await act(async () => performBlockAction(/^Math/, 'moveLater'));

    await pressButton('Cancel');

    expectDiscardQuestion();
  });
});

describe('a change in the grid', () => {
  it('is saved together with the typed text', async () => {
    const listEvents = await renderChangedDraft();

    await dragOnGrid(getGridPoint(1, '9:30'), getGridPoint(2, '13:30'));
    await pressButton('Save');

    expect(listEvents()[0]).toMatchObject({ day: 2, ...parseRange('13:00-14:00'), notes: 'Quiz' });
  });

  it('does not count as an unsaved change', async () => {
    await renderApp({ timetables: [buildTimetable({ events })] });
    await openEvent(/^Math/);
    await act(async () => performBlockAction(/^Math/, 'lengthen'));

    await openEvent(/^Art, /);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Art');
  });

  it('closes the editor when it removes an unchanged event', async () => {
    await renderAddedEvent();

    await pressButton('Undo');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('lets Save add a changed event that it removed', async () => {
    const listEvents = await renderAddedEvent();
    await enterText('Notes', 'Bring shoes');

    await pressButton('Undo');
    expect(screen.getByText('This event was removed. Save to add it again')).toBeOnTheScreen();

    await pressButton('Save');
    expect(listEvents()).toMatchObject([{ title: 'Gym', notes: 'Bring shoes' }]);
  });
});

describe('narrowing the window while a dialog is open', () => {
  beforeEach(async () => {
    await renderChangedDraft();
    await pressButton('Cancel');
    setWindowSize(PHONE_SIZE);
  });

  it('keeps the dialog on top', () => {
    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('shows the draft in a sheet when the dialog closes', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Quiz');
  });
});

describe('locking', () => {
  it('refuses Save and keeps the draft', async () => {
    await renderChangedDraft();

    await pressButton('Lock');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Timetable is locked' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Quiz');
  });

  it('no longer shows the refusal after unlocking', async () => {
    await renderChangedDraft();
    await pressButton('Lock');
    await pressButton('Save');

    await userEvent.press(screen.getAllByRole('button', { name: 'Unlock' })[0]);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
