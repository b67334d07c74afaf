import { defineConfig } from '@playwright/test';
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

/** Languages with tall scripts or long words, rendered at the smallest width only. */
const NARROW_LOCALES = ['hi', 'ja', 'ru', 'de'];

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
    ...NARROW_LOCALES.map((locale) => ({
      name: `${locale}-320`,
      use: { locale, viewport: VIEWPORTS[0] },
    })),
  ],
});
