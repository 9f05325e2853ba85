import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { PHOTO_FOLDER } from '../../adapters/common/photoPath';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { darkTheme, fonts, lightTheme } from '../../src/theme';
import {
  attributes,
  elements,
  filesUnder,
  fromRoot,
  readCode,
  readText,
  readXml,
} from './support/files';
import { buildSettings, filesInPhase } from './support/xcodeProject';

const APP = 'ios/Ambledoro';

describe('the Xcode project', () => {
  test.each(['Debug', 'Release'])('builds %s with our id, version and entitlements', name => {
    expect(buildSettings(name)).toMatchObject({
      ASSETCATALOG_COMPILER_APPICON_NAME: 'AppIcon',
      CODE_SIGN_ENTITLEMENTS: 'Ambledoro/Ambledoro.entitlements',
      INFOPLIST_FILE: 'Ambledoro/Info.plist',
      MARKETING_VERSION: version,
      PRODUCT_BUNDLE_IDENTIFIER: 'app.ambledoro',
      SWIFT_OBJC_BRIDGING_HEADER: 'Ambledoro/Ambledoro-Bridging-Header.h',
    });
  });

  test.each(['Debug', 'Release'])('builds %s for the oldest iOS that Expo allows', name => {
    const oldest = readText('node_modules/expo/Expo.podspec').match(/:ios => '([\d.]+)'/)![1];
    expect(buildSettings(name).IPHONEOS_DEPLOYMENT_TARGET).toBe(oldest);
    expect(readCode('ios/Podfile')).toContain(`platform :ios, '${oldest}'`);
  });

  test('compiles every Swift file', () => {
    expect(filesInPhase('Sources').sort()).toEqual(filesUnder(APP, /\.swift$/).sort());
  });

  test('packs the images, the splash, the privacy manifest, the fonts and the sounds', () => {
    const packed = filesInPhase('Resources');
    expect(packed.filter(file => !existsSync(fromRoot(file)))).toEqual([]);
    expect(packed).toEqual(
      expect.arrayContaining([
        `${APP}/Images.xcassets`,
        `${APP}/BootSplash.storyboard`,
        `${APP}/PrivacyInfo.xcprivacy`,
        ...Object.values(fonts).map(family => `assets/fonts/${family}.ttf`),
        ...filesUnder('assets/sounds', /\.wav$/),
      ]),
    );
  });
});

describe('the asset catalog', () => {
  interface Contents {
    images: { filename: string }[];
    colors: { color: { components: Record<'red' | 'green' | 'blue', string> } }[];
  }
  const contents = (set: string): Contents =>
    JSON.parse(readText(`${APP}/Images.xcassets/${set}/Contents.json`));
  const images = (set: string) =>
    Promise.all(
      contents(set).images.map(({ filename }) =>
        sharp(fromRoot(`${APP}/Images.xcassets/${set}/${filename}`)).metadata(),
      ),
    );
  const usedBySplash = (tag: string): Record<string, string> =>
    attributes(elements(readXml(`${APP}/BootSplash.storyboard`), tag)[0]!);

  test('has an icon that the App Store accepts', async () => {
    expect(await images('AppIcon.appiconset')).toMatchObject([
      { width: 1024, height: 1024, hasAlpha: false },
    ]);
  });

  test("has the splash's logo at each scale", async () => {
    const { name, width } = usedBySplash('image');
    expect(await images(`${name}.imageset`)).toMatchObject(
      [1, 2, 3].map(scale => ({ width: Number(width) * scale })),
    );
  });

  test("has the splash's background in both themes", () => {
    const colors = contents(`${usedBySplash('namedColor').name}.colorset`)
      .colors.map(({ color }) => color.components)
      .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));
    expect(colors).toEqual([lightTheme.background, darkTheme.background]);
  });
});

describe('Swift', () => {
  const appDelegate = readCode(`${APP}/AppDelegate.swift`);

  test('gives the scene delegate the registered root', () => {
    expect(appDelegate).toContain('AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(appDelegate).toContain(`reactNativeFactoryModuleName: String { "${appName}" }`);
  });

  test('holds the splash until JavaScript hides it', () => {
    expect(appDelegate).toContain('RNBootSplash.initWithStoryboard("BootSplash"');
  });

  test("keeps the store's folder and the photo's out of iCloud", () => {
    expect(appDelegate).toContain('excludeDataFromBackup()');
    const source = readCode(`${APP}/BackupExclusion.swift`);
    expect(source).toContain('URL.applicationSupportDirectory');
    expect(source).toContain(`URL.documentsDirectory.appending(path: "${PHOTO_FOLDER}")`);
    expect(source).toMatch(/isExcludedFromBackup = true[\s\S]*setResourceValues/);
  });

  test('drops the cached time zone when it may have changed', () => {
    expect(appDelegate).toContain('followSystemTimeZone()');
    expect(readCode(`${APP}/SystemTimeZone.swift`)).toMatch(
      /NSSystemTimeZoneDidChange[\s\S]*willEnterForeground[\s\S]*resetSystemTimeZone\(\)/,
    );
  });

  test('starts Bugsnag only with a key, and with no sessions, trail or id', () => {
    expect(appDelegate).toContain('startCrashReports()');
    expect(readCode(`${APP}/Ambledoro-Bridging-Header.h`)).toContain('#import "RNCConfig.h"');
    const source = readCode(`${APP}/CrashReports.swift`);
    const beforeStart = source.match(/[\s\S]*(?=Bugsnag\.start\()/)?.[0];
    expect(beforeStart).toContain('"BUGSNAG_API_KEY"), !apiKey.isEmpty else { return }');
    expect(beforeStart).toContain('autoTrackSessions = false');
    expect(beforeStart).toContain('enabledBreadcrumbTypes = []');
    expect(beforeStart).toContain('telemetry = []');
    expect(beforeStart).toContain('event.device.id = nil');
    expect(beforeStart).toContain('event.setUser(nil, withEmail: nil, andName: nil)');
  });
});
