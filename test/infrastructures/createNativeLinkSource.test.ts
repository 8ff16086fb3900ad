import { Linking } from 'react-native';

import { createNativeLinkSource } from '../../src/infrastructures/createNativeLinkSource';
import { NativeLinkQueueIOS } from '../../src/infrastructures/specs/NativeLinkQueueIOS';

jest.mock('../../src/infrastructures/specs/NativeLinkQueueIOS', () => ({
  NativeLinkQueueIOS: { resumeDelivery: jest.fn() },
}));

const LINK = 'sketchweek://widgets';

const emitUrl = (url) => Linking.addEventListener.mock.lastCall[1]({ url });

beforeEach(() => {
  jest.clearAllMocks();
  Linking.getInitialURL.mockResolvedValue(null);
});

test('the initial URL reaches the listener', async () => {
  Linking.getInitialURL.mockResolvedValue(LINK);
  const listener = jest.fn();

  createNativeLinkSource().subscribeToUrls(listener);
  await Linking.getInitialURL();

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('a URL that iOS queued before the subscription reaches the listener', () => {
  NativeLinkQueueIOS.resumeDelivery.mockImplementationOnce(() => emitUrl(LINK));
  const listener = jest.fn();

  createNativeLinkSource().subscribeToUrls(listener);

  expect(listener.mock.calls).toEqual([[LINK]]);
});
