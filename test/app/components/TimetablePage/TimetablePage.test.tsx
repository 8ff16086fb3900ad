import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { TimetablePage } from '../../../../src/app/components/TimetablePage';
import { layoutPage } from '../../../../src/app/components/TimetablePage/pageLayout';
import { IMAGE_PAGE_SIZE } from '../../../../src/app/components/TimetablePage/pageSize';
import {
  buildEvent,
  buildLesson,
  buildManyEvents,
  buildPeriodTimetable,
  buildTimetable,
  parseRange,
} from '../../../builders';

const renderPage = (timetable) => {
  const layout = layoutPage(timetable, IMAGE_PAGE_SIZE, { weekStart: 1, hour24: true });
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
