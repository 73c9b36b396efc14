const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const tsx = require('tsx/cjs/api');

// Gradle and Xcode start Metro themselves, so no npm script can refresh the build configuration.
tsx.require('./tools/generate/index.ts', __filename);

// Metro drops no unused code, so the two libraries of which the app uses least are cut down.
const trimmed = new Map([
  ['valibot', tsx.require('./tools/metro/valibot.ts', __filename).trimmedValibot()],
  ['react-native-svg', require.resolve('./tools/metro/svg.js')],
]);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, trimmed.get(name) ?? name, platform),
  },
});
