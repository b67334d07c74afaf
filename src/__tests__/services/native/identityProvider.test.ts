import {
  appleAuth,
  appleAuthAndroid,
  type AppleRequestResponse,
} from '@invertase/react-native-apple-authentication';
import { GoogleSignin, type SignInResponse } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { BuildSettings } from '../../../services/native/buildSettings';
import { createIdentityProvider } from '../../../services/native/identityProvider';
import type { IdentityProvider } from '../../../services/types';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    Error: { CANCELED: '1001' },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    ResponseType: { ALL: 'ALL' },
    Scope: { EMAIL: 'EMAIL' },
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
  },
}));

const SETTINGS: BuildSettings = {
  apiBaseUrl: 'https://api.example.com',
  googleWebClientId: 'web-client',
  googleIosClientId: 'ios-client',
  appleServicesId: 'app.service',
  appleRedirectUri: 'https://example.com/apple',
};
const APPLE_CREDENTIAL = { idToken: 'token', authorizationCode: 'code', nonce: 'raw-nonce' };

function createProvider(
  platform: 'ios' | 'android',
  overrides: Partial<BuildSettings> = {},
): IdentityProvider {
  jest.replaceProperty(Platform, 'OS', platform);
  return createIdentityProvider({ ...SETTINGS, ...overrides });
}

it.each([
  ['ios', { googleIosClientId: undefined, appleServicesId: undefined }, ['requestAppleCredential']],
  [
    'android',
    { googleIosClientId: undefined, appleRedirectUri: undefined },
    ['requestGoogleCredential'],
  ],
  ['android', { googleWebClientId: undefined }, ['requestAppleCredential']],
] as const)('on %s offers only configured providers (%#)', (platform, overrides, expectedNames) => {
  expect(Object.keys(createProvider(platform, overrides))).toEqual(expectedNames);
});

describe('Google', () => {
  function requestCredential(response: object): Promise<unknown> | undefined {
    jest.mocked(GoogleSignin.signIn).mockResolvedValueOnce(response as SignInResponse);
    return createProvider('android').requestGoogleCredential?.();
  }

  it('returns the ID token for the web client id, and forgets the chosen account', async () => {
    expect(await requestCredential({ type: 'success', data: { idToken: 'token' } })).toEqual({
      idToken: 'token',
    });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: 'web-client',
      iosClientId: 'ios-client',
    });
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('returns null on cancel', async () => {
    expect(await requestCredential({ type: 'cancelled', data: null })).toBeNull();
  });

  it('rejects without an ID token', async () => {
    await expect(requestCredential({ type: 'success', data: { idToken: null } })).rejects.toThrow(
      'no idToken',
    );
  });
});

describe('Apple on iOS', () => {
  const performRequest = jest.mocked(appleAuth.performRequest);
  const requestCredential = () => createProvider('ios').requestAppleCredential?.();

  it('returns the token, the authorization code and the raw nonce', async () => {
    performRequest.mockResolvedValueOnce({
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'raw-nonce',
    } as AppleRequestResponse);
    expect(await requestCredential()).toEqual(APPLE_CREDENTIAL);
  });

  it('returns null on cancel', async () => {
    performRequest.mockRejectedValueOnce({ code: '1001' });
    expect(await requestCredential()).toBeNull();
  });

  it('rejects on another error', async () => {
    performRequest.mockRejectedValueOnce({ code: '1004' });
    await expect(requestCredential()).rejects.toEqual({ code: '1004' });
  });
});

describe('Apple on Android', () => {
  const signIn = jest.mocked(appleAuthAndroid.signIn);
  const requestCredential = () => createProvider('android').requestAppleCredential?.();

  it('uses the Services id and returns the same credential', async () => {
    signIn.mockResolvedValueOnce({
      id_token: 'token',
      code: 'code',
      nonce: 'raw-nonce',
      state: '',
    });

    expect(await requestCredential()).toEqual(APPLE_CREDENTIAL);
    expect(jest.mocked(appleAuthAndroid.configure).mock.lastCall?.[0]).toMatchObject({
      clientId: 'app.service',
      redirectUri: 'https://example.com/apple',
    });
  });

  it('returns null on cancel', async () => {
    signIn.mockRejectedValueOnce(new Error('E_SIGNIN_CANCELLED_ERROR'));
    expect(await requestCredential()).toBeNull();
  });
});
