const { BUILD_SETTING_NAMES } = require('./buildSettings.config');

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ...(api.env('test')
      ? []
      : [['transform-inline-environment-variables', { include: BUILD_SETTING_NAMES }]]),
    // The worklets plugin must be listed last.
    'react-native-worklets/plugin',
  ],
});
