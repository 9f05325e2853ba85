import { basename } from 'node:path';
import { fonts } from '../../src/theme';
import { filesUnder, readCode, readPlist, readText } from './support/files';

interface PrivacyManifest {
  NSPrivacyTracking: boolean;
  NSPrivacyCollectedDataTypes: { NSPrivacyCollectedDataType: string }[];
  NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPIType: string }[];
}

describe('Info.plist', () => {
  const info = readPlist<Record<string, unknown>>('ios/Ambledoro/Info.plist');

  test('has the usage texts that the docs give a reason for, each in our own words', () => {
    const keys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
    const documented = readText('docs/phone-builds.md').match(/(?<=^\| iOS +\| `)NS\w+/gm);
    expect(keys.sort()).toEqual(documented?.sort());
    for (const key of keys) expect(info[key]).toMatch(/^Ambledoro .{30,}\.$/);
  });

  test('has a usage text for the one permission handler that is compiled in', () => {
    expect(readCode('ios/Podfile')).toContain("setup_permissions(['Camera'])");
    expect(info).toHaveProperty('NSCameraUsageDescription');
  });

  test.each(['UIBackgroundModes', 'CFBundleURLTypes', 'LSApplicationQueriesSchemes'])(
    'has no %s',
    key => expect(info).not.toHaveProperty(key),
  );

  test('opens on the splash, follows the system theme and turns for pad mode', () => {
    expect(info).toMatchObject({
      CFBundleDisplayName: 'Ambledoro',
      UILaunchStoryboardName: 'BootSplash',
      UIUserInterfaceStyle: 'Automatic',
      UIViewControllerBasedStatusBarAppearance: false,
      UISupportedInterfaceOrientations: ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map(
        side => `UIInterfaceOrientation${side}`,
      ),
    });
  });

  test("hands the scene to Expo's delegate", () => {
    const source = readCode('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
    expect(info.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      source.match(/@objc\((\w+)\)/)![1],
    );
  });

  test("registers the theme's fonts and the icon font", () => {
    const iconFonts = filesUnder(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      /\.ttf$/,
    );
    expect(info.UIAppFonts).toEqual([
      ...Object.values(fonts).map(family => `${family}.ttf`),
      ...iconFonts.map(file => basename(file)),
    ]);
  });
});

test('the entitlements are HealthKit and time-sensitive alerts, with no background delivery', () => {
  expect(readPlist('ios/Ambledoro/Ambledoro.entitlements')).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

describe('the privacy manifest', () => {
  const privacy = readPlist<PrivacyManifest>('ios/Ambledoro/PrivacyInfo.xcprivacy');

  test('declares crash reports alone, and no tracking', () => {
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(
      privacy.NSPrivacyCollectedDataTypes.map(each => each.NSPrivacyCollectedDataType),
    ).toEqual(
      ['CrashData', 'OtherDiagnosticData'].map(type => `NSPrivacyCollectedDataType${type}`),
    );
  });

  test.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'gives a reason for the %s calls that linked libraries make',
    category => {
      expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
      });
    },
  );
});
