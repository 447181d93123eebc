const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

/** The preview's only substitution is its renderer. */
function resolveRequest(context, moduleName, platform) {
  const rendererModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest({ ...context, preferNativePlatform: false }, rendererModuleName, platform);
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
