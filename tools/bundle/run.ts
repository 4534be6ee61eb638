import { execFileSync } from 'node:child_process';

export function run(program: string, args: string[]) {
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

export function runReactNative(args: string[]) {
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
