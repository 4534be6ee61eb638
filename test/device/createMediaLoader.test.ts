import { Image } from 'react-native';
import { createMediaLoader } from '../../src/device/phone/createMediaLoader';

jest
  .spyOn(Image, 'resolveAssetSource')
  .mockImplementation(id => ({ uri: `asset_${id}` }));

const loader = createMediaLoader({ hund: () => 1 }, { stem: () => 2 });

test('a bundled file gives its uri', () => {
  expect(loader.audio('hund')).toBe('asset_1');
  expect(loader.video('stem')).toBe('asset_2');
});

test.each(['katze', 'stem', 'constructor', ''])('"%s" is no clip', name => {
  expect(loader.audio(name)).toBeNull();
});
