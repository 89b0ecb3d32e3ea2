const { checkForRelease, inlineSettings } = require('./buildSettings.js');

module.exports = (api) => {
  if (api.env('production')) checkForRelease();
  return {
    plugins: [
      // zod uses `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      // Tests choose their server as they run.
      ...(api.env('test') ? [] : [inlineSettings]),
    ],
    presets: ['module:@react-native/babel-preset'],
  };
};
