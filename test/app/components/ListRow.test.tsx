import { screen } from '@testing-library/react-native';

import { IconButton } from '../../../src/app/components/IconButton';
import { ListRow } from '../../../src/app/components/ListRow';
import { renderComponent } from '../../renderComponent';

const getFirstAccessibleElement = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.accessible)[0];

it('groups its label and value for a screen reader', async () => {
  await renderComponent(<ListRow label="Scheduled" value="3 of 64" />);

  expect(getFirstAccessibleElement()).toHaveTextContent('Scheduled3 of 64');
});

it('leaves a control in its accessory reachable on its own', async () => {
  const button = <IconButton icon="close" label="Remove" onPress={jest.fn()} />;
  await renderComponent(<ListRow label="Skipped" value="3 March" accessory={button} />);

  expect(getFirstAccessibleElement()).not.toHaveTextContent(/Skipped/);
});

it('is a busy, disabled button while its action runs', async () => {
  await renderComponent(<ListRow label="Remove from calendar" isBusy onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Remove from calendar', busy: true })).toBeDisabled();
});
