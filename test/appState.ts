import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

// React Native's mock of AppState records its listeners, but neither calls nor removes them.
beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

export const changeAppState = (state: AppStateStatus) =>
  act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
