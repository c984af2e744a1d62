import AsyncStorage from '@react-native-async-storage/async-storage';

/** Runs `action`, then puts back the items that it changed or removed. */
export async function preserveStorage(action: () => void) {
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  action();
  await AsyncStorage.multiSet(items as [string, string][]);
}
