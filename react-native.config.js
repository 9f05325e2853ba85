module.exports = {
  dependencies: {
    // Only HealthKit is built on Nitro.
    'react-native-nitro-modules': { platforms: { android: null } },
  },
};
