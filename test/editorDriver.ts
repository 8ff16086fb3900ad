import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { performBlockAction } from './gridDriver';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

export const setWindowSize = (size: { width: number; height: number }) =>
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));

export const openEvent = (name: string | RegExp) => act(async () => performBlockAction(name, 'activate'));

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

export const pressButton = (name: string | RegExp) => userEvent.press(getButton(name));

export const pressRadio = (name: string) => userEvent.press(screen.getByRole('radio', { name }));

/** Replaces the text of a field and waits for its validation. */
export const enterText = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
