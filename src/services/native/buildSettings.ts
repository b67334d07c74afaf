/**
 * Babel replaces each `process.env.WORTFARBE_*` with its value at bundle time
 * (docs/phone-builds.md). An unset or empty variable is undefined.
 */
export const buildSettings = {
  apiBaseUrl: process.env.WORTFARBE_API_BASE_URL || undefined,
  googleWebClientId: process.env.WORTFARBE_GOOGLE_WEB_CLIENT_ID || undefined,
  googleIosClientId: process.env.WORTFARBE_GOOGLE_IOS_CLIENT_ID || undefined,
  appleServicesId: process.env.WORTFARBE_APPLE_SERVICES_ID || undefined,
  appleRedirectUri: process.env.WORTFARBE_APPLE_REDIRECT_URI || undefined,
};

export type BuildSettings = typeof buildSettings;
