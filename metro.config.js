const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const tsx = require('tsx/cjs/api');

// Gradle and Xcode start Metro themselves, so no npm script can refresh the build configuration.
tsx.require('./tools/generate/index.ts', __filename);

// Metro drops no unused code, so the libraries of which the app uses least are cut down.
const { trim } = tsx.require('./tools/metro/trim.ts', __filename);
const trimmed = new Map([
  ['valibot', trim('valibot')],
  ['react-i18next', trim('react-i18next')],
  ['react-native-svg', require.resolve('./tools/metro/svg.js')],
]);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, trimmed.get(name) ?? name, platform),
  },
});
