import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { run, runReactNative } from './run';

export type Platform = 'android' | 'ios';

export type Release = {
  platform: Platform;
  bytecodeBytes: number;
  /** The bundled source files, from the project's root. */
  modules: string[];
  /** The size of each file that is packed beside the bytecode. */
  assets: Map<string, number>;
};

const hermescByHost: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const withSlashes = (file: string) => file.replaceAll(path.sep, '/');

export function fileSizes(folder: string): Map<string, number> {
  const sizes = new Map<string, number>();
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  for (const file of files) {
    const stats = statSync(path.join(folder, file));
    if (stats.isFile()) {
      sizes.set(withSlashes(file), stats.size);
    }
  }
  return sizes;
}

/** Bundles and compiles with the options that Gradle and Xcode use. */
export function buildRelease(platform: Platform, folder: string): Release {
  const script = path.join(folder, 'index.bundle');
  const sourceMap = `${script}.map`;
  const bytecode = path.join(folder, 'index.hbc');
  const assets = path.join(folder, 'packed');
  mkdirSync(assets, { recursive: true });

  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // A stale cache can leave out the worklets without an error.
    '--reset-cache',
    `--max-workers=${availableParallelism()}`,
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${assets}`,
  ]);
  const hermesc = hermescByHost[process.platform];
  run(`node_modules/hermes-compiler/hermesc/${hermesc}`, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  ]);

  const map: { sources: string[] } = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return {
    platform,
    bytecodeBytes: statSync(bytecode).size,
    modules: map.sources.map(file => withSlashes(path.relative('.', file))),
    assets: fileSizes(assets),
  };
}
