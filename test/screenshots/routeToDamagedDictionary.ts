import { rm, writeFile } from 'node:fs/promises';
import { test, type Page } from '@playwright/test';
import { openNodeDatabase } from '@wortfarbe/dictionary-builder';

const HAS_LEMMA = 'id IN (SELECT id FROM entries WHERE lemma = ?)';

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
    await route.fulfill({ path: filePath });
    await rm(filePath);
  });
}
