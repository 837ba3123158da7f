import { XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { SOUNDS } from '../../src/lib/alarms/sounds';
import { PALETTES } from '../../src/theme/palettes';

// Generates both native projects in a temporary folder, as a build does first. Nothing is compiled.

const project = mkdtempSync(join(tmpdir(), 'native-'));
const [MAIN, IOS] = ['android/app/src/main', 'ios/BoatCaptainAssistant'];
const NO_KEYS = { GOOGLE_MAPS_ANDROID_KEY: '', GOOGLE_MAPS_IOS_KEY: ' ' };

const node = (script, args, cwd, keys = NO_KEYS) =>
  execFileSync(process.execPath, [require.resolve(script), ...args.split(' ')], {
    cwd,
    env: { ...process.env, ...keys, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
const expo = (args, keys) => node('expo/bin/cli', args, project, keys);
const autolinking = (args) => JSON.parse(node('expo/bin/autolinking', `${args} --json`, '.'));

const text = (file) => readFileSync(resolve(project, file), 'utf8');
const xml = (file) => XML.parseXMLAsync(text(file));
const plist = (file) => require('@expo/plist').default.parse(text(file));
const named = (elements, name) => elements.find(({ $ }) => ($['android:name'] ?? $.name) === name);
const MAPS_KEY = 'com.google.android.geo.API_KEY';

let manifest, info, linkedOnAndroid;

beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets/icons', 'assets/sounds'])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  expo('prebuild --no-install');
  ({ manifest } = await xml(`${MAIN}/AndroidManifest.xml`));
  info = plist(`${IOS}/Info.plist`);
  linkedOnAndroid = autolinking('react-native-config -p android').dependencies;
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  test('a release asks for these permissions and no others, counting the libraries’ own', async () => {
    const libraries = [
      ...autolinking('resolve -p android').modules.flatMap(({ projects }) => projects ?? []),
      ...Object.values(linkedOnAndroid).map(({ platforms }) => platforms.android),
    ]
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const manifests = [manifest, ...(await Promise.all(libraries.map(xml))).map((file) => file.manifest)];
    const declared = manifests.flatMap((each) => each['uses-permission'] ?? []).map(({ $ }) => $);
    const asked = new Set(declared.map(($) => $['android:name']));
    expect(asked).toContain('android.permission.CAMERA');
    for (const $ of declared) if ($['tools:node'] === 'remove') asked.delete($['android:name']);

    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('the exact-alarm permission that starts denied is asked for only up to Android 12', () => {
    const { $ } = named(manifest['uses-permission'], 'android.permission.SCHEDULE_EXACT_ALARM');
    expect($['android:maxSdkVersion']).toBe('32');
  });

  test('both kinds of backup rule leave out charts and the old phone’s alarms', async () => {
    const rulesFor = (name) => xml(`${MAIN}/res/${manifest.application[0].$[name].slice(1)}.xml`);
    const older = (await rulesFor('android:fullBackupContent'))['full-backup-content'];
    const newer = (await rulesFor('android:dataExtractionRules'))['data-extraction-rules'];
    for (const { include, exclude } of [older, ...newer['cloud-backup'], ...newer['device-transfer']]) {
      expect(include).toBeUndefined();
      expect(exclude.map(({ $ }) => $.domain)).toEqual(['file', 'sharedpref', 'sharedpref']);
      expect(exclude[0].$.path).toBe('charts/');
    }
  });

  test('starts black, with nothing pale under the navigation buttons', async () => {
    const { color } = (await xml(`${MAIN}/res/values/colors.xml`)).resources;
    const { item } = named((await xml(`${MAIN}/res/values/styles.xml`)).resources.style, 'AppTheme');
    expect(named(color, 'splashscreen_background')._).toBe(PALETTES.night.page);
    expect(named(color, 'activityBackground')._).toBe(PALETTES.night.page);
    expect(named(color, 'iconBackground')._).toBe(PALETTES.dark.page);
    expect(named(item, 'android:windowBackground')._).toBe('@color/activityBackground');
    expect(named(item, 'android:enforceNavigationBarContrast')._).toBe('false');
  });
});

describe('iOS', () => {
  test('may locate and play in the background, and nothing else', () => {
    expect(info.UIBackgroundModes).toEqual(['location', 'audio']);
  });

  test('starts in a scene, as Xcode 27 demands', () => {
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
    expect(text(`${IOS}/AppDelegate.swift`)).toContain('ExpoReactNativeFactoryProvider');
  });

  test('alarms are time-sensitive, and there is no push entitlement', () => {
    expect({ ...plist(`${IOS}/BoatCaptainAssistant.entitlements`) }).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('each purpose is in our own words, and the microphone is not one', () => {
    // The development launcher's own build step takes its local-network purpose out of a release.
    const purposes = Object.keys(info).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));
    expect(purposes.map((key) => key.slice(2, -'UsageDescription'.length)).sort()).toEqual([
      'Camera',
      'LocationAlways',
      'LocationAlwaysAndWhenInUse',
      'LocationWhenInUse',
      'Motion',
      'PhotoLibrary',
    ]);
    for (const key of purposes) expect(info[key]).not.toContain('PRODUCT_NAME');
  });

  test('starts black', () => {
    const { colors } = JSON.parse(
      text(`${IOS}/Images.xcassets/SplashScreenBackground.colorset/Contents.json`),
    );
    const { red, green, blue } = colors[0].color.components;
    expect([red, green, blue].map(Number)).toEqual([0, 0, 0]);
    expect(info.RCTRootViewBackgroundColor).toBe(0xff000000);
  });
});

test('every sound is in both apps, under the name that notifications ask for', () => {
  const files = SOUNDS.map((sound) => `${sound}.wav`).sort();
  expect(readdirSync(join(project, MAIN, 'res/raw')).sort()).toEqual(files);
  for (const file of files)
    expect(text(`${IOS}.xcodeproj/project.pbxproj`)).toContain(`${file} in Resources`);
});

test('the volume manager is linked on Android only', () => {
  expect(linkedOnAndroid).toHaveProperty(['react-native-volume-manager']);
  const { dependencies } = autolinking('react-native-config -p ios');
  expect(dependencies).toHaveProperty(['react-native-maps']);
  expect(dependencies).not.toHaveProperty(['react-native-volume-manager']);
});

test('neither updates nor push are set up', () => {
  const settings = manifest.application[0]['meta-data'];
  expect(named(settings, 'expo.modules.updates.ENABLED').$['android:value']).toBe('false');
  expect(named(settings, 'firebase_messaging_auto_init_enabled').$['android:value']).toBe('false');
  expect(text('android/app/build.gradle')).not.toContain('google-services');
  expect(plist(`${IOS}/Supporting/Expo.plist`).EXUpdatesEnabled).toBe(false);
});

describe('Google’s map', () => {
  test('is left out when there are no keys', () => {
    expect(named(manifest.application[0]['meta-data'], MAPS_KEY)).toBeUndefined();
    expect(info.GMSApiKey).toBeUndefined();
    expect(text('ios/Podfile')).not.toContain('Google');
  });

  test.each([
    { android: 'android-key', ios: undefined },
    { android: undefined, ios: 'ios-key' },
  ])('gets a key, and the app is told, platform by platform: %j', ({ android, ios }) => {
    const keys = { GOOGLE_MAPS_ANDROID_KEY: android ?? '', GOOGLE_MAPS_IOS_KEY: ios ?? ' ' };
    const { extra, _internal } = JSON.parse(expo('config --type introspect --json', keys));
    const settings = _internal.modResults.android.manifest.manifest.application[0]['meta-data'];
    expect(extra.googleMaps).toEqual({ android: !!android, ios: !!ios });
    expect(named(settings, MAPS_KEY)?.$['android:value']).toBe(android);
    expect(_internal.modResults.ios.infoPlist.GMSApiKey).toBe(ios);
  });
});
