const { getDefaultConfig } = require('@react-native/metro-config');
const tsx = require('tsx/cjs/api');

// Gradle and Xcode start Metro themselves, so no npm script can refresh the build configuration.
tsx.require('./tools/generate/index.ts', __filename);

module.exports = getDefaultConfig(__dirname);
