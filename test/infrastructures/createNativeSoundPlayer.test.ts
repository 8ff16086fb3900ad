import Sound from 'react-native-sound';

import { createNativeSoundPlayer } from '../../src/infrastructures/createNativeSoundPlayer';

jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(() => ({ play: jest.fn(), release: jest.fn() })),
    { MAIN_BUNDLE: '/Sketchweek.app', setCategory: jest.fn() },
  ),
);

const getSound = (index: number) => jest.mocked(Sound).mock.results[index].value;
const finishLoading = (index: number, error: unknown = null) => jest.mocked(Sound).mock.calls[index][2]!(error, {});

beforeEach(() => jest.mocked(Sound).mockClear());

test('a sound is loaded from the main bundle, then played', async () => {
  const playback = createNativeSoundPlayer().playSound('harp');
  finishLoading(0);
  await playback;

  expect(Sound).toHaveBeenCalledWith('alert_harp.wav', '/Sketchweek.app', expect.any(Function));
  expect(getSound(0).play).toHaveBeenCalledTimes(1);
});

test('a sound is released when it ends', () => {
  void createNativeSoundPlayer().playSound('harp');
  finishLoading(0);

  getSound(0).play.mock.calls[0][0]();

  expect(getSound(0).release).toHaveBeenCalled();
});

test('a second sound stops the first', () => {
  const player = createNativeSoundPlayer();
  void player.playSound('harp');
  finishLoading(0);

  void player.playSound('bell');

  expect(getSound(0).release).toHaveBeenCalled();
});

test('a sound that is stopped while it loads never plays', () => {
  const player = createNativeSoundPlayer();
  void player.playSound('harp');

  player.stopSound();
  finishLoading(0);

  expect(getSound(0).play).not.toHaveBeenCalled();
});

test('a failed load rejects', async () => {
  const playback = createNativeSoundPlayer().playSound('harp');

  finishLoading(0, { code: -1, message: 'resource not found' });

  await expect(playback).rejects.toThrow('Cannot load sound "harp"');
});
