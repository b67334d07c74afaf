import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { parseSession } from '../parseSession';
import type { TokenStorage } from '../types';

const service = 'app.wortfarbe.session';

export const tokenStorage: TokenStorage = {
  async load() {
    const credentials = await getGenericPassword({ service });
    return credentials ? parseSession(credentials.password) : null;
  },
  async save(session) {
    // The tokens belong to one device, so a backup must not carry them to another.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (
      !(await setGenericPassword(session.userId, JSON.stringify(session), { service, accessible }))
    ) {
      throw new Error(`The keychain did not store the session of service ${service}`);
    }
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
