import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAsyncStorageStore } from '../../src/infrastructures/createAsyncStorageStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: jest.fn(),
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
}));

const store = createAsyncStorageStore();

beforeEach(() => jest.resetAllMocks());

test('listKeys returns every key of the default store', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockResolvedValue(['settings', 'presets']);

  await expect(store.listKeys()).resolves.toEqual(['settings', 'presets']);
});

test('getItem returns the value stored under the key', async () => {
  jest.mocked(AsyncStorage.getItem).mockResolvedValue('{}');

  await expect(store.getItem('settings')).resolves.toBe('{}');
  expect(AsyncStorage.getItem).toHaveBeenCalledWith('settings');
});

test('setItem writes the value under the key', async () => {
  await store.setItem('settings', '{}');

  expect(AsyncStorage.setItem).toHaveBeenCalledWith('settings', '{}');
});

test('setItem rejects when the write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValue(new Error('Disk full'));

  await expect(store.setItem('settings', '{}')).rejects.toThrow('Disk full');
});

test('removeItem removes the key', async () => {
  await store.removeItem('settings');

  expect(AsyncStorage.removeItem).toHaveBeenCalledWith('settings');
});
