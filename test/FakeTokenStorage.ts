import type { Session } from '@wortfarbe/api-client';
import type { TokenStorage } from '../src/services/types';

export class FakeTokenStorage implements TokenStorage {
  private session: Session | null = null;

  async load(): Promise<Session | null> {
    return this.session;
  }

  async save(session: Session): Promise<void> {
    this.session = session;
  }

  async clear(): Promise<void> {
    this.session = null;
  }
}
