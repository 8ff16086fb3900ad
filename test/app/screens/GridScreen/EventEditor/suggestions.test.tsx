import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildEvent, buildPreset, buildTimetable } from '../../../../builders';
import { enterText, openEvent, PHONE_SIZE, pressButton, pressRadio, setWindowSize } from '../../../../editorDriver';
import { dragOnGrid, getGridPoint } from '../../../../gridDriver';
import { renderApp } from '../../../../renderApp';

const GREEN = '#1B8552';
const presets = [buildPreset({ title: 'Biology', color: GREEN }), buildPreset({ title: 'Math' })];
const timetable = buildTimetable({
  events: [buildEvent({ location: 'B204' }), buildEvent({ title: 'Art', color: GREEN, location: 'Studio', day: 2 })],
});

const listSuggestionLabels = () =>
  screen.queryAllByRole('button', { name: /^Use / }).map(({ props }) => props.accessibilityLabel);

const expectColorAndLocation = (colorName: string, location: string) => {
  expect(screen.getByRole('radio', { name: colorName })).toBeChecked();
  expect(screen.getByLabelText('Location')).toHaveDisplayValue(location);
};

beforeEach(async () => {
  setWindowSize(PHONE_SIZE);
  await renderApp({ timetables: [timetable], presets });
});

describe('a new event', () => {
  beforeEach(() => dragOnGrid(getGridPoint(5, '9:00'), getGridPoint(5, '10:00')));

  it('takes two taps after the drag for a known class', async () => {
    await pressButton('Use Math, Blue');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Math, Friday, 9:00 to 10:00, B204' })).toBeOnTheScreen();
  });

  it('filters the suggestions by the typed title', async () => {
    await enterText('Title', 'bio');

    expect(listSuggestionLabels()).toEqual(['Use Biology, Green']);
  });

  it('suggests a title of the timetable that has no preset', async () => {
    await pressButton('Use Art, Green');

    expectColorAndLocation('Green', 'Studio');
  });

  it('scrolls back to the first suggestion when the title changes', async () => {
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
    scrollTo.mockClear();

    await enterText('Title', 'b');

    expect(scrollTo).toHaveBeenCalledWith({ x: 0, animated: false });
  });

  it('suggests the last used preset first', async () => {
    await enterText('Title', 'Art');
    await pressButton('Save');

    await pressButton('Add');

    expect(listSuggestionLabels()).toEqual(['Use Art, Green', 'Use Math, Blue', 'Use Biology, Green']);
  });

  it("takes a suggestion's color over a picked one", async () => {
    await pressRadio('Pink');

    await pressButton('Use Biology, Green');

    expectColorAndLocation('Green', '');
  });

  it('prefills the color and location of a typed title', async () => {
    await enterText('Title', 'math');

    expectColorAndLocation('Blue', 'B204');
  });

  it('reverts the prefill when the title stops matching', async () => {
    await enterText('Title', 'Math');

    await enterText('Title', 'Math club');

    expectColorAndLocation('Red', '');
  });

  it('keeps a color and a location that the user has set', async () => {
    await pressRadio('Pink');
    await enterText('Location', 'Library');

    await enterText('Title', 'Math');

    expectColorAndLocation('Pink', 'Library');
  });
});

describe('an existing event', () => {
  beforeEach(() => openEvent(/^Math/));

  it('suggests the other titles', () => {
    expect(listSuggestionLabels()).toEqual(['Use Art, Green', 'Use Biology, Green']);
  });

  it('keeps its location when it takes a known title', async () => {
    await enterText('Title', 'Art');

    expectColorAndLocation('Green', 'B204');
  });
});
