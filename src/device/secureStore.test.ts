import { deleteItemAsync, getItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store');

it('rejects when the keychain cannot be read', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStore.getItem('keys')).rejects.toThrow('not allowed');
});

it('deletes the key on removeItem', async () => {
  jest.mocked(getItemAsync).mockResolvedValue(null);

  await secureStore.removeItem('keys');

  expect(deleteItemAsync).toHaveBeenCalledWith('keys');
});

it('rejects when the value remains after removeItem', async () => {
  jest.mocked(getItemAsync).mockResolvedValue('value');

  await expect(secureStore.removeItem('keys')).rejects.toThrow('still exists');
});
