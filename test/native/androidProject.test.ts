import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  attributes,
  elements,
  filesUnder,
  fromRoot,
  readCode,
  readText,
  readXml,
  root,
} from './support/files';

const kotlin = (name: string): string =>
  readCode(`android/app/src/main/java/app/ambledoro/${name}.kt`);

describe('Gradle', () => {
  const appBuild = readCode('android/app/build.gradle');

  test('builds our id and version', async () => {
    expect(await AndroidConfig.Package.getApplicationIdAsync(root)).toBe('app.ambledoro');
    expect(appBuild).toContain(`versionName '${version}'`);
  });

  test("uses Hermes and the New Architecture, from Health Connect's minimum version", () => {
    const lines = AndroidConfig.Properties.parsePropertiesFile(
      readText('android/gradle.properties'),
    );
    const properties = lines.filter(line => line.type === 'property');
    expect(Object.fromEntries(properties.map(({ key, value }) => [key, value]))).toMatchObject({
      'android.minSdkVersion': '26',
      hermesEnabled: 'true',
      newArchEnabled: 'true',
    });
  });

  test("finds Notifee's core", () => {
    const repository = readCode('android/build.gradle').match(/uri\('(.*notifee.*)'\)/)?.[1];
    expect(existsSync(fromRoot(`android/${repository}/app/notifee/core`))).toBe(true);
  });

  test('packs the fonts', () => {
    expect(appBuild).toContain("from new File(projectRoot, 'assets/fonts')");
    expect(appBuild).toContain('preBuild.dependsOn(copyFonts)');
    expect(appBuild).toContain('assets.srcDir(fontAssets)');
  });

  test('packs each sound as a raw resource, under the name that its channel gives', () => {
    expect(appBuild).toMatch(/'assets\/sounds'\)\s+into new File\(soundResources, 'raw'\)/);
    expect(appBuild).toContain('preBuild.dependsOn(copySounds)');
    expect(appBuild).toContain('res.srcDir(soundResources)');
    const named = readCode('adapters/phone/notifications/posting.ts').match(
      /(?<=sound: ')(?!default)[a-z_]+(?=')/g,
    );
    expect(named!.map(name => `assets/sounds/${name}.wav`).sort()).toEqual(
      filesUnder('assets/sounds', /./).sort(),
    );
  });

  test('signs a release from settings, and never with the debug key', () => {
    expect(appBuild.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
    for (const secret of ['storePassword', 'keyAlias', 'keyPassword']) {
      expect(appBuild).toContain(`${secret} signingSetting(`);
    }
  });

  test('reads the Bugsnag key from .env, and defines it without one', () => {
    expect(appBuild).toMatch(/apply from: .*dotenv\.gradle/);
    expect(appBuild).toMatch(/buildConfigField 'String', 'BUGSNAG_API_KEY', .*\?: ''/);
  });
});

describe('Kotlin', () => {
  test('has each class that the manifest names', () => {
    const manifest = readXml('android/app/src/main/AndroidManifest.xml');
    expect.hasAssertions();
    for (const entry of ['application', 'activity'].flatMap(tag => elements(manifest, tag))) {
      const name = attributes(entry)['android:name']!.slice(1);
      expect(kotlin(name)).toContain(`class ${name} :`);
    }
  });

  test('mounts the registered root, with the listeners of the Expo modules', () => {
    expect(kotlin('MainActivity')).toContain(`getMainComponentName(): String = "${appName}"`);
    expect(kotlin('MainActivity')).toContain('ReactActivityDelegateWrapper(');
  });

  test('sets up the splash and fragment restoration before the activity is created', () => {
    const [beforeCreation] = kotlin('MainActivity').split('super.onCreate(');
    expect(beforeCreation).toContain('fragmentFactory = RNScreensFragmentFactory()');
    expect(beforeCreation).toContain('RNBootSplash.init(this, R.style.BootTheme)');
  });

  test('starts Bugsnag only with a key, and with no sessions, trail or id', () => {
    expect(kotlin('MainApplication')).toMatch(/startCrashReports\(this\)\s+loadReactNative/);
    const beforeStart = kotlin('CrashReports').match(/[\s\S]*(?=Bugsnag\.start\()/)?.[0];
    expect(beforeStart).toContain('if (BuildConfig.BUGSNAG_API_KEY.isEmpty()) return');
    expect(beforeStart).toContain('autoTrackSessions = false');
    expect(beforeStart).toContain('enabledBreadcrumbTypes = emptySet()');
    expect(beforeStart).toContain('generateAnonymousId = false');
    expect(beforeStart).toContain('telemetry = emptySet()');
  });

  test('registers the step counter under the name and methods that its adapter calls', () => {
    const module = kotlin('steps/StepCounterModule');
    const adapter = readCode('adapters/phone/steps/stepCounter.ts');
    const contract = adapter.match(/extends TurboModule \{[^}]*/)![0];

    expect(kotlin('MainApplication')).toContain('add(StepCounterPackage())');
    expect(kotlin('steps/StepCounterPackage')).toContain('isTurboModule = false');
    expect(adapter).toContain(`'${module.match(/const val NAME = "(\w+)"/)![1]}'`);
    expect(module.match(/(?<=@ReactMethod\s+fun )\w+/g)!.sort()).toEqual(
      contract.match(/\w+(?=\()/g)!.sort(),
    );
  });
});
