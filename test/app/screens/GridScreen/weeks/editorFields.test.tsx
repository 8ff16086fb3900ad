import { screen, userEvent } from '@testing-library/react-native';

import { buildEvent, buildLesson, buildPeriodTimetable, buildTimetable, parseRange } from '../../../../builders';
import {
  enterText,
  getButton,
  openEvent,
  PHONE_SIZE,
  pressButton,
  pressRadio,
  setWindowSize,
} from '../../../../editorDriver';
import { getGridPoint, tapOnGrid } from '../../../../gridDriver';
import { listPickerOptions } from '../../../../picker';
import { renderApp } from '../../../../renderApp';
import { buildBlockDayPlan, buildRotatingTimetable } from '../../../../weekBuilders';

const renderGrid = async (timetable) => {
  const { getOpenTimetable } = await renderApp({ timetables: [timetable], settings: { weekStart: 1 } });
  return () => getOpenTimetable().events;
};
const renderEditor = async (timetable) => {
  const listEvents = await renderGrid(timetable);
  await openEvent(/^Math/);
  return listEvents;
};

beforeEach(() => setWindowSize(PHONE_SIZE));

describe('weeks', () => {
  it('are not offered without a rotation', async () => {
    await renderEditor(buildTimetable({ events: [buildEvent()] }));

    expect(screen.queryByLabelText('Weeks')).toBeNull();
  });

  it.each([
    ['a tap', () => tapOnGrid(getGridPoint(1, '9:30'))],
    ['Add', () => pressButton('Add')],
  ])('start as the week shown after %s', async (_, openNewEvent) => {
    await renderGrid(buildRotatingTimetable());
    await userEvent.press(screen.getByRole('tab', { name: 'Week B' }));

    await openNewEvent();

    expect(screen.getByRole('radio', { name: 'Week B' })).toBeChecked();
  });

  it('become every week in one tap', async () => {
    const listEvents = await renderEditor(buildRotatingTimetable({ events: [buildEvent({ weeks: [0] })] }));

    await pressRadio('Every week');
    await pressButton('Save');

    expect(listEvents()).toMatchObject([{ weeks: null }]);
  });

  it('bring the grid along when the event leaves the week shown', async () => {
    await renderEditor(buildRotatingTimetable({ events: [buildEvent({ weeks: [0] })] }));

    await pressRadio('Week B');
    await pressButton('Save');

    expect(screen.getByRole('tab', { name: 'Week B' })).toBeSelected();
  });

  it('tell apart the rows of the group review', async () => {
    await renderEditor(buildRotatingTimetable({ events: [buildEvent({ weeks: [0] }), buildEvent({ weeks: [1] })] }));
    await enterText('Title', 'Art');

    await pressButton('Apply to group…');

    expect(screen.getByRole('checkbox', { name: /^Monday 9:00–10:00 · Week B/ })).toBeOnTheScreen();
  });
});

describe('dates', () => {
  const renderDatedEditor = (dates = {}) => renderEditor(buildTimetable({ events: [buildEvent(dates)] }));

  it('skip the date in the week shown, without a question about weeks', async () => {
    const listEvents = await renderGrid(buildRotatingTimetable({ events: [buildEvent()] }));
    await pressButton('Next week');
    await openEvent(/^Math/);

    await pressButton('Skip this date, 15 Mar');
    await pressButton('Save');

    expect(listEvents()).toMatchObject([{ weeks: null, skippedDates: ['2027-03-15'] }]);
  });

  it('restore a skipped date', async () => {
    const listEvents = await renderDatedEditor({ skippedDates: ['2027-03-08'] });

    await pressButton('Don’t skip, 8 Mar');
    await pressButton('Save');

    expect(listEvents()).toMatchObject([{ skippedDates: [] }]);
  });

  it('take a last date from the picker', async () => {
    const listEvents = await renderDatedEditor();
    await pressButton(/^Dates/);
    await pressButton(/^Last date/);

    await pressRadio('Monday 29 March 2027');
    await pressButton('Save');

    expect(listEvents()).toMatchObject([{ lastDate: '2027-03-29' }]);
  });

  it('refuse to skip a date on another weekday', async () => {
    await renderDatedEditor();
    await pressButton(/^Dates/);
    await pressButton(/^Skip a date/);

    await pressRadio('Tuesday 16 March 2027');

    expect(screen.getByRole('alert', { name: 'This event doesn’t run on Tuesdays' })).toBeOnTheScreen();
  });

  it('are refused, at the row and below the header, if they leave no occurrence', async () => {
    const listEvents = await renderDatedEditor({ firstDate: '2027-03-08', lastDate: '2027-03-08' });

    await pressButton(/^Skip this date/);
    await pressButton('Save');

    expect(screen.getAllByRole('alert', { name: /^These dates leave no Monday/ })).toHaveLength(2);
    expect(listEvents()).toMatchObject([{ skippedDates: [] }]);
  });

  it('move along with the day', async () => {
    await renderDatedEditor({ firstDate: '2027-03-08', lastDate: '2027-03-08' });

    await pressRadio('Thursday');

    expect(getButton('Dates, 11 Mar')).toBeOnTheScreen();
  });
});

it('shows the weeks and the dates in the read-only view', async () => {
  const events = [buildEvent({ weeks: [0], lastDate: '2027-04-05' })];
  await renderEditor(buildRotatingTimetable({ locked: true, events }));

  expect(screen.getByText('Week A')).toBeOnTheScreen();
  expect(screen.getByText('Until 5 Apr')).toBeOnTheScreen();
});

describe('periods on a day with its own times', () => {
  const renderLesson = (period) =>
    renderEditor(buildPeriodTimetable({ periodPlan: buildBlockDayPlan(), events: [buildLesson(period, period)] }));

  it('are offered only if they run', async () => {
    await renderLesson(1);
    await pressRadio('Wednesday');

    await pressButton(/^Start period/);

    expect(listPickerOptions('Start period')).toEqual(['1 · 8:30–10:00', '3 · 10:00–11:30']);
  });

  it('give a moved lesson their times', async () => {
    const listEvents = await renderLesson(3);

    await pressRadio('Wednesday');
    await pressButton('Save');

    expect(listEvents()).toMatchObject([{ day: 3, ...parseRange('10:00-11:30') }]);
  });

  it('are explained if they do not run', async () => {
    await renderLesson(2);

    await pressRadio('Wednesday');

    expect(screen.getByRole('alert', { name: /^Period 2 doesn’t run on Wednesday/ })).toBeOnTheScreen();
  });

  it('bind clock times to the nearest one that runs', async () => {
    const events = [buildEvent({ day: 3, ...parseRange('10:10-11:20') })];
    await renderEditor(buildPeriodTimetable({ periodPlan: buildBlockDayPlan(), events }));

    await pressRadio('Periods');

    expect(getButton('Start period, 3')).toBeOnTheScreen();
  });
});
