import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/findChromium';

const previewPort = process.env.PREVIEW_PORT ?? '5273';
// The preview's proxy and the server that sync.spec.ts starts both read this port.
process.env.SERVER_PORT ??= '8273';
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://127.0.0.1:${previewPort}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `test-results/${new URL(baseURL).port}`,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'npm run preview:built',
        url: baseURL,
        env: { PREVIEW_PORT: previewPort },
        timeout: 600_000,
      },
});
