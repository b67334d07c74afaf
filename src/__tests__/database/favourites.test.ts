import { createGuestScope } from '../../../test/testDatabases';
import { listFavouriteIds, listFavourites, setFavourite } from '../../database/favourites';

test('favourites are listed newest first', async () => {
  const scope = await createGuestScope();
  await setFavourite(scope, { entryId: 1, isStarred: true }, 1000);
  await setFavourite(scope, { entryId: 2, isStarred: true }, 2000);
  expect(await listFavourites(scope)).toMatchObject([{ entryId: 2 }, { entryId: 1 }]);
});

test('a removal is a tombstone that is newer than the star, even if the clock went back', async () => {
  const scope = await createGuestScope();
  await setFavourite(scope, { entryId: 1, isStarred: true }, 5000);
  await setFavourite(scope, { entryId: 1, isStarred: false }, 1000);
  expect(await scope.database.query('SELECT is_deleted, updated_at FROM favourites')).toEqual([
    { is_deleted: 1, updated_at: 5001 },
  ]);
});

test('the favourites of another owner are hidden', async () => {
  const scope = await createGuestScope();
  await setFavourite({ ...scope, ownerId: 'other' }, { entryId: 1, isStarred: true }, 1000);
  expect(await listFavouriteIds(scope)).toEqual([]);
});
