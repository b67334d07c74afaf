import { createRequiredContext } from '../utils/createRequiredContext';
import type { AccountManager } from './AccountManager';
import type { Synchronize } from './createSynchronizer';

export interface AccountServices {
  accountManager: AccountManager;
  synchronize: Synchronize;
}

export const [AccountContext, useAccountServices] =
  createRequiredContext<AccountServices>('AccountContext');
