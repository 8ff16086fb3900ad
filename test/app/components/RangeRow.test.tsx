import { screen } from '@testing-library/react-native';

import { RangeRow } from '../../../src/app/components/RangeRow';
import { renderComponent } from '../../renderComponent';

it('does not wrap its description inside a 12-hour time', async () => {
  const edge = { label: 'Period', text: '1', picker: null };

  await renderComponent(<RangeRow label="Period" description="8:45 AM–9:40 AM" start={edge} end={edge} />);

  expect(screen.getByText(/^8:45/)).toHaveProp('children', '8:45\u00A0AM–9:40\u00A0AM');
});
