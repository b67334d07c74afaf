import { parseSession } from '../../../src/services/parseSession';
import type { TokenStorage } from '../../../src/services/types';

const STORAGE_KEY = 'wortfarbe.session';

export const tokenStorage: TokenStorage = {
  load: async () => parseSession(localStorage.getItem(STORAGE_KEY) ?? ''),
  save: async (session) => localStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
