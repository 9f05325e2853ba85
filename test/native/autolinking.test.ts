import { linkedLibraries } from './support/linkedLibraries';

// A new entry here means native code that may bring permissions, usage texts or install steps.
const ON_BOTH = [
  '@bugsnag/react-native',
  '@dr.pogodin/react-native-fs',
  '@expo/dom-webview',
  '@expo/log-box',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  '@react-native-vector-icons/material-design-icons',
  'expo',
  'expo-asset',
  'expo-audio',
  'expo-constants',
  'expo-file-system',
  'expo-font',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-modules-core',
  'expo-sensors',
  'react-native-ble-manager',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-gesture-handler',
  'react-native-image-crop-picker',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-permissions',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-view-shot',
  'react-native-worklets',
  'rive-react-native',
];

const ON_ONE = {
  android: ['react-native-health-connect'],
  ios: [
    '@kingstinct/react-native-healthkit',
    '@react-native-healthkit/core',
    'expo-modules-jsi',
    'react-native-nitro-modules',
  ],
};

test.each(['android', 'ios'] as const)('%s links the expected libraries', platform => {
  const linked = new Set(linkedLibraries(platform).map(library => library.name));
  expect([...linked].sort()).toEqual([...ON_BOTH, ...ON_ONE[platform]].sort());
});
