import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Database } from '@wortfarbe/dictionary';

import { MANIFEST_FILE_NAME, PROJECT_BUILD_DIRECTORIES } from './ensureDictionaryBuilt';
import { openNodeDatabase } from './nodeDatabase';

/** Opens the file that the last build published, without checking whether it is stale. */
export function openBuiltDictionary(): Database {
  const { outputDirectory } = PROJECT_BUILD_DIRECTORIES;
  const manifestText = readFileSync(path.join(outputDirectory, MANIFEST_FILE_NAME), 'utf8');
  const { fileName }: { fileName: string } = JSON.parse(manifestText);
  return openNodeDatabase(path.join(outputDirectory, fileName), { readOnly: true });
}
