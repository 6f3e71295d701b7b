import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { captures, fromApp, reactNative, read } from './project.mjs';

const { dependencies, version } = JSON.parse(read('package.json'));
const { name } = JSON.parse(read('app.json'));
const fonts = captures(read('src/theme/typography.ts'), /'(Lato-\w+)'/g).map(font => `${font}.ttf`);
const fontFiles = [...fonts, 'OFL.txt'];

test('every library with native code is linked on both platforms', async () => {
  const config = JSON.parse((await reactNative('config')).stdout);
  const native = Object.keys(dependencies).filter(
    library =>
      library !== 'react-native' &&
      readdirSync(fromApp('node_modules', library)).some(file => file.endsWith('.podspec')),
  );
  const linked = Object.values(config.dependencies)
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(library => library.name);

  assert.ok(native.includes('react-native-encrypted-storage'));
  assert.deepEqual(linked.sort(), native.sort());
});

describe('the Android project', () => {
  const main = 'android/app/src/main';
  const manifest = read(`${main}/AndroidManifest.xml`);
  const gradle = read('android/app/build.gradle');

  test("carries the app's name, identifier and version", () => {
    assert.ok(read(`${main}/java/com/wrenchline/app/MainActivity.kt`).includes(`= "${name}"`));
    assert.deepEqual(captures(gradle, /(?:applicationId|versionName) "(.*)"/g), [
      'com.wrenchline.app',
      version,
    ]);
  });

  test('asks only for the network and notifications', () => {
    assert.deepEqual(captures(manifest, /android\.permission\.(\w+)" \/>/g), [
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'POST_NOTIFICATIONS',
    ]);
  });

  test('has the photo picker that needs no permission on Android 10 and older', () => {
    assert.match(gradle, /implementation\("androidx\.activity:activity:/);
  });

  test('opens app links from a browser', () => {
    assert.match(manifest, /BROWSABLE" \/>\s*<data android:scheme="wrenchline"/);
  });

  test("insists on HTTPS in a release, and trusts a site's own authority", () => {
    const security = read(`${main}/res/xml/network_security.xml`);
    assert.match(manifest, /networkSecurityConfig="@xml\/network_security"/);
    assert.deepEqual(captures(security, /cleartextTrafficPermitted="(\w+)"/g), ['false']);
    assert.deepEqual(captures(security, /<certificates src="(\w+)"/g), ['system', 'user']);
  });

  test('keeps its data out of backups and off a new phone', () => {
    assert.match(manifest, /allowBackup="false"/);
    assert.match(manifest, /dataExtractionRules="@xml\/data_extraction"/);
    assert.deepEqual(
      captures(read(`${main}/res/xml/data_extraction.xml`), /<exclude domain="(\w+)"/g),
      ['root', 'file', 'database', 'sharedpref'],
    );
  });

  test('signs a release from the environment, never with the debug key', () => {
    assert.match(gradle, /storePassword System\.getenv/);
    assert.doesNotMatch(gradle, /signingConfigs\.debug|Password ["']/);
  });

  test('names only paths that exist, the fonts among them', () => {
    const scripts = gradle + read('android/build.gradle') + read('android/settings.gradle');
    const [assets] = captures(gradle, /assets\.srcDir\("\$rootDir\/(.*)"/g);
    const paths = [
      ...captures(scripts, /["'](?:\$rootDir\/)?(\.\.\/[^"']+)/g),
      ...fontFiles.map(file => `${assets}/fonts/${file}`),
    ];
    assert.deepEqual(
      paths.filter(file => !existsSync(fromApp('android', file))),
      [],
    );
  });

  test('names only resources that exist', () => {
    const files = readdirSync(fromApp(main, 'res'), { recursive: true });
    const xml =
      manifest +
      files.filter(file => file.endsWith('.xml')).map(file => read(`${main}/res/${file}`));
    const defined = [
      ...files.map(file => file.replace(/(-[\w-]+)?[\\/](\w+)\.\w+$/, '/$2')),
      ...[...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
        ([, kind, id]) => `${kind}/${id}`,
      ),
    ];
    // AppCompat supplies those that start with abc_.
    const used = captures(xml, /[">]@(\w+\/(?!abc_)\w+)/g);
    assert.ok(used.includes('mipmap/ic_launcher'));
    assert.deepEqual(
      used.filter(resource => !defined.includes(resource)),
      [],
    );
  });
});

describe('the iOS project', () => {
  const plist = read('ios/Wrenchline/Info.plist');
  const project = read('ios/Wrenchline.xcodeproj/project.pbxproj');
  const delegate = read('ios/Wrenchline/SceneDelegate.swift');
  const setting = key => [...new Set(captures(project, new RegExp(`${key} = (.*);`, 'g')))];

  test("carries the app's name, identifier and version", () => {
    assert.ok(delegate.includes(`withModuleName: "${name}"`));
    assert.deepEqual(setting('PRODUCT_BUNDLE_IDENTIFIER'), ['com.wrenchline.app']);
    assert.deepEqual(setting('MARKETING_VERSION'), [version]);
  });

  test('meets the demands of Xcode 27: a scene, and no resource bundle for an older iOS', () => {
    assert.match(plist, /UISceneDelegateClassName<\/key>\s*<string>.*\.SceneDelegate</);
    assert.ok(project.includes('SceneDelegate.swift in Sources */,'));
    assert.match(delegate, /UIWindow\(windowScene:/);
    assert.match(read('ios/Podfile'), /resource_bundle_targets[^]*IPHONEOS_DEPLOYMENT_TARGET/);
  });

  test('asks only for the camera, the local network and photos, and says why', () => {
    assert.deepEqual(captures(plist, /NS(\w+)UsageDescription/g), [
      'Camera',
      'LocalNetwork',
      'PhotoLibrary',
    ]);
    assert.doesNotMatch(plist, /<string><\/string>/);
    assert.ok(read('ios/Podfile').includes("setup_permissions(['Camera'])"));
  });

  test('allows plain HTTP only on the local network', () => {
    assert.deepEqual(captures(plist, /NSAllows(\w+)<\/key>\s*<true/g), ['LocalNetworking']);
  });

  test('hands app links to React Native', () => {
    assert.match(plist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>wrenchline</);
    assert.match(delegate, /RCTLinkingManager\.application/);
  });

  test("bundles the theme's fonts with their licence", () => {
    assert.deepEqual(captures(plist, /<string>(.*\.ttf)/g).sort(), fonts.toSorted());
    assert.deepEqual(
      fontFiles.filter(file => !project.includes(`${file} in Resources */,`)),
      [],
    );
  });

  test('names only files that exist', () => {
    const paths = captures(project, /path = "?((?:Wrenchline|\.\.)\/[^";]+)/g);
    assert.ok(paths.includes('Wrenchline/LaunchScreen.storyboard'));
    assert.deepEqual(
      paths.filter(file => !existsSync(fromApp('ios', file))),
      [],
    );
  });

  test('has an icon that the App Store takes: 1024 pixels square, with no transparency', () => {
    const png = readFileSync(fromApp('ios/Wrenchline/Images.xcassets/AppIcon.appiconset/icon.png'));
    const RGB = 2;
    assert.deepEqual([png.readUInt32BE(16), png.readUInt32BE(20), png[25]], [1024, 1024, RGB]);
  });
});
