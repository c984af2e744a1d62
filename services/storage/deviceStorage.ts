import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStoredValue, STORAGE_KEY_PREFIX, type StoredValue } from './storedValue';

export function createDeviceValue<TValue>(name: string, version: number): StoredValue<TValue> {
  return createStoredValue(AsyncStorage, { name, version });
}

export async function clearDeviceStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys
      .filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
      .map((key) => AsyncStorage.removeItem(key)),
  );
}
