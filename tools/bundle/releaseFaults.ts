import type { Platform, Release } from './release';

const BYTECODE_LIMIT = 7_000_000;

export const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

/** Where the players look for a file of assets/ in a release. */
function packedPath(platform: Platform, file: string): string {
  return platform === 'android'
    ? `raw/assets_${file.replaceAll('/', '_')}`
    : `assets/assets/${file}`;
}

/** `media` has the size of each clip and video, by its path under assets/. */
export function releaseFaults(
  { platform, bytecodeBytes, modules, assets }: Release,
  media: [file: string, bytes: number][],
): string[] {
  const faults = [
    ...media
      .filter(
        ([file, bytes]) => assets.get(packedPath(platform, file)) !== bytes,
      )
      .map(([file]) => `assets/${file} is not packed`),
    ...modules
      .filter(file => /^(dev|test|tools)\//.test(file))
      .map(file => `${file} is in the bundle`),
  ];
  if (bytecodeBytes > BYTECODE_LIMIT) {
    faults.push(`the bytecode is larger than ${megabytes(BYTECODE_LIMIT)}`);
  }
  return faults.map(fault => `${platform}: ${fault}`);
}
