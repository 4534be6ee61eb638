import { Image } from 'react-native';
import type { MediaLoader } from '../types';

type AssetIndex = Record<string, () => number>;

/**
 * Both players take the result as it is: Metro's URL in a debug build, and in
 * a release a file URL on iOS and a raw resource's name on Android.
 */
function locate(index: AssetIndex, name: string): string | null {
  return Object.hasOwn(index, name)
    ? Image.resolveAssetSource(index[name]()).uri
    : null;
}

export function createMediaLoader(
  audio: AssetIndex,
  videos: AssetIndex,
): MediaLoader {
  return {
    audio: name => locate(audio, name),
    video: name => locate(videos, name),
  };
}
