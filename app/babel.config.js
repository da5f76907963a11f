const path = require('node:path');
const {readSettings} = require('./settings');

/** Writes the settings in place of the names that src/services/buildSettings.ts reads. */
function inlineSettings() {
  const {serverUrl, sentryDsn, androidMapKey} = readSettings();
  const values = {
    STEKA_SERVER_URL: serverUrl,
    STEKA_SENTRY_DSN: sentryDsn,
    STEKA_ANDROID_MAP_KEY: androidMapKey,
  };
  Object.assign(process.env, values);
  return [
    'transform-inline-environment-variables',
    {include: Object.keys(values)},
  ];
}

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ...(api.env('test')
      ? ['@babel/plugin-transform-dynamic-import']
      : [inlineSettings()]),
    ...(api.env('production') ? ['transform-remove-console'] : []),
  ],
  overrides: [
    {
      exclude: file => file?.includes('node_modules'),
      plugins: [
        [
          'module-resolver',
          {root: [path.join(__dirname, 'src')], extensions: ['.ts', '.tsx']},
        ],
      ],
    },
  ],
});
