import { NativeModules } from 'react-native';

const keychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
// The library reads its native module on import.
NativeModules.RNKeychainManager = keychain;
const { tokenStorage } = require('./tokenStorage');

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const SERVICE = 'com.karwan.branch.session';

test.each([
  ['android', 'KeystoreAESGCM_NoAuth'],
  ['ios', 'keychain'],
])('loads the tokens on %s', async (_, storage) => {
  keychain.getGenericPasswordForOptions.mockResolvedValue({
    service: SERVICE,
    username: 'session',
    password: JSON.stringify(TOKENS),
    storage,
  });
  expect(await tokenStorage.load()).toEqual(TOKENS);
});

test('loads null when nothing is saved', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(false);
  expect(await tokenStorage.load()).toBeNull();
});

test('loads null when decryption fails', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValue({
    code: 'E_CRYPTO_FAILED',
  });
  expect(await tokenStorage.load()).toBeNull();
});

test('saves for this device only, with no biometric prompt', async () => {
  await tokenStorage.save(TOKENS);
  expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: SERVICE,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'session',
    JSON.stringify(TOKENS),
  );
});

test('clears the saved entry', async () => {
  await tokenStorage.clear();
  expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({ service: SERVICE }),
  );
});
