import { screen } from '@testing-library/react-native';

import { AppBar } from '../../../src/app/components/AppBar';
import { renderComponent } from '../../renderComponent';

it('wraps a long title onto a second line', async () => {
  await renderComponent(<AppBar title="Timetable settings" left={null} />);

  expect(screen.getByRole('heading')).toHaveProp('numberOfLines', 2);
});

it('keeps the end of a long subtitle', async () => {
  await renderComponent(<AppBar title="Year 9" subtitle="Now: Math · until 10:00" left={null} />);

  expect(screen.getByText(/^Now/)).toHaveProp('ellipsizeMode', 'middle');
});
