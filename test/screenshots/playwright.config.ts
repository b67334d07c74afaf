import { defineConfig, type Project, type ViewportSize } from '@playwright/test';
import baseConfig from '../../playwright.config';

const APPEARANCES = {
  light: { colorScheme: 'light', locale: 'en-GB' },
  dark: { colorScheme: 'dark', locale: 'en-GB' },
  ar: { colorScheme: 'light', locale: 'ar' },
} as const;

export const SMALL_PHONE = { width: 320, height: 640 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

/** Text at 200%: the preview takes its font scale from the browser's default font size of 16 px. */
export function createLargeTextProject(locale: string, viewport: ViewportSize): Project {
  const args = ['--blink-settings=defaultFontSize=32'];
  return {
    name: `large-${locale}-${viewport.width}`,
    use: { locale, viewport, launchOptions: { ...baseConfig.use?.launchOptions, args } },
  };
}

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: `../../${baseConfig.outputDir}`,
  fullyParallel: true,
  projects: [
    ...Object.entries(APPEARANCES).flatMap(([name, appearance]) =>
      [SMALL_PHONE, PHONE, TABLET].map((viewport) => ({
        name: `${name}-${viewport.width}`,
        use: { ...appearance, viewport },
      })),
    ),
    createLargeTextProject('en', SMALL_PHONE),
    createLargeTextProject('en', PHONE),
  ],
});
