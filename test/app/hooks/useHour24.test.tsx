import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useHour24 } from '../../../src/app/hooks/useHour24';
import { renderComponent } from '../../renderComponent';

const TimeFormat = () => <Text>{useHour24() ? '24 hours' : '12 hours'}</Text>;

it('follows the device until the user chooses a format', async () => {
  await renderComponent(<TimeFormat />);

  expect(screen.getByText('24 hours')).toBeOnTheScreen();
});

it('prefers the chosen format to that of the device', async () => {
  await renderComponent(<TimeFormat />, { settings: { hour24: false } });

  expect(screen.getByText('12 hours')).toBeOnTheScreen();
});
