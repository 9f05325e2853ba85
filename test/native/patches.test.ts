/** Each fails if its file in patches/ is dropped while the library still needs it. */
import { runExpo } from './support/expo';
import { readCode } from './support/files';

test("Health Connect's hours are read between instants, so that a flight loses no steps", () => {
  const source = readCode(
    'node_modules/react-native-health-connect/android/src/main/java/dev/matinzd/healthconnect/records/ReactStepsRecord.kt',
  );
  const filter = /return AggregateGroupByDurationRequest\([\s\S]*?timeRangeFilter = record\.(\w+)/;
  expect(source.match(filter)?.[1]).toBe('getTimeRangeFilter');
});

test("Android's word of a chosen share target can reach the app, and only the app", () => {
  const source = readCode(
    'node_modules/react-native-share/android/src/main/java/cl/json/social/TargetChosenReceiver.java',
  );
  expect(source).toMatch('intent.setPackage(');
  expect(source).not.toMatch('intent.setClass(');
});

test("Android's chime mixes with music, in a library that is built from its patched source", () => {
  expect(
    readCode('node_modules/expo-audio/android/src/main/java/expo/modules/audio/AudioModule.kt'),
  ).toMatch('var interruptionMode: InterruptionMode? = InterruptionMode.MIX_WITH_OTHERS');
  const linking = JSON.parse(
    runExpo('autolinking', ['resolve', '--json', '--platform', 'android']),
  );
  expect(linking.configuration.buildFromSource).toEqual(['expo-audio']);
});

test('iOS captures a card in 8-bit colour', () => {
  expect(readCode('node_modules/react-native-view-shot/ios/RNViewShot.mm')).toMatch(
    'preferredRange = UIGraphicsImageRendererFormatRangeStandard',
  );
});
