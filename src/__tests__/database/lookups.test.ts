import { createGuestScope } from '../../../test/testDatabases';
import { listLookupIds, recordLookup } from '../../database/lookups';

async function listAfterLookups(entryIds: number[]) {
  const scope = await createGuestScope();
  for (const entryId of entryIds) {
    await recordLookup(scope, entryId);
  }
  return listLookupIds(scope);
}

test('a repeated lookup moves to the top', async () => {
  expect(await listAfterLookups([1, 2, 1])).toEqual([1, 2]);
});

test('the latest 20 lookups are kept', async () => {
  const lookupIds = await listAfterLookups(Array.from({ length: 25 }, (_, index) => index + 1));
  expect([lookupIds.length, lookupIds[0], lookupIds.at(-1)]).toEqual([20, 25, 6]);
});
