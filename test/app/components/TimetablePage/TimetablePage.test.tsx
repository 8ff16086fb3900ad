import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { TimetablePage } from '../../../../src/app/components/TimetablePage';
import { layoutPage } from '../../../../src/app/components/TimetablePage/pageLayout';
import { IMAGE_PAGE_SIZE } from '../../../../src/app/components/TimetablePage/pageSize';
import {
  buildEvent,
  buildLesson,
  buildManyEvents,
  buildPeriodPlan,
  buildPeriodTimetable,
  buildTimetable,
  parseRange,
} from '../../../builders';

const renderPage = (timetable, weekIndex = 0) => {
  const layout = layoutPage(timetable, IMAGE_PAGE_SIZE, { weekStart: 1, hour24: true }, weekIndex);
  render(<TimetablePage layout={layout} colorScheme="light" />);
  return layout;
};

test('a timetable without events gives its name above an empty grid', () => {
  renderPage(buildTimetable({ name: 'Family' }));

  expect(screen.getByText('Family')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/day-column/)).toHaveLength(5);
});

test('a block shows its start and its end', () => {
  renderPage(buildTimetable({ events: [buildEvent(parseRange('9:00-10:47'))] }));

  expect(screen.getByText('9:00–10:47')).toBeOnTheScreen();
});

test('a period timetable shows its periods and lunch', () => {
  renderPage(buildPeriodTimetable());

  expect(screen.getByText('8:55', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('Lunch · 10:35–11:15')).toBeOnTheScreen();
});

test('a title that does not fit its block is listed with its day and times', () => {
  renderPage(buildTimetable({ events: [buildEvent({ title: 'Stand-up', ...parseRange('9:00-9:05') })] }));

  expect(screen.getByText('Mon 9:00–9:05 Stand-up')).toBeOnTheScreen();
});

test('the page says how many events it has no room to list', () => {
  const { list } = renderPage(buildTimetable({ events: buildManyEvents(400) }));

  expect(screen.getByText(`This page has no room to list ${list.omittedCount} more events.`)).toBeOnTheScreen();
});

test('no text follows the system text size', () => {
  renderPage(buildPeriodTimetable({ events: [buildLesson(1, 1), buildEvent(parseRange('9:00-9:05'))] }));

  const scalingTexts = screen.UNSAFE_getAllByType(Text).filter((text) => text.props.allowFontScaling !== false);

  expect(scalingTexts).toHaveLength(0);
});

describe('in a rotation', () => {
  const timetable = buildTimetable({
    rotationWeekCount: 2,
    rotationStartDate: '2027-03-01',
    events: [
      buildEvent({ title: 'Market', day: 6, weeks: [0] }),
      buildEvent({ title: 'Art', weeks: [1] }),
      buildEvent({ title: 'Swim', day: 2 }),
    ],
  });

  test('a page names its week', () => {
    renderPage(timetable, 1);

    expect(screen.getByText('Week B')).toBeOnTheScreen();
  });

  test('a page has the events of its week and those of every week', () => {
    const { week } = renderPage(timetable, 1);

    expect(week.blocksByColumn.flat().map(({ event }) => event.title)).toEqual(['Art', 'Swim']);
  });

  test('a page has the columns that any week needs', () => {
    renderPage(timetable, 1);

    expect(screen.getAllByTestId(/day-column/)).toHaveLength(6);
  });
});

test('an event with its own dates is marked, and listed with them', () => {
  const event = buildEvent({ title: 'Pottery', firstDate: '2027-09-06', skippedDates: ['2027-09-20'] });

  renderPage(buildTimetable({ events: [event] }));

  expect(screen.getByText('Pottery*')).toBeOnTheScreen();
  expect(screen.getByText('Mon 9:00–10:00 Pottery* · From 6 Sep · Skips 20 Sep')).toBeOnTheScreen();
});

describe('on a day with its own period times', () => {
  const periodPlan = buildPeriodPlan({
    daySchedules: [{ days: [3], periods: [{ index: 1, ...parseRange('8:30-9:10') }] }],
  });
  const timetable = buildPeriodTimetable({ periodPlan, events: [buildLesson(1, 1, { day: 3 }, periodPlan)] });

  test('a block shows its times', () => {
    renderPage(timetable);

    expect(screen.getByText('8:30–9:10')).toBeOnTheScreen();
  });

  test('the periods that do not run are hatched', () => {
    renderPage(timetable);

    expect(screen.getAllByTestId('idle-period', { includeHiddenElements: true })).toHaveLength(5);
  });
});
