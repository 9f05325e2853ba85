/** Components and phone adapters run once as each phone. `*.ios.test.ts` runs only as iOS. */
const phone = (platform, otherPlatform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/{adapters,test}/phone/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
  transform: { '\\.(riv|wav)$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  // Its CommonJS build crashes under Reanimated.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|react-navigation|expo|gorhom|shopify|nanoid))',
  ],
});

module.exports = {
  // No test is timed. This only stops one that hangs.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'core',
      testMatch: ['<rootDir>/{src,dev,scripts,adapters/browser}/**/*.test.ts'],
    },
    phone('ios', 'android'),
    phone('android', 'ios'),
    { displayName: 'native', testMatch: ['<rootDir>/test/native/**/*.test.ts'] },
  ],
};
