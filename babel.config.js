const { version } = require('@babel/runtime/package.json');

module.exports = {
  // Told no version, Babel assumes 7.0, and copies each newer helper into every file that uses it.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: version }]],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
