/** Stands in for react-native-config: a build with no .env file, until a test sets a key. */
export const fakeConfig: { BUGSNAG_API_KEY?: string } = {};

export default fakeConfig;
