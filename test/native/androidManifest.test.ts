import { attributes, elements, readCode, readText, readXml } from './support/files';
import { libraryManifests } from './support/libraryManifests';

const manifest = readXml('android/app/src/main/AndroidManifest.xml');

const nameOf = (element: Element): string => attributes(element)['android:name'] ?? '';
const names = (parent: Document | Element, tag: string): string[] =>
  elements(parent, tag).map(nameOf);

function declared(tag: string, name: string): Element {
  const element = elements(manifest, tag).find(candidate => nameOf(candidate) === name);
  if (!element) throw new Error(`The manifest has no <${tag}> named ${name}.`);
  return element;
}

describe('permissions', () => {
  const isRemoval = (element: Element): boolean => attributes(element)['tools:node'] === 'remove';
  const entries = elements(manifest, 'uses-permission');

  test('are exactly those that the docs give a reason for', () => {
    const asked = entries
      .filter(entry => !isRemoval(entry))
      .map(entry => nameOf(entry).replace('android.permission.', ''));
    const documented = readText('docs/phone-builds.md').match(
      /(?<=^\| Android +\| `)[\w.]+(?=` +\| \w)/gm,
    );
    expect(asked.sort()).toEqual(documented?.sort());
  });

  test('that libraries merge in are each listed or removed', async () => {
    const merged = (await libraryManifests()).flatMap(each => names(each, 'uses-permission'));
    const decided = entries.map(nameOf);
    expect(merged.filter(name => !decided.includes(name))).toEqual([]);
    expect(merged).toEqual(expect.arrayContaining(entries.filter(isRemoval).map(nameOf)));
  });

  test('to schedule exact alarms ends where USE_EXACT_ALARM takes over', () => {
    const entry = declared('uses-permission', 'android.permission.SCHEDULE_EXACT_ALARM');
    expect(attributes(entry)).toMatchObject({
      'android:maxSdkVersion': '32',
      'tools:node': 'replace',
    });
  });

  test.each(['BLUETOOTH', 'BLUETOOTH_ADMIN', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])(
    'include %s only up to Android 11',
    name => {
      expect(attributes(declared('uses-permission', `android.permission.${name}`))).toMatchObject({
        'android:maxSdkVersion': '30',
        'tools:node': 'replace',
      });
    },
  );

  test('to search for a pad disown the location', () => {
    const entry = declared('uses-permission', 'android.permission.BLUETOOTH_SCAN');
    expect(attributes(entry)['android:usesPermissionFlags']).toBe('neverForLocation');
  });

  test('for storage are not needed by the patched cropper', () => {
    const source = readCode(
      'node_modules/react-native-image-crop-picker/android/src/main/java/com/reactnative/ivpusic/imagepicker/ImageCropPicker.java',
    );
    const beforeCropping = source.match(/void openCropper\([\s\S]*?startCropping\(/)?.[0];
    expect(beforeCropping).not.toMatch('permissionsCheck');
  });
});

test.each(['camera', 'camera.autofocus', 'bluetooth', 'location', 'sensor.stepcounter'])(
  'a phone with no %s can install the app',
  hardware => {
    const feature = declared('uses-feature', `android.hardware.${hardware}`);
    expect(attributes(feature)['android:required']).toBe('false');
  },
);

test('the history is kept out of cloud backups, whatever a library declares', () => {
  expect(attributes(declared('application', '.MainApplication'))).toMatchObject({
    'android:allowBackup': 'false',
    'tools:replace': expect.stringContaining('android:allowBackup'),
  });
});

test('the main screen opens on the splash, and turns or changes theme without restarting', () => {
  const activity = declared('activity', '.MainActivity');
  const settings = attributes(activity);
  expect(names(activity, 'category')).toEqual(['android.intent.category.LAUNCHER']);
  expect(settings).toMatchObject({
    'android:exported': 'true',
    'android:launchMode': 'singleTask',
    'android:theme': '@style/BootTheme',
    'android:windowSoftInputMode': 'adjustResize',
  });
  expect(settings).not.toHaveProperty('android:screenOrientation');
  expect(settings['android:configChanges']?.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'uiMode']),
  );
});

test("Notifee's service runs as a health service", () => {
  expect(attributes(declared('service', 'app.notifee.core.ForegroundService'))).toMatchObject({
    'android:foregroundServiceType': 'health',
    'tools:replace': 'android:foregroundServiceType',
  });
});

describe("Health Connect's privacy link opens the privacy screen", () => {
  test('up to Android 13', () => {
    const activity = declared('activity', '.PrivacyActivity');
    expect(attributes(activity)['android:exported']).toBe('true');
    expect(names(activity, 'action')).toEqual([
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    ]);
  });

  test('from Android 14', () => {
    const alias = declared('activity-alias', '.ViewPermissionUsageActivity');
    expect(attributes(alias)).toMatchObject({
      'android:exported': 'true',
      'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      'android:targetActivity': '.PrivacyActivity',
    });
    expect(names(alias, 'action')).toEqual(['android.intent.action.VIEW_PERMISSION_USAGE']);
    expect(names(alias, 'category')).toEqual(['android.intent.category.HEALTH_PERMISSIONS']);
  });
});
