import { existsSync, readFileSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { FONTS } from '../../../src/theme';

const FONT_FILES = Object.values(FONTS).map(font => `${font}.ttf`);
const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const readAppFile = path => readFileSync(`ios/Mendstep/${path}`, 'utf8');

const readPurposeStrings = language => {
  const matches = readAppFile(`${language}.lproj/InfoPlist.strings`).matchAll(
    /^"(\w+)" = "(.+)";$/gm,
  );
  return Object.fromEntries(Array.from(matches, ([, key, text]) => [key, text]));
};

const info = plist.parse(readAppFile('Info.plist'));
const project = xcode.project('ios/Mendstep.xcodeproj/project.pbxproj').parseSync();

test('declares exactly the purposes that the app uses', () => {
  expect(
    Object.keys(info)
      .filter(key => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(PURPOSE_KEYS);
});

test.each(['en', 'es'])('has every purpose string in %s', language => {
  expect(Object.keys(readPurposeStrings(language)).sort()).toEqual(PURPOSE_KEYS);
});

test('falls back to the English purpose strings', () => {
  expect(info).toMatchObject(readPurposeStrings('en'));
});

test('keeps call audio running in the background', () => {
  expect(info.UIBackgroundModes).toEqual(['audio']);
});

test('allows cleartext traffic only on the local network', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('opens mendstep:// links', () => {
  expect(info.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['mendstep'] }]);
});

test('takes the Bugsnag key from the build environment', () => {
  expect(info.bugsnag).toEqual({ apiKey: '$(BUGSNAG_API_KEY)' });
});

test('registers the text fonts and the icon font', () => {
  expect(new Set(info.UIAppFonts)).toEqual(new Set([...FONT_FILES, 'MaterialDesignIcons.ttf']));
});

test.each([
  ...FONT_FILES,
  `${info.UILaunchStoryboardName}.storyboard`,
  'InfoPlist.strings',
  'PrivacyInfo.xcprivacy',
])('copies %s into the app', fileName => {
  const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);
  expect(files.map(file => file.comment)).toContain(`${fileName} in Resources`);
});

test('references only files that exist', () => {
  const paths = Object.values(project.pbxFileReferenceSection())
    .filter(reference => reference.sourceTree === '"<group>"')
    .map(reference => reference.path.replaceAll('"', ''))
    // `pod install` generates the xcconfig files.
    .filter(path => !path.endsWith('.xcconfig'));
  expect(paths).toContain('Mendstep/AppDelegate.swift');
  expect(paths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
});

test.each([
  'Health',
  'CoarseLocation',
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'DeviceID',
])('declares %s as linked to the user and not used for tracking', dataType => {
  expect(
    plist.parse(readAppFile('PrivacyInfo.xcprivacy')).NSPrivacyCollectedDataTypes,
  ).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
    }),
  );
});
