import type { Database } from '@wortfarbe/dictionary';
import { loadAccount } from '../database/account';
import type { Databases } from '../database/DatabasesContext';
import { migrateUserDatabase } from '../database/migrateUserDatabase';
import { loadSettings } from '../database/settings';
import { findSupportedLanguage } from '../i18n/languages';
import type { Services } from '../services/types';
import { createStore, type AppStore } from '../store/createStore';
import type { AccountServices } from '../sync/AccountContext';
import { createAccountServices } from '../sync/createAccountServices';

export interface StartedApp {
  status: 'ready';
  databases: Databases;
  store: AppStore;
  accountServices: AccountServices;
}

export interface StartupFailure {
  status: 'userDataError' | 'dictionaryError';
  /** Present when the settings could be read, so that the error screen follows them. */
  store?: AppStore;
}

async function openUserData(
  services: Services,
): Promise<{ userDatabase: Database; store: AppStore }> {
  const userDatabase = await services.openUserDatabase();
  try {
    await migrateUserDatabase(userDatabase);
    const settings = await loadSettings(
      userDatabase,
      findSupportedLanguage(services.getDeviceLanguageTags()),
    );
    const account = await loadAccount(userDatabase);
    return { userDatabase, store: createStore({ settings, account }) };
  } catch (error) {
    await userDatabase.close();
    throw error;
  }
}

/** Opens both databases. After a failure neither stays open, so a retry starts afresh. */
export async function startApp(services: Services): Promise<StartedApp | StartupFailure> {
  const [userData, dictionary] = await Promise.allSettled([
    openUserData(services),
    services.openDictionary(),
  ]);
  if (userData.status === 'rejected') {
    await Promise.allSettled([dictionary.status === 'fulfilled' && dictionary.value.close()]);
    return { status: 'userDataError' };
  }
  const { userDatabase, store } = userData.value;
  if (dictionary.status === 'rejected') {
    await Promise.allSettled([userDatabase.close()]);
    return { status: 'dictionaryError', store };
  }
  return {
    status: 'ready',
    databases: { userDatabase, dictionary: dictionary.value },
    store,
    accountServices: createAccountServices(services, userDatabase, store),
  };
}
