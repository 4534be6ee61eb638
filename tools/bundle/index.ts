import { rmSync } from 'node:fs';
import { codegenFaults } from './codegenFaults';
import { buildRelease, fileSizes } from './release';
import { megabytes, releaseFaults } from './releaseFaults';

const OUTPUT = 'build/bundle';

rmSync(OUTPUT, { recursive: true, force: true });
const faults = codegenFaults(`${OUTPUT}/codegen`);

const media = [...fileSizes('assets')].filter(([file]) =>
  /\.mp[34]$/.test(file),
);
const mediaBytes = media.reduce((sum, [, bytes]) => sum + bytes, 0);
console.log(`${media.length} clips and videos: ${megabytes(mediaBytes)}`);

for (const platform of ['android', 'ios'] as const) {
  const release = buildRelease(platform, `${OUTPUT}/${platform}`);
  console.log(`${platform} bytecode: ${megabytes(release.bytecodeBytes)}`);
  faults.push(...releaseFaults(release, media));
}

if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exitCode = 1;
} else {
  console.log('DeviceLock has the methods that codegen declares.');
  console.log('All media is packed, and nothing from dev/, test/ or tools/.');
}
