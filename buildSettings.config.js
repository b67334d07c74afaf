/** The environment variables that Babel inlines into src/services/native/buildSettings.ts. */
exports.BUILD_SETTING_NAMES = [
  'WORTFARBE_API_BASE_URL',
  'WORTFARBE_GOOGLE_WEB_CLIENT_ID',
  'WORTFARBE_GOOGLE_IOS_CLIENT_ID',
  'WORTFARBE_APPLE_SERVICES_ID',
  'WORTFARBE_APPLE_REDIRECT_URI',
];
