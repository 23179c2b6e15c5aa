import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { before, test } from 'node:test';
import { expoEnv } from '@goodcheck/mobile/scripts/prepare-public';
import { globSync } from 'tinyglobby';
import { fromRoot } from '../support/paths';

const APP = 'apps/mobile';
const SERVER = 'https://radio.example.com';

const read = (...path) => readFileSync(fromRoot(...path), 'utf8');
const npx = (project, command, server = SERVER) =>
  execFileSync('npx', command.split(' '), {
    cwd: fromRoot(project),
    env: { ...process.env, ...expoEnv, CI: '1', EXPO_PUBLIC_SERVER_URL: server },
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** The folder of each library that a project links, by its name. */
function linked(project, platform) {
  const ask = (command) => JSON.parse(npx(project, `expo-modules-autolinking ${command} --json`));
  const expoModules = Object.entries(
    ask(`search --platform ${platform === 'ios' ? 'apple' : platform}`),
  );
  const { dependencies } = ask(`react-native-config --platform ${platform}`);
  return Object.fromEntries(
    [...expoModules, ...Object.entries(dependencies)].map(([name, { path, root }]) => [
      name,
      path ?? root,
    ]),
  );
}

/** The strings under a key of a property list. */
const plistStrings = (plist, key) =>
  [
    ...plist
      .split(`<key>${key}</key>`)[1]
      .split('<key>')[0]
      .matchAll(/<string>(.*?)</g),
  ].map(([, text]) => text);

before(() => {
  assert.throws(
    () => npx(APP, 'expo prebuild --no-install --platform android', 'http://radio.example.com'),
    /HTTPS address/,
    'a release is refused a server without HTTPS',
  );
  npx(APP, 'expo prebuild --no-install');
});

test('the Android project has its permissions, its service and its links', () => {
  const manifest = read(APP, 'android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/"android\.permission\.(\w+)"(?! tools:node="remove")/g)];
  assert.deepEqual(
    asked.map(([, name]) => name),
    `ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION ACCESS_NETWORK_STATE ACCESS_WIFI_STATE BLUETOOTH
    BLUETOOTH_ADMIN BLUETOOTH_CONNECT BLUETOOTH_SCAN CAMERA CHANGE_NETWORK_STATE
    CHANGE_WIFI_MULTICAST_STATE FOREGROUND_SERVICE FOREGROUND_SERVICE_MEDIA_PLAYBACK
    FOREGROUND_SERVICE_MICROPHONE INTERNET MODIFY_AUDIO_SETTINGS POST_NOTIFICATIONS
    READ_EXTERNAL_STORAGE RECORD_AUDIO REQUEST_IGNORE_BATTERY_OPTIMIZATIONS SYSTEM_ALERT_WINDOW
    USE_FULL_SCREEN_INTENT VIBRATE WAKE_LOCK WRITE_EXTERNAL_STORAGE`.split(/\s+/),
  );
  assert.match(
    manifest,
    /ForegroundService"[^>]*foregroundServiceType="microphone\|mediaPlayback"/,
  );
  assert.match(manifest, /host="radio.example.com" android:pathPrefix="\/join\/"/);
  assert.match(manifest, /allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic|showWhenLocked/);
  assert.match(read(APP, 'android/gradle.properties'), /minSdkVersion=27/);
});

test('both projects carry the base map', () => {
  for (const folder of ['android/app/src/main/assets', 'ios/Goodcheck'])
    assert.match(read(APP, folder, 'map.bundle/towns.geojson'), /"Burbank"/);
  assert.match(read(APP, 'ios/Goodcheck.xcodeproj/project.pbxproj'), /map\.bundle in Resources/);
});

test('the iOS project has its background modes, its reasons and its domains', () => {
  const info = read(APP, 'ios/Goodcheck/Info.plist');
  assert.deepEqual(plistStrings(info, 'UIBackgroundModes'), ['audio', 'bluetooth-central']);
  assert.ok(plistStrings(info, 'NSBonjourServices').includes('_goodcheck._tcp'));
  const reasons = [...info.matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g)];
  assert.deepEqual(
    reasons.map(([, use, firstWord]) => [use, firstWord]),
    [
      'BluetoothAlways',
      'Camera',
      'LocalNetwork',
      'LocationWhenInUse',
      'Microphone',
      'PhotoLibrary',
    ].map((use) => [use, 'Goodcheck']),
  );
  assert.deepEqual(
    plistStrings(
      read(APP, 'ios/Goodcheck/Goodcheck.entitlements'),
      'com.apple.developer.associated-domains',
    ),
    ['applinks:radio.example.com', 'webcredentials:radio.example.com'],
  );
  // The audio library's own libopus would collide with ours.
  assert.match(read(APP, 'ios/Podfile'), /STATIC_EXTERNAL_LIBS'\] = '1'/);
});

test('a development build needs no domain, and installs beside the real app', () => {
  npx('dev', 'expo prebuild --no-install --platform android', 'http://localhost:3000');
  assert.match(read('dev/android/app/build.gradle'), /applicationId 'app.goodcheck.radio.dev'/);
  assert.ok(
    existsSync(fromRoot('dev/android/app/src/main/res/drawable-xxxhdpi/notification_icon.png')),
  );
});

test("ML Kit's usage reports have no way out", () => {
  const manifest = read(APP, 'android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/);
});

for (const platform of ['android', 'ios']) {
  test(`${platform} links our modules, and neither Firebase nor other analytics`, () => {
    const libraries = linked(APP, platform);
    assert.ok(libraries.opus && libraries.handset);
    assert.deepEqual(linked('dev', platform), libraries);

    const buildFiles = [...Object.values(libraries), fromRoot(APP)].flatMap((cwd) =>
      globSync(['*.podspec', '{ios,apple}/{*.podspec,Podfile}', 'android/{,app/}*.{gradle,kts}'], {
        cwd,
        absolute: true,
      }),
    );
    assert.ok(buildFiles.length >= Object.keys(libraries).length);
    assert.deepEqual(
      buildFiles.filter((file) =>
        /firebase|analytics|measurement|crashlytics|sentry/i.test(readFileSync(file, 'utf8')),
      ),
      [],
    );
  });

  test(`the ${platform} bundle exports, with the phone's adapters and none of the web's`, () => {
    const folder = `.cache/bundles/${platform}`;
    npx(
      APP,
      `expo export --platform ${platform} --no-bytecode --max-workers 2 --output-dir ${folder}`,
    );
    const [file] = globSync('_expo/**/*.js', { cwd: fromRoot(APP, folder) });
    const bundle = read(APP, folder, file);
    const has = (text) => bundle.includes(text);
    assert.ok([SERVER, 'requestTick', 'allowBluetoothHFP'].every(has));
    assert.deepEqual(['WebAssembly.instantiate', 'audioWorklet.addModule'].filter(has), []);
  });
}
