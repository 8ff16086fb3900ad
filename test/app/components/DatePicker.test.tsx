/** @jest-environment <rootDir>/test/newYorkEnvironment.js */
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DatePicker } from '../../../src/app/components/DatePicker';
import { renderComponent } from '../../renderComponent';

const RANGE = { firstDate: '2027-03-10', lastDate: '2027-11-20' };

const renderPicker = async (value) => {
  const onChange = jest.fn();
  await renderComponent(
    <DatePicker value={value} onChange={onChange} selectableRange={RANGE} highlightedRange={RANGE} />,
  );
  return onChange;
};

const getDay = (name) => screen.getByRole('radio', { name });

test('opens on the month of its value, with that day checked', async () => {
  await renderPicker('2027-03-31');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Wednesday 31 March 2027');
});

test.each([
  ['2027-03-10', 31],
  ['2027-11-01', 30],
])('the month of %s, in which the clocks change, has %i days', async (value, dayCount) => {
  await renderPicker(value);

  expect(screen.getAllByRole('radio')).toHaveLength(dayCount);
});

test('a day of the next month is reported as a local date', async () => {
  const onChange = await renderPicker('2027-03-31');

  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
  fireEvent.press(getDay(/ 30 April/));

  expect(onChange).toHaveBeenCalledWith('2027-04-30');
});

test.each([
  ['2027-03-10', / 10 March/, / 9 March/],
  ['2027-11-20', / 20 November/, / 21 November/],
])('%s is the limit of the days that can be picked', async (value, insideName, outsideName) => {
  await renderPicker(value);

  expect(getDay(insideName)).toBeEnabled();
  expect(getDay(outsideName)).toBeDisabled();
});

test('a change of the month is announced', async () => {
  await renderPicker('2027-03-31');

  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('April 2027');
});

test('the months end at the selectable range', async () => {
  await renderPicker('2027-03-10');

  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});
