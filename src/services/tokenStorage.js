import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.karwan.branch.session';

async function loadTokens() {
  try {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  } catch {
    // Android can invalidate the Keystore key; the user then signs in again.
    return null;
  }
}

async function saveTokens(tokens) {
  await setGenericPassword('session', JSON.stringify(tokens), {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

async function clearTokens() {
  await resetGenericPassword({ service: SERVICE });
}

export const tokenStorage = {
  load: loadTokens,
  save: saveTokens,
  clear: clearTokens,
};
