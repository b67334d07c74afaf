import { defineConfig } from '@playwright/test';
import { LANGUAGES } from '@wortfarbe/dictionary';
import screenshotsConfig, { createLargeTextProject, SMALL_PHONE } from './playwright.config';

export default defineConfig({
  ...screenshotsConfig,
  projects: LANGUAGES.flatMap((locale) => [
    { name: `${locale}-${SMALL_PHONE.width}`, use: { locale, viewport: SMALL_PHONE } },
    createLargeTextProject(locale, SMALL_PHONE),
  ]),
});
