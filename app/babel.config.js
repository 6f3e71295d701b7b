const runtime = require('@babel/runtime/package.json');

module.exports = {
  // Unless it is told the runtime's version, Babel copies its newer helpers into every file.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtime.version }]],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
