import { AFTER_FIRST_UNLOCK, setItemAsync } from 'expo-secure-store';
import { tokenStorage } from '@/lib/adapters/core/tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

describe('tokenStorage', () => {
  it('stores a token so that it is readable while the phone is locked', async () => {
    await tokenStorage.setItem('key', 'token');

    expect(setItemAsync).toHaveBeenCalledWith('key', 'token', {
      keychainAccessible: AFTER_FIRST_UNLOCK,
    });
  });
});
