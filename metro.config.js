const { getDefaultConfig } = require('@react-native/metro-config');

// Gradle and Xcode start Metro themselves, so no npm script can refresh the build configuration.
require('tsx/cjs/api').require('./tools/generate/index.ts', __filename);

module.exports = getDefaultConfig(__dirname);
