import { act, screen, userEvent } from '@testing-library/react-native';

import * as blockText from '../../../../../src/app/components/WeekGrid/blockText';
import { buildEvent, parseRange } from '../../../../builders';
import {
  enterText,
  getButton,
  openEvent,
  PHONE_SIZE,
  pressButton,
  pressRadio,
  setWindowSize,
} from '../../../../editorDriver';
import { dragOnGrid, getGridPoint, performBlockAction } from '../../../../gridDriver';
import { renderApp } from '../../../../renderApp';
import { buildRotatingTimetable } from '../../../../weekBuilders';

const QUESTION = 'This week or all weeks?';
const weeklyEvent = buildEvent();

const renderRotation = async (event = weeklyEvent, overrides = {}, weekStart = 1) => {
  const timetable = buildRotatingTimetable({ events: [event], ...overrides });
  const { getOpenTimetable } = await renderApp({ timetables: [timetable], settings: { weekStart } });
  return () => getOpenTimetable().events;
};
const dragToDay = (day) => dragOnGrid(getGridPoint(1, '9:30'), getGridPoint(day, '9:30'));

beforeEach(() => setWindowSize(PHONE_SIZE));

describe('dragging an event of every week', () => {
  it('can move only the week shown', async () => {
    const listEvents = await renderRotation();
    await userEvent.press(screen.getByRole('tab', { name: 'Week B' }));

    await dragToDay(2);
    await pressButton('Only week B');

    expect(listEvents()).toMatchObject([
      { day: 2, weeks: [1] },
      { day: 1, weeks: [0] },
    ]);
  });

  it('names the day and the times of the drop', async () => {
    await renderRotation();

    await dragToDay(2);

    expect(screen.getByText(/Move it to Tuesday 9:00–10:00 in A weeks only/)).toBeOnTheScreen();
  });

  it('can move all weeks', async () => {
    const listEvents = await renderRotation();

    await dragToDay(2);
    await pressButton('All weeks');

    expect(listEvents()).toEqual([{ ...weeklyEvent, day: 2 }]);
  });

  it('changes nothing on Cancel', async () => {
    const listEvents = await renderRotation();

    await dragToDay(2);
    await pressButton('Cancel');

    expect(listEvents()).toEqual([weeklyEvent]);
  });

  it('is one undo step', async () => {
    const listEvents = await renderRotation();
    await dragToDay(2);
    await pressButton('Only week A');

    await pressButton('Undo');

    expect(listEvents()).toEqual([weeklyEvent]);
  });

  it('does not ask if the event ends where it was', async () => {
    await renderRotation();

    await dragToDay(1);

    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});

it('keeps an event in view that moves to a column of another rotation week', async () => {
  await renderRotation(buildEvent({ weeks: [0] }), { days: [0, 1, 2] }, 0);

  await dragToDay(0);

  expect(getButton('Math, Sunday, 9:00 to 10:00')).toBeOnTheScreen();
});

it('asks before an accessibility action resizes an event of every week', async () => {
  await renderRotation();

  await act(async () => performBlockAction(/^Math/, 'lengthen'));

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

it('renders no other block when an event moves', async () => {
  const dimmedEvent = buildEvent({ title: 'Art', skippedDates: ['2027-03-08'], ...parseRange('13:00-14:00') });
  const movedEvent = buildEvent({ weeks: [0] });
  await renderRotation(movedEvent, { events: [movedEvent, dimmedEvent, buildEvent({ title: 'PE', day: 4 })] });
  const layoutSpy = jest.spyOn(blockText, 'layoutBlockText');

  await dragToDay(2);

  expect(new Set(layoutSpy.mock.calls.map(([event]) => event.title))).toEqual(new Set(['Math']));
});

describe('in the editor', () => {
  it('saves a change to the week shown only', async () => {
    const listEvents = await renderRotation();
    await openEvent(/^Math/);
    await enterText('Title', 'Art');

    await pressButton('Save');
    await pressButton('Only week A');

    expect(listEvents()).toMatchObject([
      { title: 'Art', weeks: [0] },
      { title: 'Math', weeks: [1] },
    ]);
  });

  it('keeps the draft on Cancel', async () => {
    await renderRotation();
    await openEvent(/^Math/);
    await enterText('Title', 'Art');

    await pressButton('Save');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Art');
  });

  it('does not ask if the draft chooses its weeks', async () => {
    const listEvents = await renderRotation();
    await openEvent(/^Math/);
    await enterText('Title', 'Art');
    await pressRadio('Week A');

    await pressButton('Save');

    expect(listEvents()).toMatchObject([{ title: 'Art', weeks: [0] }]);
  });

  it('deletes the week shown only', async () => {
    const listEvents = await renderRotation();
    await openEvent(/^Math/);

    await pressButton('Delete');
    await pressButton('Only week A');

    expect(listEvents()).toMatchObject([{ title: 'Math', weeks: [1] }]);
  });
});
