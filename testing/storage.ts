import AsyncStorage from '@react-native-async-storage/async-storage';

/** Runs `action`, then puts back the items that it changed or removed. */
export async function preserveStorage(action: () => void) {
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  action();
  await AsyncStorage.multiSet(items as [string, string][]);
}

export async function getStorageKeys() {
  return [...(await AsyncStorage.getAllKeys())].sort();
}

/** Runs `action` while every write to the storage fails. */
export async function runWithFullDisk(action: () => Promise<unknown>) {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const implementation = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('database or disk is full (code 13 SQLITE_FULL)'));
  try {
    await action();
  } finally {
    setItem.mockImplementation(implementation);
  }
}
