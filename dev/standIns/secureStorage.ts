import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/secureStorage';

/** Outside the app's own key prefix, so that, like the keychain, it survives a storage wipe. */
const KEY_PREFIX = 'dev.keychain.';

export const fakeSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
};
