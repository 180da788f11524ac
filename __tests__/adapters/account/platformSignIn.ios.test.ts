import { signInAsync } from 'expo-apple-authentication';
import { createPlatformSignIn } from '@/lib/adapters/account/platformSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'nonce-1' }));

describe('Apple sign-in', () => {
  it('returns the token with the nonce that Apple was given', async () => {
    signInAsync.mockImplementation(async ({ nonce }) => ({
      identityToken: `token for ${nonce}`,
      fullName: { givenName: 'Sam', familyName: 'Reyes' },
    }));

    expect(await createPlatformSignIn().requestCredential()).toEqual({
      credential: { provider: 'apple', identityToken: 'token for nonce-1', nonce: 'nonce-1' },
      name: 'Sam Reyes',
    });
  });

  it('returns null when the user cancels', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await createPlatformSignIn().requestCredential()).toBeNull();
  });
});
