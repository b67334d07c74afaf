import type { Session, SignInResult } from '@wortfarbe/api-client';
import { randomInt, randomUUID } from 'node:crypto';
import { ErrorResponse } from './ErrorResponse';
import { RecordStore } from './RecordStore';

const MAX_ATTEMPT_COUNT = 5;

export interface StoredUser {
  id: string;
  identity: string;
  records: RecordStore;
}

export interface StoredDevice {
  user: StoredUser;
  isSignedIn: boolean;
}

/** Users, devices and email codes. Tokens are random strings. */
export class AccountStore {
  readonly usersByIdentity = new Map<string, StoredUser>();
  readonly codesByAddress = new Map<string, { code: string; attemptCount: number }>();
  private readonly devicesByAccessToken = new Map<string, StoredDevice>();
  private readonly devicesByRefreshToken = new Map<string, StoredDevice>();

  signIn(provider: string, subject: string, email: string): SignInResult {
    const identity = `${provider}:${subject}`;
    const user = this.usersByIdentity.get(identity) ?? {
      id: randomUUID(),
      identity,
      records: new RecordStore(),
    };
    this.usersByIdentity.set(identity, user);
    return { ...this.issueTokens({ user, isSignedIn: true }), email };
  }

  requestCode(address: string): void {
    if (!/^[^@\s]+@[^@\s]+\.[^@\s]+$/.test(address)) {
      throw new ErrorResponse(400, 'invalid_email');
    }
    this.codesByAddress.set(address, {
      code: String(randomInt(100_000, 1_000_000)),
      attemptCount: 0,
    });
  }

  verifyCode(address: string, code: string): SignInResult {
    const stored = this.codesByAddress.get(address);
    if (!stored) {
      throw new ErrorResponse(400, 'code_expired');
    }
    if (++stored.attemptCount > MAX_ATTEMPT_COUNT) {
      throw new ErrorResponse(429, 'too_many_attempts');
    }
    if (stored.code !== code) {
      throw new ErrorResponse(400, 'code_incorrect');
    }
    this.codesByAddress.delete(address);
    return this.signIn('email', address, address);
  }

  authenticate(accessToken: string): StoredDevice {
    const device = this.devicesByAccessToken.get(accessToken);
    if (!device?.isSignedIn || this.isDeleted(device.user)) {
      throw new ErrorResponse(401, 'not_authenticated');
    }
    return device;
  }

  refresh(refreshToken: string): Session {
    const device = this.devicesByRefreshToken.get(refreshToken);
    if (device && this.isDeleted(device.user)) {
      throw new ErrorResponse(401, 'account_deleted');
    }
    if (!device?.isSignedIn) {
      throw new ErrorResponse(401, 'session_expired');
    }
    return this.issueTokens(device);
  }

  signOut(refreshToken: string): void {
    const device = this.devicesByRefreshToken.get(refreshToken);
    if (device) {
      device.isSignedIn = false;
    }
  }

  expireAccessTokens(): void {
    this.devicesByAccessToken.clear();
  }

  expireAllTokens(): void {
    this.expireAccessTokens();
    this.devicesByRefreshToken.clear();
  }

  isDeleted(user: StoredUser): boolean {
    return this.usersByIdentity.get(user.identity) !== user;
  }

  private issueTokens(device: StoredDevice): Session {
    const session = {
      userId: device.user.id,
      accessToken: randomUUID(),
      refreshToken: randomUUID(),
    };
    this.devicesByAccessToken.set(session.accessToken, device);
    this.devicesByRefreshToken.set(session.refreshToken, device);
    return session;
  }
}
