import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import { FONTS } from '../../../src/theme';

const MAIN_DIRECTORY = 'android/app/src/main';

const parseXml = path =>
  new DOMParser().parseFromString(readFileSync(`${MAIN_DIRECTORY}/${path}`, 'utf8'), 'text/xml');

const findElements = (parent, tagName) => Array.from(parent.getElementsByTagName(tagName));

const listAttributes = (parent, tagName, attribute = 'android:name') =>
  findElements(parent, tagName).map(element => element.getAttribute(attribute));

const manifest = parseXml('AndroidManifest.xml');
const [application] = findElements(manifest, 'application');
const [queries] = findElements(manifest, 'queries');

test('requests exactly the permissions that the app uses', () => {
  const permissions = findElements(manifest, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') !== 'remove')
    .map(element => element.getAttribute('android:name').replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'CAMERA',
    'CHANGE_NETWORK_STATE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'WAKE_LOCK',
  ]);
});

test.each(['camera', 'microphone', 'location'])('does not require %s hardware', hardware => {
  const feature = findElements(manifest, 'uses-feature').find(
    element => element.getAttribute('android:name') === `android.hardware.${hardware}`,
  );
  expect(feature.getAttribute('android:required')).toBe('false');
});

test('can find a speech engine', () => {
  expect(listAttributes(queries, 'action')).toContain('android.intent.action.TTS_SERVICE');
});

test('can find the dialer and the SMS app', () => {
  expect(listAttributes(queries, 'data', 'android:scheme')).toEqual(['tel', 'sms']);
});

test('opens mendstep:// links', () => {
  expect(listAttributes(application, 'data', 'android:scheme')).toEqual(['mendstep']);
});

test('disables backup', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', section => {
  const resource = application.getAttribute('android:dataExtractionRules').replace('@', '');
  const [rules] = findElements(parseXml(`res/${resource}.xml`), section);
  expect(listAttributes(rules, 'exclude', 'domain')).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

test('leaves cleartext traffic to the build type', () => {
  expect(application.getAttribute('android:usesCleartextTraffic')).toBe('${usesCleartextTraffic}');
});

test('signs only debug builds with the debug key', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8').match(/signingConfigs\.\S+/g)).toEqual([
    'signingConfigs.debug',
    'signingConfigs.findByName("release")',
  ]);
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'has its icons and splash logo at %s',
  density => {
    expect(readdirSync(`${MAIN_DIRECTORY}/res/mipmap-${density}`)).toEqual([
      'ic_launcher.png',
      'ic_launcher_foreground.png',
    ]);
    expect(existsSync(`${MAIN_DIRECTORY}/res/drawable-${density}/bootsplash_logo.png`)).toBe(true);
  },
);

test.each(Object.values(FONTS))('bundles the current %s', font => {
  const bundledFont = readFileSync(`${MAIN_DIRECTORY}/assets/fonts/${font}.ttf`);
  expect(bundledFont.equals(readFileSync(`src/assets/fonts/${font}.ttf`))).toBe(true);
});
