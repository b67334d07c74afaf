import type { Database } from '@wortfarbe/dictionary';
import { createRequiredContext } from '../utils/createRequiredContext';

export interface Databases {
  dictionary: Database;
  userDatabase: Database;
}

export const [DatabasesContext, useDatabases] =
  createRequiredContext<Databases>('DatabasesContext');
