import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { codegenConfig, devDependencies, version } from '../../package.json';
import en from '../../src/shared/i18n/strings/en/app.json';
import fr from '../../src/shared/i18n/strings/fr/app.json';

const read = (file) => readFileSync(file, 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);
const FONTS = ['AtkinsonHyperlegibleNext-Regular.ttf', 'AtkinsonHyperlegibleNext-Bold.ttf'];

describe('Android', () => {
  const main = 'android/app/src/main';
  const manifest = read(`${main}/AndroidManifest.xml`);
  const gradle = read('android/app/build.gradle');

  test('asks only for the network and a coarse location', () => {
    expect(all(manifest, /android\.permission\.(\w+)/g)).toEqual([
      'INTERNET',
      'ACCESS_COARSE_LOCATION',
    ]);
  });

  test('takes no calendar permission from a library', () => {
    const manifests = Object.keys(devDependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync);
    expect(manifests).not.toEqual([]);
    expect(manifests.filter((file) => /permission\.\w+_CALENDAR/.test(read(file)))).toEqual([]);
  });

  test('keeps everything out of backups and phone-to-phone transfer', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = read(`${main}/res/xml/data_extraction_rules.xml`);
    expect(rules).not.toContain('<include');
    for (const section of ['cloud-backup', 'device-transfer']) {
      expect(all(rules.split(`${section}>`)[1], /<exclude domain="(\w+)" path="\."/g)).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
      );
    }
  });

  test('signs a release from the environment, and never with the debug key', () => {
    expect(gradle).toContain('System.getenv("ANDROID_KEYSTORE_FILE")');
    expect(gradle).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
  });

  test('has its name in both languages, its identifier, version and fonts', () => {
    expect(read(`${main}/res/values/strings.xml`)).toContain(`>${en.name}<`);
    expect(read(`${main}/res/values-fr/strings.xml`)).toContain(`>${fr.name}<`);
    expect(gradle).toContain('applicationId "org.checkupguide.app"');
    expect(gradle).toContain(`versionName "${version}"`);
    const [assets] = all(gradle, /assets\.srcDirs \+= \["(.+)"\]/g);
    expect(FONTS.filter((font) => existsSync(`android/app/${assets}/fonts/${font}`))).toEqual(
      FONTS,
    );
  });
});

describe('iOS', () => {
  const plist = read('ios/CheckupGuide/Info.plist');
  const project = read('ios/CheckupGuide.xcodeproj/project.pbxproj');
  const permissions = all(plist, /<key>(\w+UsageDescription)/g);

  test('starts React Native from the scene delegate that its manifest names', () => {
    const [name] = all(
      plist,
      /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
    );
    const scene = read(`ios/CheckupGuide/${name}.swift`);
    expect(scene).toContain(`class ${name}: UIResponder, UIWindowSceneDelegate`);
    expect(scene).toContain('UIWindow(windowScene:');
    expect(scene).toContain('appDelegate.window = window');
    expect(all(scene, /withModuleName: "(\w+)"/g)).toEqual(
      all(read('index.js'), /registerComponent\('(\w+)'/g),
    );
    expect(read('ios/CheckupGuide/AppDelegate.swift')).not.toMatch(/UIWindow\(|startReactNative/);
  });

  test('compiles every source file, and defines each object once', () => {
    expect(all(project, /(\w+\.\w+) in Sources \*\/,/g).sort()).toEqual(
      readdirSync('ios/CheckupGuide').filter((file) => /\.(swift|mm)$/.test(file)),
    );
    const defined = all(project, /^\t\t([\dA-F]{24}) .*= \{/gm);
    expect(defined.sort()).toEqual([...new Set(all(project, /\b([\dA-F]{24})\b/g))].sort());
  });

  test('raises resource bundles to the oldest iOS that React Native supports', () => {
    expect(read('ios/Podfile')).toMatch(
      /resource_bundle_targets[^]+IPHONEOS_DEPLOYMENT_TARGET.+min_ios_version_supported/,
    );
  });

  test('asks only for an approximate location, while in use', () => {
    // A library wants the first text, but nothing in the app asks for it.
    expect(permissions).toEqual([
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    expect(plist).not.toContain('UIBackgroundModes');
    expect(plist).toMatch(/NSLocationDefaultAccuracyReduced<\/key>\s*<true/);
  });

  test("links the calendar's editor, and asks for no access to the calendar", () => {
    const editor = read('ios/CheckupGuide/EventEditor.mm');
    expect(all(editor, /@implementation (\w+)/g)).toEqual(
      Object.values(codegenConfig.ios.modulesProvider),
    );
    expect(editor).not.toMatch(/request\w*Access/);
    const frameworks = all(editor, /#import <(EventKit\w*)\//g);
    // Once for debug, and once for release.
    expect(all(project, /"-framework",\s+(\w+),/g)).toEqual([...frameworks, ...frameworks]);
  });

  test('keeps storage out of iCloud', () => {
    expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
    expect(read('src/services/storage/device.ts')).toMatch(/^import AsyncStorage from/m);
  });

  test('declares usage counts, and no tracking', () => {
    const privacy = read('ios/CheckupGuide/PrivacyInfo.xcprivacy');
    expect(all(privacy, /<string>NSPrivacyCollectedDataType(\w+)/g)).toEqual([
      'ProductInteraction',
      'PurposeAnalytics',
    ]);
    expect(privacy).not.toContain('<true/>');
    expect(read('ios/Podfile')).toContain('$RNFANoPrivacyAPI = true');
  });

  test.each([
    ['en', en],
    ['fr', fr],
  ])('has its name and permission text in %s', (language, app) => {
    const strings = read(`ios/CheckupGuide/${language}.lproj/InfoPlist.strings`);
    expect(strings).toContain(`"CFBundleDisplayName" = "${app.name}";`);
    expect(all(strings, /"(\w+UsageDescription)" = ".{40,}";/g).sort()).toEqual(permissions);
    expect(project).toContain(`${language}.lproj/InfoPlist.strings`);
  });

  test('has its identifier, version and fonts', () => {
    expect(new Set(all(project, /(?:BUNDLE_IDENTIFIER|MARKETING_VERSION) = (.+);/g))).toEqual(
      new Set(['org.checkupguide.app', version]),
    );
    for (const font of FONTS) {
      expect(plist).toContain(font);
      expect(project).toContain(`${font} in Resources */,`);
    }
  });
});
