const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

// A browser has no system font scale, so the app's imports of these three get a simulated one.
// The pattern matches the specifiers that babel-preset-expo writes for react-native on the web.
const SCALED_MODULE_PATTERN = /^react-native-web\/.*\/(Text|TextInput|useWindowDimensions)$/;
const sourceDirectory = path.resolve(__dirname, '../src');

config.resolver.resolveRequest = (context, moduleName, platform) => {
  const scaledModuleName = SCALED_MODULE_PATTERN.exec(moduleName)?.[1];
  const specifier =
    scaledModuleName && context.originModulePath.startsWith(sourceDirectory)
      ? path.join(__dirname, 'fontScale', scaledModuleName)
      : moduleName;
  return context.resolveRequest(context, specifier, platform);
};

module.exports = config;
