import { releaseFaults } from '../../tools/bundle/releaseFaults';

const media = [
  ['audio/hund.mp3', 10],
  ['videos/stem.mp4', 20],
];
const android = {
  platform: 'android',
  bytecodeBytes: 7_000_000,
  modules: ['index.js', 'src/device/types.ts', 'node_modules/a/test/b.js'],
  assets: new Map([
    ['raw/assets_audio_hund.mp3', 10],
    ['raw/assets_videos_stem.mp4', 20],
  ]),
};

test('a complete release at the size limit passes', () => {
  expect(releaseFaults(android, media)).toEqual([]);
});

test('one byte more fails', () => {
  expect(
    releaseFaults({ ...android, bytecodeBytes: 7_000_001 }, media),
  ).toEqual(['android: the bytecode is larger than 7.00 MB']);
});

test('a missing file fails, and so does another file under its name', () => {
  const assets = new Map([['assets/assets/audio/hund.mp3', 11]]);
  expect(releaseFaults({ ...android, platform: 'ios', assets }, media)).toEqual(
    [
      'ios: assets/audio/hund.mp3 is not packed',
      'ios: assets/videos/stem.mp4 is not packed',
    ],
  );
});

test.each(['dev/demo.ts', 'test/standIns/store.ts'])('%s fails', file => {
  expect(releaseFaults({ ...android, modules: [file] }, media)).toEqual([
    `android: ${file} is in the bundle`,
  ]);
});
