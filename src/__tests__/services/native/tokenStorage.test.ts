import { NativeModules } from 'react-native';
import type { TokenStorage } from '../../../services/types';

const SESSION = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };

let storedPassword: string | null;
const keychainModule = {
  setGenericPasswordForOptions: jest.fn(async (_options, _username, password: string) => {
    storedPassword = password;
    return { service: 'service' } as object | false;
  }),
  getGenericPasswordForOptions: jest.fn(
    async () => storedPassword !== null && { password: storedPassword },
  ),
  resetGenericPasswordForOptions: jest.fn(async () => (storedPassword = null)),
};
NativeModules.RNKeychainManager = keychainModule;
const tokenStorage: TokenStorage = jest.requireActual(
  '../../../services/native/tokenStorage',
).tokenStorage;

beforeEach(() => {
  storedPassword = null;
});

it('stores the session for this device only', async () => {
  await tokenStorage.save(SESSION);

  expect(await tokenStorage.load()).toEqual(SESSION);
  expect(keychainModule.setGenericPasswordForOptions.mock.lastCall?.[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('has no session after clear', async () => {
  await tokenStorage.save(SESSION);
  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

it.each(['{', '{"userId": 1}'])('treats the stored value %s as no session', async (password) => {
  storedPassword = password;
  expect(await tokenStorage.load()).toBeNull();
});

it('rejects when the keychain cannot be read', async () => {
  keychainModule.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('locked'));
  await expect(tokenStorage.load()).rejects.toThrow('locked');
});

it('rejects when the keychain stores nothing', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(tokenStorage.save(SESSION)).rejects.toThrow('did not store');
});
