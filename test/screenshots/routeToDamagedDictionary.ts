import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test, type Page } from '@playwright/test';
import { openNodeDatabase } from '@wortfarbe/dictionary-builder';

const HAS_LEMMA = 'id IN (SELECT id FROM entries WHERE lemma = ?)';

/** Resolves to a URL that returns `body`, which is too large for `route.fulfill`. */
async function serveOnce(body: Buffer): Promise<string> {
  const server = createServer((_request, response) => response.end(body, () => server.close()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Serves a dictionary in which Search lists both lemmas, but neither entry can be loaded. */
export async function routeToDamagedDictionary(
  page: Page,
  { missingLemma, unreadableLemma }: { missingLemma: string; unreadableLemma: string },
): Promise<void> {
  await page.route('**/*.sqlite', async (route) => {
    const filePath = test.info().outputPath('dictionary.sqlite');
    await writeFile(filePath, await (await route.fetch()).body());
    const dictionary = openNodeDatabase(filePath);
    await dictionary.executeBatch([
      { sql: `DELETE FROM entry_details WHERE ${HAS_LEMMA}`, parameters: [missingLemma] },
      {
        sql: `UPDATE entry_details SET annotations = '{' WHERE ${HAS_LEMMA}`,
        parameters: [unreadableLemma],
      },
    ]);
    await dictionary.close();
    await route.continue({ url: await serveOnce(await readFile(filePath)) });
    await rm(filePath);
  });
}
