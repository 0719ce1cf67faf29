import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {palettes} from '../../src/theme/palette';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/Rallykin';

// Without comments, so that a setting that is commented out counts as removed.
const read = path => readFileSync(path, 'utf8').replace(/<!--[^]*?-->|^\s*(\/\/|# ).*/gm, '');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);
const tags = (xml, name) => xml.match(new RegExp(`<${name}\\s[^>]*>`, 'g')) ?? [];
const attribute = (tag, name) => new RegExp(`android:${name}="([^"]*)"`).exec(tag)?.[1];

const permissionTags = xml => tags(xml, 'uses-permission[\\w-]*');
const permissionOf = tag => attribute(tag, 'name').replace('android.permission.', '');
const isRemoval = tag => tag.includes('tools:node="remove"');

/** Every string and boolean that this key holds, wherever it appears. */
function plistValues(plist, key) {
  const entry = new RegExp(`<key>${key}</key>\\s*(<array>[^]*?</array>|.*)`, 'g');
  return captures(plist, entry).flatMap(value =>
    /^<(true|false)\/>/.test(value) ? value === '<true/>' : captures(value, /<string>(.*?)</g),
  );
}

const manifest = read(`${ANDROID}/AndroidManifest.xml`);
const deviceAccess = read('src/services/calls/DeviceAccess.ts');
const callNotifications = read('src/services/calls/callNotifications.ts');

describe('Android', () => {
  const [application] = tags(manifest, 'application');
  const [activity] = tags(manifest, 'activity');
  const declared = permissionTags(manifest)
    .filter(tag => !isRemoval(tag))
    .map(permissionOf);

  test('declares the permissions that the app uses, and no others', () => {
    expect([...declared].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CAMERA',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    const asked = captures(deviceAccess, /PERMISSIONS\.ANDROID\.(\w+)/g);
    expect(declared).toEqual(expect.arrayContaining(asked));
  });

  test('declares or removes every permission that a library merges in', () => {
    const merged = Object.keys(dependencies).flatMap(library => {
      const folder = `node_modules/${library}/android/src/main`;
      return (existsSync(folder) ? readdirSync(folder) : [])
        .filter(file => file.startsWith('AndroidManifest'))
        .flatMap(file => permissionTags(read(`${folder}/${file}`)))
        .map(tag => ({library, permission: permissionOf(tag)}));
    });
    const decided = permissionTags(manifest).map(permissionOf);
    expect(merged).not.toEqual([]);
    expect(merged.filter(({permission}) => !decided.includes(permission))).toEqual([]);
  });

  test('has the service and the icon that keep a call going in the background', () => {
    const service = tags(manifest, 'service').find(
      tag => attribute(tag, 'name') === 'app.notifee.core.ForegroundService',
    );
    const [icon] = captures(callNotifications, /smallIcon: '(\w+)'/g);
    expect(attribute(service, 'foregroundServiceType')).toBe('camera|microphone');
    expect(readdirSync(`${ANDROID}/res/drawable`)).toContain(`${icon}.xml`);
  });

  test.each([
    'density',
    'fontScale',
    'fontWeightAdjustment',
    'keyboard',
    'locale',
    'navigation',
    'orientation',
    'screenLayout',
    'screenSize',
    'smallestScreenSize',
    'uiMode',
  ])('keeps its activity through a change of %s', change => {
    expect(attribute(activity, 'configChanges').split('|')).toContain(change);
  });

  test('turns with the phone, paints edge to edge and makes room for the keyboard', () => {
    expect(attribute(activity, 'screenOrientation')).toBeUndefined();
    expect(attribute(activity, 'windowSoftInputMode')).toBe('adjustResize');
    expect(read('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  test.each(['cloud-backup', 'device-transfer'])('keeps its data out of a %s', way => {
    expect(attribute(application, 'allowBackup')).toBe('false');
    expect(attribute(application, 'dataExtractionRules')).toBe('@xml/data_extraction_rules');
    const rules = read(`${ANDROID}/res/xml/data_extraction_rules.xml`).split(way)[1];
    expect(captures(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
    );
  });

  test('gives a release no cleartext traffic and no debug key', () => {
    const gradle = read('android/app/build.gradle');
    // React Native's Gradle plugin makes this false in a release.
    expect(attribute(application, 'usesCleartextTraffic')).toBe('${usesCleartextTraffic}');
    expect(gradle).not.toContain('usesCleartextTraffic');
    const [release] = captures(gradle, /buildTypes \{[^]*?release \{([^}]*)/g);
    expect(release).toContain("signingConfigs.findByName('release')");
    expect(release).not.toContain('debug');
  });

  test('asks Metro for the debug entry, and bundles index.js', () => {
    expect(read(`${ANDROID}/java/app/rallykin/MainApplication.kt`)).toContain(
      'jsMainModulePath = "dev/debugEntry"',
    );
    expect(existsSync('dev/debugEntry.js')).toBe(true);
    expect(read('android/app/build.gradle')).not.toContain('entryFile');
  });

  test('launches on the brand colour', () => {
    expect(attribute(activity, 'theme')).toBe('@style/LaunchTheme');
    expect(read(`${ANDROID}/res/values/colors.xml`)).toContain(`"brand">${palettes.light.brand}`);
    expect(read(`${ANDROID}/res/values-night/colors.xml`)).toContain(
      `"brand">${palettes.dark.brand}`,
    );
  });
});

describe('iOS', () => {
  const plist = read(`${IOS}/Info.plist`);
  const info = key => plistValues(plist, key);
  const privacy = key => plistValues(read(`${IOS}/PrivacyInfo.xcprivacy`), `NSPrivacy${key}`);
  const project = read('ios/Rallykin.xcodeproj/project.pbxproj');
  const appDelegate = read(`${IOS}/AppDelegate.swift`);

  test.each(['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibrary'])(
    'explains its use of the %s in one short sentence',
    use => {
      expect(info(`NS${use}UsageDescription`)[0]).toMatch(/^(\S+ ){4,19}\S+\.$/);
    },
  );

  test('builds a handler for each permission that the app asks for', () => {
    const [handlers] = captures(read('ios/Podfile'), /^setup_permissions\(%w\[(.*)\]\)/gm);
    expect(new Set(handlers.toUpperCase().split(' '))).toEqual(
      new Set(
        captures(deviceAccess, /PERMISSIONS\.IOS\.(\w+)/g).map(name => name.replaceAll('_', '')),
      ),
    );
  });

  test.each([
    ['UIBackgroundModes', 'audio'],
    ['UIAppFonts', 'Ionicons.ttf'],
    ['UILaunchStoryboardName', 'LaunchScreen'],
    ['UISupportedInterfaceOrientations', 'UIInterfaceOrientationPortrait'],
    ['UISupportedInterfaceOrientations', 'UIInterfaceOrientationLandscapeLeft'],
    ['UISupportedInterfaceOrientations', 'UIInterfaceOrientationLandscapeRight'],
    ['UIViewControllerBasedStatusBarAppearance', false],
    ['NSAllowsArbitraryLoads', false],
    ['NSAllowsLocalNetworking', false],
  ])('%s holds %s', (key, value) => {
    expect(info(key)).toContain(value);
  });

  test('starts in a scene', () => {
    expect(info('UISceneDelegateClassName')).toEqual(['$(PRODUCT_MODULE_NAME).SceneDelegate']);
    expect(appDelegate).toContain('class SceneDelegate');
  });

  test('keeps a call on the speaker as it connects', () => {
    expect(appDelegate).toMatch(/Mode\.videoChat[^]*RTCAudioSessionConfiguration\.setWebRTC/);
  });

  test('loads the debug entry and reaches local servers in a debug build only', () => {
    expect(appDelegate).toMatch(/#if DEBUG\n.*"dev\/debugEntry"\)\n#else\n.*"jsbundle"/);
    expect(captures(project, /ENTRY_FILE = dev\/debugEntry\.js;[^]*?name = (\w+)/g)).toEqual([
      'Debug',
    ]);
    expect(project).toMatch(/CONFIGURATION\\" = Debug .*NSAllowsLocalNetworking -bool YES/);
  });

  test('ships a privacy manifest that names its APIs and data, and tracks nobody', () => {
    expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
    for (const api of ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults']) {
      expect(privacy('AccessedAPIType')).toContain(`NSPrivacyAccessedAPICategory${api}`);
    }
    for (const data of ['Name', 'EmailAddress', 'Health', 'OtherUserContent']) {
      expect(privacy('CollectedDataType')).toContain(`NSPrivacyCollectedDataType${data}`);
    }
    expect(privacy('Tracking')).toEqual([false]);
    expect(privacy('CollectedDataTypeTracking')).not.toContain(true);
  });

  test('has an icon of 1024 pixels with no alpha channel', () => {
    const png = readFileSync(`${IOS}/Images.xcassets/AppIcon.appiconset/light.png`);
    const RGB = 2;
    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, RGB]);
  });
});
