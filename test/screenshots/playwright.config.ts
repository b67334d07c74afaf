import { defineConfig } from '@playwright/test';
import { LANGUAGES } from '@wortfarbe/dictionary';
import baseConfig from '../../playwright.config';

const APPEARANCES = {
  light: { colorScheme: 'light', locale: 'en-GB' },
  dark: { colorScheme: 'dark', locale: 'en-GB' },
  ar: { colorScheme: 'light', locale: 'ar' },
} as const;

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
] as const;

const [SMALL_PHONE, PHONE] = VIEWPORTS;

/** The preview takes its font scale from the browser's default font size of 16 px. */
const LARGE_TEXT_OPTIONS = {
  launchOptions: {
    ...baseConfig.use?.launchOptions,
    args: ['--blink-settings=defaultFontSize=32'],
  },
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: `../../${baseConfig.outputDir}`,
  fullyParallel: true,
  projects: [
    ...Object.entries(APPEARANCES).flatMap(([name, appearance]) =>
      VIEWPORTS.map((viewport) => ({
        name: `${name}-${viewport.width}`,
        use: { ...appearance, viewport },
      })),
    ),
    ...LANGUAGES.filter((language) => language !== 'en' && language !== 'ar').map((locale) => ({
      name: `${locale}-320`,
      use: { locale, viewport: SMALL_PHONE },
    })),
    ...LANGUAGES.map((locale) => ({
      name: `large-${locale}-320`,
      use: { ...LARGE_TEXT_OPTIONS, locale, viewport: SMALL_PHONE },
    })),
    { name: 'large-en-390', use: { ...LARGE_TEXT_OPTIONS, viewport: PHONE } },
  ],
});
