import { createGuestScope, findEntryId, getDictionary } from '../../../test/testDatabases';
import { setFavourite } from '../../database/favourites';
import { loadFavouriteEntries } from '../../screens/Favourites/loadFavouriteEntries';

async function loadFirstTwo() {
  const scope = await createGuestScope();
  for (const [index, lemma] of ['Apfel', 'Hund', 'Zeitung'].entries()) {
    await setFavourite(scope, { entryId: await findEntryId(lemma), isStarred: true }, index);
  }
  const languages = { translationLanguage: 'en', interfaceLanguage: 'en' } as const;
  return loadFavouriteEntries(
    { scope, dictionary: await getDictionary(), languages, nowMs: 0 },
    'alphabetical',
    2,
  );
}

test('the first page is taken after sorting all favourites', async () => {
  expect(await loadFirstTwo()).toMatchObject({
    items: [{ entry: { lemma: 'Apfel' } }, { entry: { lemma: 'Hund' } }],
    hasMore: true,
  });
});

test('the askable count includes favourites beyond the page', async () => {
  expect((await loadFirstTwo()).askableCount).toBe(3);
});
