import { act, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Text } from 'react-native';

import { useNow } from '../../../src/app/hooks/useNow';
import { changeAppState } from '../../appState';
import { renderComponent } from '../../renderComponent';

const CurrentTime = () => <Text>{format(useNow(), 'H:mm')}</Text>;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('updates at the start of the next minute', async () => {
  const { clients } = await renderComponent(<CurrentTime />);

  clients.clock.setNow(new Date(2027, 2, 10, 9, 42));
  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('9:42')).toBeOnTheScreen();
});

it('updates when the app returns to the foreground', async () => {
  const { clients } = await renderComponent(<CurrentTime />);

  clients.clock.setNow(new Date(2027, 2, 10, 15, 0));
  await changeAppState('active');

  expect(screen.getByText('15:00')).toBeOnTheScreen();
});
