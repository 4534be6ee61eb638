import { readFileSync } from 'node:fs';
import { runReactNative } from './run';

const KOTLIN_MODULE =
  'android/app/src/main/java/de/wortbiber/app/DeviceLockModule.kt';
const OBJC_MODULE = 'ios/Wortbiber/DeviceLockModule.mm';
// The command line always uses this Java package; Gradle takes package.json's.
const JAVA_SPEC =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeDeviceLockSpec.java';
const OBJC_SPEC =
  'build/generated/ios/ReactCodegen/WortbiberSpecs/WortbiberSpecs.h';

const readOnOneLine = (file: string) =>
  readFileSync(file, 'utf8').replace(/\s+/g, ' ');

function kotlinMethods(javaSpec: string): string[] {
  return [...javaSpec.matchAll(/abstract void (\w+)\((.*?)\);/g)].map(
    ([, name, parameters]) =>
      `override fun ${name}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
  );
}

function objcMethods(header: string): string[] {
  const protocol = header.match(/@protocol NativeDeviceLockSpec .*?@end/);
  return protocol?.[0].match(/- \([^;]+/g) ?? [];
}

function missingFrom(file: string, methods: string[]): string[] {
  if (methods.length === 0) {
    return [`codegen wrote no methods for ${file}`];
  }
  const source = readOnOneLine(file);
  return methods
    .filter(method => !source.includes(method))
    .map(method => `${file} lacks ${method}`);
}

/** Runs codegen and compares both DeviceLock modules with what it declares. */
export function codegenFaults(folder: string): string[] {
  runReactNative(['codegen', `--outputPath=${folder}`]);
  const generated = (file: string) => readOnOneLine(`${folder}/${file}`);
  return [
    ...missingFrom(KOTLIN_MODULE, kotlinMethods(generated(JAVA_SPEC))),
    ...missingFrom(OBJC_MODULE, objcMethods(generated(OBJC_SPEC))),
  ];
}
