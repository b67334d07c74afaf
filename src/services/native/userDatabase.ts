import type { Database } from '@wortfarbe/dictionary';
import { openDatabase } from './sqlite';

/** Android's backup rules in android/app/src/main/res/xml repeat this name. */
const USER_DATABASE_NAME = 'user-data.sqlite';

export function openUserDatabase(): Promise<Database> {
  // iOS excludes the library's default location from backups.
  return openDatabase({ name: USER_DATABASE_NAME, location: 'Library' });
}
