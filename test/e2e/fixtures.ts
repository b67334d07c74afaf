import { test as baseTest, expect } from '@playwright/test';
import { FakeSpeech } from './fakeSpeech';

interface Fixtures {
  speech: FakeSpeech;
  uncaughtErrors: Error[];
}

/** Every test gets a fake German voice, and fails if the page throws an uncaught error. */
export const test = baseTest.extend<Fixtures>({
  speech: [async ({ page }, use) => use(await FakeSpeech.install(page)), { auto: true }],
  uncaughtErrors: [
    async ({ page }, use) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
