const path = require('node:path');
const { transformSync } = require('esbuild');

/** Jest's transform for code that needs nothing of React Native's Babel preset, which is far slower. */
exports.process = (source, file) => {
  // Told that a file is .mjs, esbuild would misread the default export of each file that it imports.
  const { code, map } = transformSync(source, {
    loader: /\.tsx?$/.test(file) ? path.extname(file).slice(1) : 'js',
    format: 'cjs',
    supported: { 'dynamic-import': false },
    sourcemap: true,
  });
  return { code, map: { ...JSON.parse(map), sources: [file] } };
};
