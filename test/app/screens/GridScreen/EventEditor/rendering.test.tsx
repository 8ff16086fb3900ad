import * as dayPicker from '../../../../../src/app/components/DayPicker';
import { buildEvent, buildTimetable } from '../../../../builders';
import { enterText, openEvent, PHONE_SIZE, pressButton, setWindowSize } from '../../../../editorDriver';
import { renderApp } from '../../../../renderApp';

// Only a change of the days concerns this field, so any other render of it is one of the whole form.
const dayPickerSpy = jest.spyOn(dayPicker, 'DayPicker');

beforeEach(async () => {
  dayPickerSpy.mockClear();
  setWindowSize(PHONE_SIZE);
  await renderApp({ timetables: [buildTimetable({ events: [buildEvent()] })] });
  await openEvent(/^Math/);
});

it('renders the form once when it opens', () => {
  expect(dayPickerSpy).toHaveBeenCalledTimes(1);
});

it('does not render the form again for a change of the title', async () => {
  await enterText('Title', 'Maths');

  expect(dayPickerSpy).toHaveBeenCalledTimes(1);
});

it('does not render the form again while it saves and closes', async () => {
  await enterText('Title', 'Maths');

  await pressButton('Save');

  expect(dayPickerSpy).toHaveBeenCalledTimes(1);
});
