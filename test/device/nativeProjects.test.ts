import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import app from '../../app.json';
import { codegenConfig, version } from '../../package.json';
import { colors, fonts } from '../../src/theme';

const ID = 'de.wortbiber.app';

const inProject = file => path.join(__dirname, '../..', file);
const read = file => readFileSync(inProject(file), 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map(hit => hit[1]);

describe('Android', () => {
  const main = 'android/app/src/main';
  const gradle = read('android/app/build.gradle');
  const manifest = read(`${main}/AndroidManifest.xml`);
  const styles = read(`${main}/res/values/styles.xml`);
  const kotlin = name => read(`${main}/java/de/wortbiber/app/${name}.kt`);

  test('has the name, id and version of the app', () => {
    expect(gradle).toContain(`applicationId "${ID}"`);
    expect(gradle).toContain(`versionName "${version}"`);
    expect(read(`${main}/res/values/strings.xml`)).toContain(
      `>${app.displayName}<`,
    );
    expect(kotlin('MainActivity')).toContain(`= "${app.name}"`);
  });

  test('only a debug build may use the network', () => {
    expect(all(manifest, /android\.permission\.(\w+)/g)).toEqual([
      'USE_BIOMETRIC',
    ]);
    expect(read('android/app/src/debug/AndroidManifest.xml')).toContain(
      'INTERNET" />',
    );
    expect(read('android/app/src/release/AndroidManifest.xml')).toContain(
      'INTERNET" tools:node="remove"',
    );
  });

  test('neither a backup nor a transfer takes the database', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
      'dataExtractionRules="@xml/data_extraction_rules"',
    );
    const rules = read(`${main}/res/xml/data_extraction_rules.xml`);
    for (const way of ['cloud-backup', 'device-transfer']) {
      expect(rules.split(way)[1]).toContain('<exclude domain="database"');
    }
  });

  test('a release is signed with the upload key or not at all', () => {
    expect(all(gradle, /signingConfig\b[ =]+(.*)/g)).toEqual([
      'signingConfigs.findByName("release")',
    ]);
  });

  test('is light, left to right and in the colours of the theme', () => {
    expect(styles).toContain('parent="Theme.AppCompat.Light.NoActionBar"');
    expect(manifest).toContain('android:supportsRtl="false"');
    for (const name of ['ground', 'title', 'gold']) {
      expect(read(`${main}/res/values/colors.xml`)).toContain(
        `"${name}">${colors[name]}<`,
      );
    }
  });

  test('every picture that is named exists', () => {
    const icon = read(`${main}/res/mipmap-anydpi-v26/ic_launcher.xml`);
    const named = all(manifest + styles + icon, /@((?:mipmap|drawable)\/\w+)/g);
    const pictures = readdirSync(inProject(`${main}/res`), {
      recursive: true,
    }).map(file => file.replace(/-\w+[\\/](\w+)\.png$/, '/$1'));
    expect(named).toHaveLength(4);
    expect(pictures).toEqual(expect.arrayContaining(named));
  });

  test('DeviceLock is registered and extends the generated spec', () => {
    expect(kotlin('MainApplication')).toContain('add(DeviceLockPackage())');
    expect(kotlin('DeviceLockModule')).toContain(
      `import ${codegenConfig.android.javaPackageName}.NativeDeviceLockSpec`,
    );
  });
});

describe('iOS', () => {
  const project = read('ios/Wortbiber.xcodeproj/project.pbxproj');
  const catalogue = 'ios/Wortbiber/Images.xcassets';
  const info = key => {
    const [, rest] = read('ios/Wortbiber/Info.plist').split(
      `<key>${key}</key>`,
    );
    return all(rest.split('<key>')[0], /<string>(.*)<\/string>/g);
  };
  const setting = name => [
    ...new Set(all(project, new RegExp(`${name} = (.*);`, 'g'))),
  ];
  const builtIn = phase =>
    all(project, new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'));

  test('has the name, id and version of the app', () => {
    expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([ID]);
    expect(setting('MARKETING_VERSION')).toEqual([version]);
    expect(info('CFBundleDisplayName')).toEqual([app.displayName]);
    expect(read('ios/Wortbiber/SceneDelegate.swift')).toContain(
      `withModuleName: "${app.name}"`,
    );
  });

  test('is German and light', () => {
    expect(info('CFBundleDevelopmentRegion')).toEqual(['de']);
    expect(info('CFBundleLocalizations')).toEqual(['de']);
    expect(info('UIUserInterfaceStyle')).toEqual(['Light']);
  });

  test('phones stay upright and tablets turn', () => {
    expect(setting('TARGETED_DEVICE_FAMILY')).toEqual(['"1,2"']);
    expect(info('UISupportedInterfaceOrientations')).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
    expect(info('UISupportedInterfaceOrientations~ipad')).toHaveLength(4);
  });

  test('compiles every source file, and each file it names exists', () => {
    const sources = readdirSync(inProject('ios/Wortbiber')).filter(file =>
      /\.(swift|mm)$/.test(file),
    );
    expect(builtIn('Sources').sort()).toEqual(sources.sort());
    const named = all(project, /path = "?((?:Wortbiber|\.\.)\/[^";]+)/g);
    expect(named.filter(file => !existsSync(inProject(`ios/${file}`)))).toEqual(
      [],
    );
  });

  test('packs and lists the fonts of the theme', () => {
    const files = Object.values(fonts).map(name => `${name}.ttf`);
    expect(builtIn('Resources')).toEqual(expect.arrayContaining(files));
    expect(info('UIAppFonts')).toEqual([...files, 'MaterialDesignIcons.ttf']);
  });

  test('has its launch screen, and an icon without an alpha channel', () => {
    expect(readdirSync(inProject(catalogue))).toEqual(
      expect.arrayContaining([
        `${info('UIColorName')}.colorset`,
        `${info('UIImageName')}.imageset`,
      ]),
    );
    const png = readFileSync(
      inProject(`${catalogue}/AppIcon.appiconset/icon.png`),
    );
    const header = { width: png.readUInt32BE(16), colourType: png[25] };
    expect(header).toEqual({ width: 1024, colourType: 2 });
  });

  test('collects nothing and keeps its data out of backups', () => {
    const privacy = read('ios/Wortbiber/PrivacyInfo.xcprivacy');
    expect(builtIn('Resources')).toContain('PrivacyInfo.xcprivacy');
    expect(privacy).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(privacy).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(read('ios/Wortbiber/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });

  test('DeviceLock is registered and may use Face ID', () => {
    const name = codegenConfig.ios.modulesProvider.DeviceLock;
    expect(read(`ios/Wortbiber/${name}.mm`)).toContain(
      `@implementation ${name}\n`,
    );
    expect(builtIn('Frameworks')).toContain('LocalAuthentication.framework');
    expect(info('NSFaceIDUsageDescription')[0]).toContain('Erwachsene');
  });
});
