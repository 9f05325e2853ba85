const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('riv');

// A module runs when it is first used, so launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Paper asks for the entry that bundles the icon font, which the native projects already hold.
const icons = '@react-native-vector-icons/material-design-icons';
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === icons ? `${icons}/static` : name, platform);

module.exports = config;
