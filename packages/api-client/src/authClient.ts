import createClient from 'openapi-fetch';
import type { paths } from './schema';
import { sendRequest } from './sendRequest';
import type {
  AppleCredential,
  GoogleCredential,
  ServerConnection,
  Session,
  SignInResult,
} from './types';

/** The calls that need no access token. */
export interface AuthClient {
  signInWithGoogle(credential: GoogleCredential): Promise<SignInResult>;
  signInWithApple(credential: AppleCredential): Promise<SignInResult>;
  requestEmailCode(email: string, language: string): Promise<void>;
  verifyEmailCode(email: string, code: string): Promise<SignInResult>;
  refreshSession(refreshToken: string): Promise<Session>;
  signOut(refreshToken: string): Promise<void>;
}

export function createAuthClient({ baseUrl, fetch }: ServerConnection): AuthClient {
  const client = createClient<paths>({ baseUrl, fetch });
  return {
    signInWithGoogle: (body) =>
      sendRequest((signal) => client.POST('/auth/google', { body, signal })),
    signInWithApple: (body) =>
      sendRequest((signal) => client.POST('/auth/apple', { body, signal })),
    requestEmailCode: (email, language) =>
      sendRequest((signal) =>
        client.POST('/auth/email/request', { body: { email, language }, signal }),
      ),
    verifyEmailCode: (email, code) =>
      sendRequest((signal) => client.POST('/auth/email/verify', { body: { email, code }, signal })),
    refreshSession: (refreshToken) =>
      sendRequest((signal) => client.POST('/auth/refresh', { body: { refreshToken }, signal })),
    signOut: (refreshToken) =>
      sendRequest((signal) => client.POST('/auth/sign-out', { body: { refreshToken }, signal })),
  };
}
