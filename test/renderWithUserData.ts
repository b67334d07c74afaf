import type { UserScope } from '../src/database/userScope';
import { setFavourite } from '../src/database/favourites';
import { createTestServices, type TestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { createGuestScope, findEntryId } from './testDatabases';

/** Renders the app on a user database that `arrange` has filled. */
export async function renderWithUserData(
  arrange: (scope: UserScope) => Promise<unknown>,
): Promise<TestServices> {
  const scope = await createGuestScope();
  await arrange(scope);
  return renderApp(createTestServices({ openUserDatabase: async () => scope.database }));
}

/** Renders the app with `lemmas` starred in this order. */
export function renderWithFavourites(lemmas: string[]): Promise<TestServices> {
  return renderWithUserData(async (scope) => {
    for (const [index, lemma] of lemmas.entries()) {
      await setFavourite(scope, { entryId: await findEntryId(lemma), isStarred: true }, index);
    }
  });
}
