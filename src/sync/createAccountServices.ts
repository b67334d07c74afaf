import type { Database } from '@wortfarbe/dictionary';
import type { Services } from '../services/types';
import { accountChanged } from '../store/accountSlice';
import type { AppStore } from '../store/createStore';
import type { AccountServices } from './AccountContext';
import { AccountManager, clearTokens } from './AccountManager';
import { createSynchronizer } from './createSynchronizer';

export function createAccountServices(
  { server, tokenStorage }: Services,
  database: Database,
  store: AppStore,
): AccountServices {
  const { account } = store.getState();
  if (!account.user) {
    // The iOS keychain survives an uninstall.
    void clearTokens(tokenStorage);
  }
  const accountManager = new AccountManager({
    account,
    database,
    connection: server,
    tokenStorage,
    onAccountChanged: (changedAccount) => store.dispatch(accountChanged(changedAccount)),
  });
  return { accountManager, synchronize: createSynchronizer(accountManager, database) };
}
