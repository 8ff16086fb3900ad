import { screen, userEvent } from '@testing-library/react-native';

// The drawer reveals itself to screen readers through animated props, which Jest does not apply.
export const getDrawerItem = (label: string) => screen.getByLabelText(label, { includeHiddenElements: true });

export const chooseDrawerItem = async (label: string) => {
  await userEvent.press(screen.getByRole('button', { name: 'Menu' }));
  await userEvent.press(getDrawerItem(label));
};
