const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const PROJECT_ROOT = path.join(__dirname, '../..');

// The preview differs from a phone build only in its renderer.
module.exports = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  watchFolders: [PROJECT_ROOT],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  serializer: {getPolyfills: () => [], getModulesRunBeforeMainModule: () => []},
  reporter: {
    update: event =>
      event.type === 'bundling_error' && console.error(event.error.message),
  },
});
