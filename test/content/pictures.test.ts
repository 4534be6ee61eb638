import pictures from '../../src/theme/pictures.json';
import { picturesInUse } from '../../tools/media/pictures';

test('pictures.json contains exactly the pictures in use', () => {
  expect(Object.keys(pictures)).toEqual(Object.keys(picturesInUse()));
});
