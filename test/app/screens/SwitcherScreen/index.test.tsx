import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Timetable } from '../../../../src/entities/timetable';
import { buildEvent, buildTimetable } from '../../../builders';
import { enterText, pressButton } from '../../../editorDriver';
import { renderApp } from '../../../renderApp';

const renderSwitcher = async (timetables: Timetable[], lastOpened = timetables[0]) => {
  const app = await renderApp({ timetables, settings: { lastOpenedTimetableId: lastOpened.id } });
  await act(async () => app.timetableService.closeTimetable());
  return app;
};

const buildTimetables = (count: number) =>
  Array.from({ length: count }, (_, index) => buildTimetable({ name: `Week ${index + 1}`, sortIndex: index }));

const openMenu = async (overrides: Partial<Timetable> = {}) => {
  const app = await renderSwitcher([buildTimetable({ name: 'Family', ...overrides })]);
  await pressButton('Options for Family');
  return app;
};

describe('cards', () => {
  it('describe their timetable', async () => {
    await renderSwitcher([buildTimetable({ name: 'Family', locked: true, events: [buildEvent()] })]);

    expect(screen.getByRole('button', { name: 'Family, locked, Mon–Fri · 8:00–18:00 · 1 event' })).toBeOnTheScreen();
  });

  it.each([
    ['Week B', { rotationWeekCount: 2, rotationStartDate: '2027-03-01' }],
    ['Ski week · back Monday', { daysOff: [{ name: 'Ski week', firstDate: '2027-03-08', lastDate: '2027-03-12' }] }],
  ])('say "%s" about the week in their miniature', async (expectedText, overrides) => {
    await renderSwitcher([buildTimetable(overrides)]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('open their timetable', async () => {
    await renderSwitcher(buildTimetables(2));

    await pressButton(/^Week 2,/);

    expect(screen.getByRole('heading', { name: 'Week 2' })).toBeOnTheScreen();
  });

  it('start on the last opened timetable', async () => {
    const timetables = buildTimetables(100);

    await renderSwitcher(timetables, timetables[59]);

    expect(screen.getByText('60 of 100')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Week 60,/ })).toBeOnTheScreen();
  });

  it('are mounted only near the current page', async () => {
    await renderSwitcher(buildTimetables(100));

    expect(screen.getAllByRole('button', { name: /^Options for/ }).length).toBeLessThan(10);
  });

  it('move the page indicator when they scroll', async () => {
    await renderSwitcher(buildTimetables(3));
    const carousel = screen.getByTestId('carousel');
    const size = { width: carousel.props.snapToInterval, height: 500 };

    fireEvent.scroll(carousel, {
      nativeEvent: {
        contentOffset: { x: size.width, y: 0 },
        layoutMeasurement: size,
        contentSize: { ...size, width: size.width * 3 },
      },
    });

    expect(screen.getByRole('status', { name: 'Page 2 of 3' })).toBeOnTheScreen();
  });

  it('ignores the scroll event of a list that a rotation has resized', async () => {
    await renderSwitcher(buildTimetables(3));
    const carousel = screen.getByTestId('carousel');
    const size = { width: carousel.props.snapToInterval, height: 500 };

    fireEvent.scroll(carousel, {
      nativeEvent: {
        contentOffset: { x: size.width, y: 0 },
        layoutMeasurement: { ...size, width: size.width * 2 },
        contentSize: { ...size, width: size.width * 3 },
      },
    });

    expect(screen.getByRole('status', { name: 'Page 1 of 3' })).toBeOnTheScreen();
  });
});

it('announces the page that "Next timetable" turns to', async () => {
  await renderSwitcher(buildTimetables(3));

  await pressButton('Next timetable');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Page 2 of 3');
});

describe('Duplicate', () => {
  it('adds a copy and turns to its card', async () => {
    await openMenu();

    await pressButton('Duplicate');

    expect(screen.getByRole('button', { name: /^Family \(copy\),/ })).toBeOnTheScreen();
    expect(screen.getByRole('status', { name: 'Page 2 of 2' })).toBeOnTheScreen();
  });
});

describe('Rename', () => {
  it('shows the new name on the card', async () => {
    await openMenu();
    await pressButton('Rename');

    await enterText('Name', ' Holidays ');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Holidays,/ })).toBeOnTheScreen();
  });

  it('refuses a name above 40 characters', async () => {
    const { listTimetables } = await openMenu();
    await pressButton('Rename');

    await enterText('Name', 'x'.repeat(41));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 40 characters');
    expect(listTimetables()).toMatchObject([{ name: 'Family' }]);
  });

  it('asks before discarding a typed name', async () => {
    await openMenu();
    await pressButton('Rename');

    await enterText('Name', 'Holidays');
    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('keeps the timetable when it is cancelled', async () => {
    const { listTimetables } = await openMenu();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(listTimetables()).toHaveLength(1);
  });

  it('leaves the empty state after the last timetable', async () => {
    await openMenu();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Create your first timetable' })).toBeOnTheScreen();
  });
});

describe('the menu of a locked timetable', () => {
  it.each(['Rename', 'Delete'])('disables %s and says why', async (name) => {
    await openMenu({ locked: true });

    expect(screen.getByRole('button', { name })).toBeDisabled();
    expect(screen.getByText('Unlock this timetable to rename or delete it.')).toBeOnTheScreen();
  });

  it('enables Delete after Unlock', async () => {
    await openMenu({ locked: true });

    await pressButton('Unlock');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  });
});
