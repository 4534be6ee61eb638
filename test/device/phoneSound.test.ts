// react-native-sound's own JavaScript runs here, over a stand-in for its native module.
function setUp(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const players = [];
  const native = {
    volume: 0.5,
    prepare: (file, key, _options, onLoad) => {
      players[key] = {
        file,
        state: 'loading',
        load: () => onLoad(null, { duration: 6 }),
        fail: () => onLoad({ code: -1, message: 'resource not found' }, null),
      };
    },
    play: (key, end) => Object.assign(players[key], { state: 'playing', end }),
    release: key => Object.assign(players[key], { state: 'released' }),
    getSystemVolume: onVolume => onVolume(native.volume),
    getDirectories: () => ({}),
    setCategory: jest.fn(),
    setActive: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  Platform.OS = platform;
  NativeModules.RNSound = native;
  const { sound } = require('../../src/device/phone/sound');
  const states = () => players.map(player => player.state);
  return { sound, native, players, states };
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test.each([
  ['android', 'assets_audio_hund'],
  ['android', 'http://localhost:8081/assets/assets/audio/hund.mp3?hash=1'],
  ['ios', 'file:///Bundle/Wortbiber.app/assets/assets/audio/hund.mp3'],
  ['ios', 'http://localhost:8081/assets/assets/audio/hund.mp3?hash=1'],
])('on %s, %s reaches the native player unchanged', (platform, uri) => {
  const { sound, players } = setUp(platform);
  sound.speak([uri]);
  expect(players[0].file).toBe(uri);
});

describe.each(['android', 'ios'])('on %s', platform => {
  test('each clip sets the category, plays and is released', () => {
    const { sound, native, players, states } = setUp(platform);
    sound.speak(['a', 'b']);
    players[0].load();
    expect(states()).toEqual(['playing']);
    players[0].end(true);
    expect(states()).toEqual(['released', 'loading']);
    expect(native.setCategory.mock.calls).toEqual([
      ['Playback', false],
      ['Playback', false],
    ]);
  });

  test('a clip stopped while it loads is released unplayed', () => {
    const { sound, players, states } = setUp(platform);
    sound.speak(['a', 'b']);
    sound.stop();
    players[0].load();
    jest.runAllTimers();
    expect(states()).toEqual(['released']);
    expect(players[0].end).toBeUndefined();
  });

  test('a clip whose end is never reported plays whole, then gives way', () => {
    const { sound, players, states } = setUp(platform);
    const report = jest.fn();
    sound.speak(['a', 'b'], report);
    players[0].load();
    jest.advanceTimersByTime(6500);
    expect(states()).toEqual(['playing']);
    jest.advanceTimersByTime(1500);
    expect(states()).toEqual(['released', 'loading']);
    expect(report).not.toHaveBeenCalled();
  });

  test('clips that fail to load, or never do, are reported', () => {
    const { sound, players } = setUp(platform);
    const report = jest.fn();
    sound.speak(['missing', 'stuck'], report);
    players[0].fail();
    jest.runAllTimers();
    expect(report.mock.calls).toEqual([['missing'], ['stuck']]);
  });

  test('only volume 0 counts as muted', async () => {
    const { sound, native } = setUp(platform);
    native.volume = 0.04;
    expect(await sound.isMuted()).toBe(false);
    native.volume = 0;
    expect(await sound.isMuted()).toBe(true);
  });
});
