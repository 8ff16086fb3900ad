import { captureRef } from 'react-native-view-shot';

import { createNativeViewCapturer } from '../../src/infrastructures/createNativeViewCapturer';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'Y2FwdHVyZQ==') }));

const viewCapturer = createNativeViewCapturer();
const source = { view: {}, pixelSize: { width: 1984, height: 2806 } };

test.each(['png', 'jpg'])('a %s capture has its size in physical pixels', async (format) => {
  await viewCapturer.captureView(source, format);

  expect(captureRef).toHaveBeenLastCalledWith(source.view, {
    width: 1984,
    height: 2806,
    sizeUnit: 'px',
    format,
    quality: 0.95,
    result: 'base64',
    useRenderInContext: true,
  });
});

test('captureView resolves with the Base64 image', async () => {
  await expect(viewCapturer.captureView(source, 'png')).resolves.toBe('Y2FwdHVyZQ==');
});
