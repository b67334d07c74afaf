import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import type { AppleCredential, GoogleCredential } from '@wortfarbe/api-client';
import { Platform } from 'react-native';
import type { IdentityProvider } from '../types';
import type { BuildSettings } from './buildSettings';

function requireValue(name: string, value: string | null | undefined): string {
  if (!value) {
    throw new Error(`The identity provider's response has no ${name}`);
  }
  return value;
}

async function requestGoogleCredential(
  webClientId: string,
  iosClientId: string | undefined,
): Promise<GoogleCredential | null> {
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // Otherwise Android skips the account chooser at the next sign-in.
  await GoogleSignin.signOut();
  return { idToken: requireValue('idToken', response.data.idToken) };
}

/** On both platforms the library generates a nonce, sends its SHA-256 and returns the raw value. */
async function requestAppleCredentialOnIos(): Promise<AppleCredential | null> {
  try {
    const response = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    return {
      idToken: requireValue('identityToken', response.identityToken),
      authorizationCode: requireValue('authorizationCode', response.authorizationCode),
      nonce: response.nonce,
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestAppleCredentialOnAndroid(
  clientId: string,
  redirectUri: string,
): Promise<AppleCredential | null> {
  appleAuthAndroid.configure({
    clientId,
    redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
  });
  try {
    const response = await appleAuthAndroid.signIn();
    return {
      idToken: requireValue('id_token', response.id_token),
      authorizationCode: response.code,
      nonce: requireValue('nonce', response.nonce),
    };
  } catch (error) {
    // The Android module rejects with the constant as the message.
    if (error instanceof Error && error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED) {
      return null;
    }
    throw error;
  }
}

export function createIdentityProvider({
  googleWebClientId,
  googleIosClientId,
  appleServicesId,
  appleRedirectUri,
}: BuildSettings): IdentityProvider {
  const isIos = Platform.OS === 'ios';
  const provider: IdentityProvider = {};
  if (googleWebClientId && (!isIos || googleIosClientId)) {
    provider.requestGoogleCredential = () =>
      requestGoogleCredential(googleWebClientId, googleIosClientId);
  }
  if (isIos) {
    provider.requestAppleCredential = requestAppleCredentialOnIos;
  } else if (appleServicesId && appleRedirectUri) {
    provider.requestAppleCredential = () =>
      requestAppleCredentialOnAndroid(appleServicesId, appleRedirectUri);
  }
  return provider;
}
