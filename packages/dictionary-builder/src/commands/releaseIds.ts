import { readAllEntries } from '../content/entryRows';
import { RELEASED_IDS_PATH, releaseIds } from '../content/releasedIds';
import { CONTENT_DIRECTORY } from '../content/tsv';
import { runCommand } from './runCommand';

void runCommand(() => {
  const entries = readAllEntries(CONTENT_DIRECTORY).map(({ row }) => row);
  releaseIds(RELEASED_IDS_PATH, entries);
  console.log(`${entries.length} ids are released.`);
});
