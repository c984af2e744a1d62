import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule<object>('expo-secure-store'),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
}));

const OPTIONS = { keychainAccessible: 'this-device-only' };

it('writes an item that is never restored to another device', async () => {
  await nativeSecureStorage.setItem('tukki.session', 'token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tukki.session', 'token-1', OPTIONS);
});

it('reads an item', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('token-1');

  expect(await nativeSecureStorage.getItem('tukki.session')).toBe('token-1');
});

it('removes an item', async () => {
  await nativeSecureStorage.removeItem('tukki.session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('tukki.session', OPTIONS);
});
